import fc from 'fast-check';
import { trimProblem } from '@/protocol/trim-range';
import {
  newDraft,
  readTyped,
  withFieldLeft,
  withMoved,
  withTyped,
} from '@/src/libs/trim-draft';
import { formatTrimTime, snapToStep, TRIM_EDGES } from '@/src/libs/trim-edges';

const CLIP_MS = 30_033;
const whole = newDraft(CLIP_MS);
const anyEdge = fc.constantFrom(...TRIM_EDGES);

test('whatever is dragged or typed, the edges stay whole, in the clip and in order', () => {
  const edits = fc.array(
    fc.record({
      edge: anyEdge,
      share: fc.integer({ min: -200, max: 1200 }).map(part => part / 1000),
      isTyped: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9e6 }), edits, (durationMs, list) => {
      let draft = newDraft(durationMs);
      for (const { edge, share, isTyped } of list) {
        const ms = share * durationMs;
        draft = isTyped
          ? withTyped(draft, edge, String(ms / 1000))
          : withMoved(draft, edge, ms);
        const { startMs, endMs } = draft.range;
        expect([startMs, endMs].every(Number.isInteger)).toBe(true);
        expect(startMs).toBeGreaterThanOrEqual(0);
        expect(startMs).toBeLessThan(endMs);
        expect(endMs).toBeLessThanOrEqual(durationMs);
      }
    }),
  );
});

test('a range that can be saved is the one that the fields show', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyEdge, fc.nat(64))), edits => {
      const draft = edits.reduce(
        (before, [edge, twentieths]) =>
          withTyped(before, edge, String(twentieths / 20)),
        newDraft(3000),
      );
      const read = TRIM_EDGES.map(edge => readTyped(draft, edge));
      fc.pre(read.every(({ ms }) => ms !== undefined));
      fc.pre(!trimProblem(draft.range, 3000));
      expect(draft.range).toEqual({ startMs: read[0].ms, endMs: read[1].ms });
    }),
  );
});

test('typing a time and dragging to it give the same range', () => {
  fc.assert(
    fc.property(
      anyEdge,
      fc.integer({ min: 1, max: CLIP_MS - 1 }),
      (edge, ms) => {
        expect(withTyped(whole, edge, formatTrimTime(ms)).range).toEqual(
          withMoved(whole, edge, ms).range,
        );
      },
    ),
  );
});

test.each([
  [10_500, false],
  [10_999, false],
  [11_000, true],
])('from 10 s to %d ms can be chosen; saved: %s', (endMs, canSave) => {
  const { range } = withMoved(
    withMoved(whole, 'startMs', 10_000),
    'endMs',
    endMs,
  );
  expect(range).toEqual({ startMs: 10_000, endMs });
  expect(trimProblem(range, CLIP_MS) === null).toBe(canSave);
});

test.each([
  ['endMs', '31', 'The clip ends at 0:30.033'],
  ['endMs', '5', 'End must come after the start'],
  ['startMs', '10', 'Start must come before the end'],
])(
  '%s typed as "%s" moves nothing and stays to be mended',
  (edge, text, mistake) => {
    const range = { startMs: 5000, endMs: 10_000 };
    const draft = withFieldLeft(
      withTyped(newDraft(CLIP_MS, range), edge, text),
      edge,
    );
    expect(draft.range).toEqual(range);
    expect(draft.typed[edge]).toBe(text);
    expect(readTyped(draft, edge)).toEqual({ mistake });
  },
);

test('a start typed past the end takes effect once the end makes room', () => {
  const early = newDraft(CLIP_MS, { startMs: 5000, endMs: 10_000 });
  const draft = withTyped(withTyped(early, 'startMs', '20'), 'endMs', '25');
  expect(draft.range).toEqual({ startMs: 20_000, endMs: 25_000 });
});

test('a drag replaces what was typed', () => {
  const mistyped = withTyped(whole, 'startMs', 'soon');
  expect(withMoved(mistyped, 'endMs', 9000).typed).toEqual({});
});

test('a drag snaps to tenths, yet reaches the very end', () => {
  expect(snapToStep(10_449, CLIP_MS)).toBe(10_400);
  expect(snapToStep(10_450, CLIP_MS)).toBe(10_500);
  expect(snapToStep(CLIP_MS + 1, CLIP_MS)).toBe(CLIP_MS);
});
