const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** In local time: "21:04" today, "6 Jan, 21:04" this year, else "6 Jan 2026, 21:04". */
export function formatMoment(iso: string, now = new Date()): string {
  const moment = new Date(iso);
  const time = [moment.getHours(), moment.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  if (moment.toDateString() === now.toDateString()) {
    return time;
  }
  const day = `${moment.getDate()} ${MONTHS[moment.getMonth()]}`;
  return moment.getFullYear() === now.getFullYear()
    ? `${day}, ${time}`
    : `${day} ${moment.getFullYear()}, ${time}`;
}
