import fc from 'fast-check';
import { formatSize } from '@/src/libs/file-size';
import { formatMoment } from '@/src/libs/moment';
import { formatTrimTime } from '@/src/libs/trim-edges';

const MB = 2 ** 20;
const GB = 2 ** 30;

test.each([
  [0, '0.0 MB'],
  [1, '0.1 MB'],
  [45.24 * MB, '45.2 MB'],
  [1023.9 * MB, '1023.9 MB'],
  [GB - 1, '1.00 GB'],
  [1.25 * GB, '1.25 GB'],
  [300 * GB, '300.00 GB'],
])('%d bytes read %s', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});

test('a size is true to its last digit', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({ min: MB, max: 2 * GB }),
        fc.integer({ min: GB, max: 2 ** 42 }),
      ),
      bytes => {
        const [amount, unit] = formatSize(bytes).split(' ');
        const [size, digit] = unit === 'GB' ? [GB, 0.01] : [MB, 0.1];
        expect(Math.abs(amount - bytes / size)).toBeLessThan(digit * 0.501);
      },
    ),
  );
});

test.each([
  [new Date(2027, 2, 7, 21, 4), '21:04'],
  [new Date(2027, 2, 7, 0, 0), '00:00'],
  [new Date(2027, 2, 6, 23, 59), '6 Mar, 23:59'],
  [new Date(2027, 0, 7, 9, 5), '7 Jan, 09:05'],
  [new Date(2026, 2, 7, 21, 4), '7 Mar 2026, 21:04'],
])('%s reads %s', (moment, text) => {
  const now = new Date(2027, 2, 7, 22, 30);
  expect(formatMoment(moment.toISOString(), now)).toBe(text);
});

test.each([
  [0, '0:00.0'],
  [10_000, '0:10.0'],
  [10_500, '0:10.5'],
  [30_050, '0:30.050'],
  [30_033, '0:30.033'],
  [600_000, '10:00.0'],
  [7_200_000, '120:00.0'],
])('a trim edge at %d ms reads %s', (ms, text) => {
  expect(formatTrimTime(ms)).toBe(text);
});
