import type { AudioSource, Peaks } from '@/protocol/model.type';

const wave = (seconds: number, period: number) =>
  0.5 + 0.5 * Math.sin((2 * Math.PI * seconds) / period);

/** Syllables, with a pause for breath every few seconds. */
const speech = (seconds: number) =>
  wave(seconds, 3.7) < 0.2 ? 0.02 : 0.15 + 0.6 * wave(seconds, 0.43);

/** A beat over a slow swell. */
const music = (seconds: number) =>
  0.15 + 0.3 * wave(seconds, 5.3) + 0.35 * wave(seconds, 0.55) ** 3;

export function samplePeaks(sources: AudioSource[], nowMs: number): Peaks {
  return Object.fromEntries(
    sources.map(({ id, kind, volume, muted }, index) => {
      const sound = kind === 'mic' ? speech : music;
      const loudness = sound(nowMs / 1000 + index * 1.3);
      return [id, muted ? 0 : Math.round(loudness * volume) / 100];
    }),
  );
}
