import { LIMITS } from '@/protocol/limits';

/** Why a range cannot be trimmed out of a clip, or null when it can. */
export function trimProblem(
  { startMs, endMs }: { startMs: number; endMs: number },
  durationMs: number,
): string | null {
  if (!(startMs >= 0 && endMs <= durationMs)) {
    return 'Start and end must lie inside the clip';
  }
  return endMs - startMs >= LIMITS.shortestTrimMs
    ? null
    : 'A trimmed copy must be at least 1 second long';
}
