import type { EventMap } from '@/protocol/message.type';

const JITTER_MS = 500;
const ANSWER_MS = 3000;

/** Works out when a recording began on the phone's monotonic clock, however wrong its wall clock is. */
export function createRecordingClock() {
  let askedAt = -Infinity;
  /** How far a desktop that doesn't send `now` is known to be ahead of this phone. */
  let skewMs = 0;
  let current: { startedAt: string; since: number } | undefined;

  return {
    /** A recording that appears just after we asked for it began just now, whatever its date says. */
    noteRequest() {
      askedAt = performance.now();
    },

    since({
      recording,
      recordingStartedAt: startedAt,
      now,
    }: EventMap['status']): number | null {
      if (!recording || !startedAt) {
        current = undefined;
        return null;
      }
      const known = current?.startedAt === startedAt ? current : undefined;
      if (!known && performance.now() - askedAt < ANSWER_MS) {
        skewMs = Date.parse(startedAt) - Date.now();
      }
      const elapsedMs =
        (now ? Date.parse(now) : Date.now() + skewMs) - Date.parse(startedAt);
      const since = performance.now() - Math.max(0, elapsedMs);
      // A delayed tick makes the start look later and is ignored. One that looks earlier
      // is real: the monotonic clock stands still while the phone sleeps.
      current =
        known && since > known.since - JITTER_MS ? known : { startedAt, since };
      return current.since;
    },
  };
}
