import os from 'node:os';
import fc from 'fast-check';
import {
  bufferFigures,
  limitsFor,
  outgrowsMemory,
} from '@/desktop/obs/buffer-figures';
import { checklistOf } from '@/desktop/obs/checklist';
import { replayProblem } from '@/desktop/obs/diagnosis';
import { statusOf } from '@/desktop/obs/status';

const demand = { quickSeconds: 30, keptMinutes: 5 };
const profile = {
  pixelsPerSecond: 1280 * 720 * 60,
  keyframeGapSec: 5,
  bufferMegabytes: 512,
  supportsBuffer: true,
};
const factsWith = (buffer, rest = {}) => ({
  profile,
  hasBuffer: true,
  hasFolder: true,
  freeDiskMB: 50_000,
  buffer: buffer && { maxSeconds: 330, maxMegabytes: 0, ...buffer },
  uptimeMs: 3_600_000,
  readAt: performance.now(),
  memoryMB: 900,
  emptyMemoryMB: 300,
  ...rest,
});

test('no figure passes what is left after OBS drops a keyframe', () => {
  const seconds = fc.integer({ min: 6, max: 7200 });
  fc.assert(
    fc.property(
      seconds,
      fc.nat(4096),
      fc.nat(),
      (maxSeconds, maxMegabytes, uptimeMs) => {
        const figures = bufferFigures(
          factsWith({ maxSeconds, maxMegabytes }, { uptimeMs }),
          demand,
        );
        expect(figures.maxExtendedSec).toBeLessThanOrEqual(maxSeconds - 5);
        expect(figures.bufferFilledSec).toBeLessThanOrEqual(
          figures.maxExtendedSec,
        );
        expect(figures.memUsedMB).toBeLessThanOrEqual(figures.memLimitMB);
      },
    ),
  );
});

test('a size limit shortens the promise, also before OBS has met it', () => {
  const heavy = { ...demand, megabytesPerSecond: 8 };
  expect(bufferFigures(factsWith({ maxMegabytes: 512 }), heavy)).toMatchObject({
    maxExtendedSec: 59,
    bufferFilledSec: 59,
    memUsedMB: 512,
  });
  expect(
    bufferFigures(factsWith({ maxMegabytes: 512 }, { memoryMB: 400 }), heavy),
  ).toMatchObject({
    maxExtendedSec: 59,
    memUsedMB: 100,
  });
});

test.each([1, 5, 10])(
  'the limits chosen for %i minutes hold them',
  keptMinutes => {
    const wanted = { ...demand, keptMinutes };
    const { seconds, megabytes } = limitsFor(profile, wanted);
    const facts = factsWith(
      { maxSeconds: seconds, maxMegabytes: megabytes },
      { memoryMB: megabytes },
    );
    expect(bufferFigures(facts, wanted).maxExtendedSec).toBe(keptMinutes * 60);
  },
);

test.each([
  ['buffer-stalled', factsWith({}, { isStalled: true })],
  ['buffer-off', factsWith(null)],
  ['disk-full', factsWith(null, { freeDiskMB: 10 })],
  [
    'buffer-unsupported',
    factsWith(null, { hasBuffer: false, profile: { supportsBuffer: false } }),
  ],
  [null, factsWith({})],
])('what stands in the way of a replay is %s', (code, facts) => {
  expect(replayProblem(facts, false)).toBe(code);
});

test('without OBS and ffmpeg, phone and page both say what to install', () => {
  const library = { hasFfmpeg: () => false, sessionId: () => 'session' };
  const situation = { studio: null, absence: 'obs-missing', demand, library };
  const advice = [/^Install OBS/, /^Install ffmpeg/].map(text =>
    expect.stringMatching(text),
  );
  expect(statusOf(situation).warnings.map(({ message }) => message)).toEqual(
    advice,
  );
  expect(checklistOf(situation).map(({ detail }) => detail)).toEqual(advice);
});

test('only a buffer with no size limit can outgrow half the memory', () => {
  const megabytesPerSecond = os.totalmem() / 2 ** 20 / 3600;
  const hour = { ...demand, keptMinutes: 60 };
  const measured = { ...hour, megabytesPerSecond };
  const fixed = factsWith(null, {
    profile: { ...profile, fixedKbps: megabytesPerSecond * 8000 },
  });
  expect(outgrowsMemory(fixed, hour)).toBe(true);
  expect(outgrowsMemory(fixed, demand)).toBe(false);
  expect(outgrowsMemory(factsWith({}), measured)).toBe(true);
  expect(outgrowsMemory(factsWith({ maxMegabytes: 512 }), measured)).toBe(
    false,
  );
});
