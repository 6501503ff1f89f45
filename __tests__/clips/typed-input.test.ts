import fc from 'fast-check';
import { commandSchemas } from '@/protocol/message.schema';
import { formatTrimTime } from '@/src/libs/trim-edges';
import { clipTimeSchema, clipTitleSchema } from '@/src/schema/clip.schema';

describe('a typed time', () => {
  test.each([
    ['0', 0],
    ['10', 10_000],
    ['10.', 10_000],
    ['10.5', 10_500],
    ['10,5', 10_500],
    ['10, 5', 10_500],
    [',5', 500],
    [' 0:10.5 ', 10_500],
    ['00:10.500', 10_500],
    ['10 s', 10_000],
    ['10S ', 10_000],
    ['10,5 sec', 10_500],
    ['90 Seconds', 90_000],
    ['1 : 05', 65_000],
    ['75:00', 4_500_000],
    ['1:02:03.4', 3_723_400],
    ['1.0006', 1001],
  ])('"%s" is %d ms', (text, ms) => {
    expect(clipTimeSchema.validate(text)).toEqual({ value: ms });
  });

  test.each([
    ['', /Enter a time/],
    ['  ', /Enter a time/],
    ['-1', /negative/],
    ['0:75', /below 60/],
    ...['ten', '1 0', '1e3', '0x10', '1.2.3', '1,000.5', '0:', '1.5:00'].map(
      text => [text, /isn't a time/],
    ),
  ])('"%s" is refused with its cause', (text, cause) => {
    expect(clipTimeSchema.validate(text).error.message).toMatch(cause);
  });

  test('whatever a field shows reads back as the same time', () => {
    fc.assert(
      fc.property(fc.nat(36_000_000), ms => {
        expect(clipTimeSchema.validate(formatTrimTime(ms))).toEqual({
          value: ms,
        });
      }),
    );
  });
});

describe('a typed title', () => {
  test.each([
    ['  Last   round \n', 'Last round'],
    ['🔥 1v5 / ace', '🔥 1v5 / ace'],
    ['لقطة رائعة', 'لقطة رائعة'],
    [` ${'a'.repeat(120)} `, 'a'.repeat(120)],
  ])('%j becomes %j', (text, title) => {
    expect(clipTitleSchema.validate(text)).toEqual({ value: title });
  });

  test.each([
    ['', 'Enter a title'],
    [' \t ', 'Enter a title'],
    ['a'.repeat(121), 'Use at most 120 characters'],
  ])('%j is refused', (text, message) => {
    expect(clipTitleSchema.validate(text).error.message).toBe(message);
  });

  test('that the form accepts is one that the computer accepts unchanged', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }),
        text => {
          const { error, value: title } = clipTitleSchema.validate(text);
          fc.pre(!error);
          const command = { id: 'clip', title };
          expect(commandSchemas['clip.rename'].validate(command)).toEqual({
            value: command,
          });
        },
      ),
    );
  });
});
