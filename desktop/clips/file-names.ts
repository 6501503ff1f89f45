import filenamify from 'filenamify';
import { LIMITS } from '@/protocol/limits';
import type { ClipKind } from '@/protocol/model.type';

/** File systems allow 255 bytes; the rest is for a number and the extension. */
const LONGEST_STEM_BYTES = 230;
const UNTITLED = 'Clip';
const EXTENSION = '.mp4';
/** A leading dot hides a file, and a leading dash reads as an option. */
const LOOSE_ENDS = /^[\s.-]+|[\s.-]+$/g;
const TRIM_SUFFIX = ' (trimmed)';

const KIND_NAMES: Record<ClipKind | 'recovered', string> = {
  quick: 'Quick Replay',
  extended: 'Extended Replay',
  session: 'Recording',
  trim: 'Trim',
  recovered: 'Recovered Replay',
};

const sanitize = (name: string, maxLength: number) =>
  filenamify(name, { replacement: '-', maxLength });

/** A name without its extension that every system accepts, `spare` characters short of the limit. */
export function safeStem(title: string, spare = 0): string {
  const wellFormed = Buffer.from(title).toString();
  const words = sanitize(wellFormed, Infinity).replace(LOOSE_ENDS, '');
  for (let length = LIMITS.nameChars - spare; ; length -= 1) {
    // Without an extension, filenamify would spare whatever follows a dot in the title.
    const stem = sanitize(words + EXTENSION, length + EXTENSION.length).slice(
      0,
      -EXTENSION.length,
    );
    if (Buffer.byteLength(stem) <= LONGEST_STEM_BYTES - spare) {
      return stem || UNTITLED;
    }
  }
}

export function trimStem(sourceStem: string): string {
  const original = sourceStem.replace(/ \(trimmed\)( \(\d+\))?$/, '');
  return safeStem(original, TRIM_SUFFIX.length) + TRIM_SUFFIX;
}

/** Such as "Quick Replay 2027-01-07 22-25-00", in local time. */
export function datedStem(kind: keyof typeof KIND_NAMES, at: Date): string {
  const local = new Date(at.getTime() - at.getTimezoneOffset() * 60_000);
  const stamp = local.toISOString().slice(0, 19);
  return `${KIND_NAMES[kind]} ${stamp.replace('T', ' ').replaceAll(':', '-')}`;
}

export const replayKindOf = (fileName: string) =>
  (['quick', 'extended'] as const).find(kind =>
    fileName.startsWith(`${KIND_NAMES[kind]} `),
  );
