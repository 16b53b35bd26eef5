import { range } from 'es-toolkit';

/** Each limit on text in the contract, so that the longest text that passes meets its column. */
const LENGTHS = [37, 50, 64, 100, 200, 255, 500, 512, 5000, 5001];

const cursor = (...key: string[]): string =>
  key.map((part) => Buffer.from(part).toString('base64url')).join('.');

const SHAPES: unknown[] = [
  undefined,
  null,
  true,
  false,
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  { id: 1 },
];

const NUMBERS = [
  ...[0, -1, 1, 0.5, 1e-7, 90, -180, 168, 240, 1000, 1440, 10_000, 100_000],
  ...[2 ** 31, 2 ** 53 - 1, -(2 ** 63), 1e308, '1e3', 'NaN', '9'.repeat(400), '１，３５０円'],
];

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e\uffff', "' OR ''='", '\\', '%_', '(*[?', '?? ?'],
  ...['__proto__', 'constructor', '=1+1', '<script>', '../..', '㍿'.repeat(50), 'ﷺ'.repeat(50)],
  ...LENGTHS.map((length) => '𠮷'.repeat(length)),
  `${'a'.repeat(64)}@${`${'b'.repeat(61)}.`.repeat(3)}com`,
  `+${'1'.repeat(31)}`,
];

const DATES = [
  ...['0000-00-00', '1900-01-01', '2999-12-31', '1969-12-31', '2027-02-29', '2038-01-19'],
  ...['1900-01-01T00:00+14:00', '2999-12-31T23:59:59.999999999-14:00', '+275760-09-13T00:00:00Z'],
  ...['2027-01-08T09:00', '2027-01-08T23:59:60Z', '2999-12-31 47:59'],
  ...['0:00', '24:00', '47:59', '48:00', '-1:00'],
];

const CURSORS = ['', '𠮷', '0000-00-00', '9999-99-99T99:99:99.999Z'].flatMap((part) =>
  [1, 2, 3].map((columns) => cursor(...range(columns).map(() => part))),
);

/** What might come in place of a valid value: oddities of every kind, and near misses of that value. */
export function oddValuesFor(valid: unknown): unknown[] {
  const scalars = [...SHAPES, ...NUMBERS, ...TEXTS, ...DATES, ...CURSORS];
  if (Array.isArray(valid)) {
    const lists = [...oddValuesFor(valid[0]).map((odd) => [odd]), range(201).map(String)];
    return [...scalars, ...lists];
  }
  // MySQL compares text without its trailing spaces, and the code does not.
  return typeof valid === 'string' ? [valid + ' '.repeat(40), ...scalars] : scalars;
}
