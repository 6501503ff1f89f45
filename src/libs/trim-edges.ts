import { formatExactLength } from '@/src/libs/duration';

export type TrimEdge = 'startMs' | 'endMs';
export type TrimRange = Record<TrimEdge, number>;

export const TRIM_EDGES = ['startMs', 'endMs'] as const;
export const EDGE_NAMES = { startMs: 'Start', endMs: 'End' } as const;

/** A nudge, the grid that a drag snaps to, and the closest that the edges come. */
export const TRIM_STEP_MS = 100;

/** The one setter behind dragging, nudging and typing: an edge stays in the clip, on its own side. */
export function moveEdge(
  range: TrimRange,
  edge: TrimEdge,
  ms: number,
  durationMs: number,
): TrimRange {
  'worklet';
  const onOwnSide =
    edge === 'startMs'
      ? Math.min(ms, range.endMs - TRIM_STEP_MS)
      : Math.max(ms, range.startMs + TRIM_STEP_MS);
  const at = Math.min(durationMs, Math.max(0, Math.round(onOwnSide)));
  return edge === 'startMs'
    ? { startMs: at, endMs: range.endMs }
    : { startMs: range.startMs, endMs: at };
}

/** The nearest step, or the clip's very end, which is seldom on one. */
export function snapToStep(ms: number, durationMs: number): number {
  'worklet';
  return ms >= durationMs
    ? durationMs
    : Math.round(ms / TRIM_STEP_MS) * TRIM_STEP_MS;
}

/** "0:10.5", or "0:30.033" for a time between two tenths. */
export const formatTrimTime = (ms: number) =>
  formatExactLength(ms).replace(/^0|00$/g, '');
