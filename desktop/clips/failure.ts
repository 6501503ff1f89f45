import { statfs } from 'node:fs/promises';
import { Refusal } from '@/protocol/computer/refusal';

/** A write that fails on a full disk leaves a little room behind. */
const FULL_BELOW_BYTES = 16 * 1024 * 1024;

const REASONS = {
  'disk-full':
    'The disk that clips are saved to is full. Free some space on your computer.',
  'no-access':
    'The file or its folder is locked or read-only. Close whatever is using it on your computer.',
  'file-missing': 'The file was moved or deleted on your computer.',
  'file-empty': 'The file came out empty: no footage had been captured yet.',
  'file-unplayable': "The file is damaged and can't be played.",
  'file-cut-short':
    'The save broke off before the end. What was written is still on your computer.',
  'moment-gone':
    'That moment had left the replay buffer before it could be saved.',
  'ffmpeg-missing': 'Install ffmpeg on your computer first.',
  'encoder-missing':
    "The ffmpeg on your computer can't encode H.264. Install a build with libx264.",
  'ffmpeg-old': 'The ffmpeg on your computer is too old. Install 5.1 or later.',
  'still-working': 'Your computer is still working on that.',
  'being-trimmed': 'This clip is being trimmed. Try again when that is done.',
  busy: 'Your computer has too much to do. Try again in a moment.',
  closed: 'ClipPerch was closed on your computer before it could finish.',
} as const;

type Cause = keyof typeof REASONS;

/** How Node and ffmpeg word the causes that a player can do something about. */
const SYMPTOMS: [RegExp, Cause][] = [
  [/ENOSPC|EDQUOT|No space left|quota exceeded/, 'disk-full'],
  [/EACCES|EPERM|EBUSY|EROFS|Permission denied|Read-only file/, 'no-access'],
  [/ENOENT|No such file/, 'file-missing'],
  [/Unknown encoder|Unrecognized option '(crf|preset)/, 'encoder-missing'],
  [/Unrecognized option 'fps_mode/, 'ffmpeg-old'],
  [/Invalid data found/, 'file-unplayable'],
];

export const refusal = (cause: Cause) => new Refusal(cause, REASONS[cause]);

export const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Words an error for the player, with `otherwise` for a cause that we don't know. */
export function explain(error: unknown, otherwise: string): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const { stderr = '' } = error as { stderr?: string | Uint8Array };
  const symptom = `${codeOf(error)} ${Buffer.from(stderr)}`;
  const cause = SYMPTOMS.find(([pattern]) => pattern.test(symptom))?.[1];
  return cause ? refusal(cause) : new Refusal('failed', otherwise);
}

/** A recorder that runs out of room says nothing, and leaves a broken file or none. */
export async function explainBrokenSave(error: unknown, folder: string) {
  const isFull = await statfs(folder).then(
    disk => disk.bavail * disk.bsize < FULL_BELOW_BYTES,
    () => false,
  );
  return isFull
    ? REASONS['disk-full']
    : explain(error, REASONS['file-unplayable']).message;
}
