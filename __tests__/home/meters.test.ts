import fc from 'fast-check';
import { filledSeconds, levelOf, percentOf } from '@/src/libs/meters';

const amount = fc.double({ min: 0, max: 1e9, noNaN: true });

test.each([
  [0, 30, 0],
  [15, 30, 50],
  [29, 100, 29],
  [29.99, 30, 99],
  [30, 30, 100],
  [600, 30, 100],
  [0, 0, 0],
  [5, 0, 0],
])('%d of %d is %d percent', (part, whole, percent) => {
  expect(percentOf(part, whole)).toBe(percent);
});

test('a percentage is whole, never falls as the part grows, and is 100 only when full', () => {
  fc.assert(
    fc.property(amount, amount, amount, (part, more, whole) => {
      const percent = percentOf(part, whole);
      expect(Number.isInteger(percent) && percent >= 0).toBe(true);
      expect(percentOf(part + more, whole)).toBeGreaterThanOrEqual(percent);
      expect(percent >= 100).toBe(whole > 0 && part >= whole);
    }),
  );
});

test('the seconds shown never pass what is held or the length', () => {
  fc.assert(
    fc.property(amount, fc.nat(3600), (bufferFilledSec, bufferLengthSec) => {
      expect(filledSeconds({ bufferFilledSec, bufferLengthSec })).toBe(
        Math.min(Math.floor(bufferFilledSec), bufferLengthSec),
      );
    }),
  );
});

test.each([
  [undefined, 0],
  [0, 0],
  [0.0001, 0],
  [0.001, 0],
  [0.01, 1 / 3],
  [0.1, 2 / 3],
  [1, 1],
  [4, 1],
])('a peak of %d stands at %d of the decibel scale', (peak, level) => {
  expect(levelOf(peak)).toBeCloseTo(level);
});

test('a louder peak never shows lower, and stays on the scale', () => {
  fc.assert(
    fc.property(amount, amount, (peak, more) => {
      expect(levelOf(peak)).toBeGreaterThanOrEqual(0);
      expect(levelOf(peak + more)).toBeGreaterThanOrEqual(levelOf(peak));
      expect(levelOf(peak + more)).toBeLessThanOrEqual(1);
    }),
  );
});
