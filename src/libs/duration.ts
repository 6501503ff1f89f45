const pad = (value: number, digits = 2) => String(value).padStart(digits, '0');

const split = (seconds: number) =>
  [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ] as const;

/** 0:30 or 1:02:03, to the nearest second. */
export function formatLength(ms: number): string {
  const [hours, minutes, seconds] = split(Math.round(ms / 1000));
  return hours > 0
    ? `${hours}:${pad(minutes)}:${pad(seconds)}`
    : `${minutes}:${pad(seconds)}`;
}

/** hh:mm:ss, in whole seconds gone by. */
export const formatElapsed = (ms: number) =>
  split(Math.max(0, Math.floor(ms / 1000)))
    .map(part => pad(part))
    .join(':');

/** mm:ss.SSS, with minutes running past 59. */
export function formatExactLength(ms: number): string {
  const whole = Math.round(ms);
  return `${pad(Math.floor(whole / 60_000))}:${pad(Math.floor(whole / 1000) % 60)}.${pad(whole % 1000, 3)}`;
}
