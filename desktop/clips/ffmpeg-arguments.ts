const LONGEST_KEYFRAME_GAP_MS = 11_000;

/** With the prefix, no name can be taken for an option or another protocol. */
const asFile = (file: string) => `file:${file}`;

export const inputArguments = (file: string) => [
  ...['-protocol_whitelist', 'file'],
  ...['-i', asFile(file)],
];

/** The picture and every audio track, as an MP4 that replaces no file. */
export const mp4Arguments = (file: string) => [
  ...['-map', '0:v:0', '-map', '0:a?', '-map_chapters', '-1'],
  ...['-f', 'mp4', '-n', asFile(file)],
];

export const inSeconds = (ms: number) => (ms / 1000).toFixed(3);

/** How far ahead of `atMs` to seek. MPEG-TS has no index, so a seek there misses the keyframe. */
export const seekLeadMs = (file: string, atMs: number) =>
  file.endsWith('.ts') ? Math.min(atMs, LONGEST_KEYFRAME_GAP_MS) : 0;

export const seekArguments = (atMs: number) =>
  atMs > 0 ? ['-ss', inSeconds(atMs)] : [];
