import type { OutputFacts } from '@/desktop/obs/outputs.service';
import type { Problem } from '@/desktop/obs/problems';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';

/** Below this, OBS starts no output and raises a dialog over the game instead. */
const FULL_DISK_MB = 50;
const LOW_DISK_MB = 1024;

/** What keeps OBS from starting to record or to buffer. */
export function folderProblem(facts: OutputFacts): Problem | null {
  if (!facts.hasFolder) {
    return 'folder-missing';
  }
  return facts.freeDiskMB < FULL_DISK_MB ? 'disk-full' : null;
}

/** A save needs room for the whole buffer, which OBS's memory bounds, and for its cut. */
export function diskProblem(facts: OutputFacts): Problem | null {
  const isLow = facts.freeDiskMB < Math.max(LOW_DISK_MB, 2 * facts.memoryMB);
  return folderProblem(facts) ?? (isLow ? 'disk-low' : null);
}

/** Why there is no replay buffer to start. */
export function setupProblem({
  hasBuffer,
  profile,
}: OutputFacts): Problem | null {
  if (hasBuffer) {
    return null;
  }
  return profile.supportsBuffer ? 'buffer-disabled' : 'buffer-unsupported';
}

/** Why a replay can't be saved now. */
export function replayProblem(
  facts: OutputFacts,
  isPaused: boolean,
): Problem | null {
  if (facts.isSilent) {
    return 'obs-silent';
  }
  if (!facts.buffer) {
    return setupProblem(facts) ?? folderProblem(facts) ?? BUFFER_OFF_WARNING;
  }
  if (isPaused) {
    return 'recording-paused';
  }
  return facts.isStalled ? 'buffer-stalled' : null;
}
