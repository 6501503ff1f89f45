import fc from 'fast-check';

const nasty = fc.constantFrom(
  null,
  '',
  ' ',
  -1,
  0,
  0.5,
  1e308,
  -1e308,
  2 ** 53,
  true,
  'NaN',
  '__proto__',
  '#GGG',
  [],
  {},
  [null],
  'x'.repeat(600),
);

/** Anything, in the shape of `example` with some of its parts replaced or missing. */
export function damaged(example) {
  let alike = fc.constant(example);
  if (Array.isArray(example) && example.length > 0) {
    alike = fc.array(damaged(example[0]), { maxLength: 3 });
  } else if (example && typeof example === 'object') {
    alike = fc.record(
      Object.fromEntries(
        Object.entries(example).map(([key, value]) => [key, damaged(value)]),
      ),
    );
  }
  return fc.oneof(
    { weight: 12, arbitrary: alike },
    { weight: 2, arbitrary: nasty },
    { weight: 1, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
  );
}

/** Frames that are nearly, or not at all, the given messages. */
export const framesLike = examples =>
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .constantFrom(...Object.keys(examples))
        .chain(type =>
          fc.record({
            id: fc.uuid(),
            type: fc.constant(type),
            payload: damaged(examples[type]),
          }),
        )
        .map(message => JSON.stringify(message)),
    },
    {
      weight: 1,
      arbitrary: damaged({ id: 'a', type: 'constructor', payload: {} }).map(
        message => JSON.stringify(message) ?? '{',
      ),
    },
    {
      weight: 1,
      arbitrary: fc.oneof(
        fc.string({ minLength: 1 }),
        fc.json(),
        fc.constant('['.repeat(5000)),
      ),
    },
  );
