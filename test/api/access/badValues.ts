import fc from 'fast-check';

/** Wrong types, edges, and text that trips databases, parsers and pages. Some are right for some fields. */
const AWKWARD = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 999_999_999_999, Number.MAX_SAFE_INTEGER, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud83d',
    '🚚 王芳',
    'constructor',
    `'"; <b>%_\\ ? $1 {x}`,
    'a\r\nBcc: b@example.com',
    'x'.repeat(20_001),
  ],
  ...[
    '-0',
    '1e9',
    '9999999.999',
    '0.0000001',
    '9'.repeat(36),
    `1.1.${'9'.repeat(36)}`,
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '2199-12-31',
    '1970-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59-12:00',
    '2027-01-01T24:00:00Z',
  ],
  '00000000-0000-0000-0000-000000000000',
];

export const badValues = (seed: number) => [
  ...AWKWARD,
  ...fc.sample(
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
    { seed, numRuns: 4 },
  ),
];

const isBranch = value => Array.isArray(value) || value?.constructor === Object;

/** The path to every value inside this one. */
export const pathsIn = (value): string[][] =>
  isBranch(value)
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(path => [key, ...path]),
      ])
    : [];

export function replacedAt(whole, [key, ...rest]: string[], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: replacedAt(whole?.[key], rest, value),
  });
}

/** Every field of an object's schema, left out, so that the optional ones are spoilt too. */
export const fieldsOf = schema =>
  Object.fromEntries(
    Object.keys(schema?.shape ?? {}).map(name => [name, undefined]),
  );
