import fc from 'fast-check';
import { allowedChoices, longestMinutes } from '@/src/libs/extended-window';
import { extendedWindowSchema } from '@/src/schema/extended-window.schema';

function read(text, longest = 10) {
  const { error, value } = extendedWindowSchema(longest).validate(text);
  return error ? error.message : value;
}

test.each([
  [0, []],
  [119, []],
  [120, [2]],
  [599, [2, 5]],
  [600, [2, 5, 10]],
  [3600, [2, 5, 10, 15]],
])('a computer that keeps %d s allows %j minutes', (seconds, choices) => {
  expect(allowedChoices(longestMinutes(seconds))).toEqual(choices);
});

test.each([
  '7',
  ' 7 ',
  '07',
  '+7',
  '7.',
  '7.0',
  '7,0',
  '7m',
  '7 min',
  '7 MIN.',
  ' 7 Minutes ',
  '٧',
  '۷',
  '７',
])('%j is seven minutes', text => {
  expect(read(text)).toBe(7);
});

test.each([
  ['12', 'Your computer keeps at most 10 min'],
  ['9'.repeat(30), 'Your computer keeps at most 10 min'],
  ['0', 'Enter at least 1 minute'],
  ['-3', 'Enter at least 1 minute'],
  ['2.5', 'Use whole minutes'],
  ['2,5', 'Use whole minutes'],
  ...['', ' ', 'min', 'five', '1e1', '0x5', '1 0', '5 s', '1:30'].map(text => [
    text,
    'Enter a number of minutes, up to 10',
  ]),
])('%j is refused: %s', (text, message) => {
  expect(read(text)).toBe(message);
});

test('a whole number passes exactly when the computer keeps that long', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 70 }),
      fc.integer({ min: 0, max: 3600 }),
      (minutes, keptSec) => {
        expect(read(String(minutes), longestMinutes(keptSec)) === minutes).toBe(
          minutes >= 1 && minutes * 60 <= keptSec,
        );
      },
    ),
  );
});

test('any text gives a window in range or one of our own messages', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.stringMatching(/^[\d.,+ me-]{0,5}$/)),
      text => {
        expect(String(read(text))).toMatch(/^([1-9]|10|(Enter|Use|Your) .+)$/);
      },
    ),
  );
});
