import { omit } from 'es-toolkit';
import {
  formatTrimTime,
  moveEdge,
  TRIM_EDGES,
  type TrimEdge,
  type TrimRange,
} from '@/src/libs/trim-edges';
import { clipTimeSchema } from '@/src/schema/clip.schema';

/** A trim that is being chosen. */
export interface TrimDraft {
  durationMs: number;
  range: TrimRange;
  /** The edge last touched, whose frame is on show. */
  activeEdge: TrimEdge;
  /** What stands in a field that is being typed in, or that was left with a mistake. */
  typed: Partial<Record<TrimEdge, string>>;
}

export const newDraft = (
  durationMs: number,
  range: TrimRange = { startMs: 0, endMs: durationMs },
): TrimDraft => ({ durationMs, range, activeEdge: 'startMs', typed: {} });

/** The time typed for an edge, or why it can't be used. Neither where nothing is typed. */
export function readTyped(
  { typed, range, durationMs }: TrimDraft,
  edge: TrimEdge,
): { ms?: number; mistake?: string } {
  if (typed[edge] === undefined) {
    return {};
  }
  const { error, value: ms } = clipTimeSchema.validate(typed[edge]);
  if (error) {
    return { mistake: error.message };
  }
  if (ms > durationMs) {
    return { mistake: `The clip ends at ${formatTrimTime(durationMs)}` };
  }
  if (edge === 'startMs' && ms >= range.endMs) {
    return { mistake: 'Start must come before the end' };
  }
  if (edge === 'endMs' && ms <= range.startMs) {
    return { mistake: 'End must come after the start' };
  }
  return { ms };
}

export const withMoved = (
  draft: TrimDraft,
  edge: TrimEdge,
  ms: number,
): TrimDraft => ({
  ...draft,
  range: moveEdge(draft.range, edge, ms, draft.durationMs),
  activeEdge: edge,
  typed: {},
});

export function withTyped(
  draft: TrimDraft,
  edge: TrimEdge,
  text: string,
): TrimDraft {
  const typed = { ...draft.typed, [edge]: text };
  let { range } = draft;
  // Moving this edge may make room for a time that waits in the other field.
  for (const next of [edge, ...TRIM_EDGES, edge]) {
    const { ms } = readTyped({ ...draft, typed, range }, next);
    if (ms !== undefined) {
      range = moveEdge(range, next, ms, draft.durationMs);
    }
  }
  return { ...draft, typed, range, activeEdge: edge };
}

/** On leaving a field, a good time takes its usual form and a mistake stays to be mended. */
export const withFieldLeft = (draft: TrimDraft, edge: TrimEdge): TrimDraft =>
  readTyped(draft, edge).mistake
    ? draft
    : { ...draft, typed: omit(draft.typed, [edge]) };
