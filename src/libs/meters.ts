// Figures are whole numbers, so that a tick which changes nothing visible renders nothing.
import { clamp } from 'es-toolkit';
import type { Status } from '@/protocol/model.type';

const QUIETEST_DB = -60;

/** Rounded down: 100 means full. */
export function percentOf(part: number, whole: number): number {
  if (whole <= 0) {
    return 0;
  }
  return part < whole ? Math.min(99, Math.floor((part * 100) / whole)) : 100;
}

/** The computer counts every second that it holds; the meter stops at full. */
export const filledSeconds = ({
  bufferFilledSec: filled,
  bufferLengthSec: length,
}: Pick<Status, 'bufferFilledSec' | 'bufferLengthSec'>) =>
  filled < length ? Math.floor(filled) : Math.round(length);

/** Where a linear peak stands on a meter from -60 dB (0) to 0 dB (1). */
export const levelOf = (peak = 0) =>
  peak > 0 ? clamp(1 - (20 * Math.log10(peak)) / QUIETEST_DB, 0, 1) : 0;
