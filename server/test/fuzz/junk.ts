import { TINY_PHOTO } from '../access/uploads.ts';
import type { Dice } from './dice.ts';

const cursor = (...position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const UUID = '0b7e3c1a-5d2f-4e8a-9c6b-1f2e3d4c5b6a';

/** Legal text that is awkward to store, search or show. */
export const AWKWARD_TEXTS = [
  'José Díaz',
  '王小明',
  'مرحبا بالعالم',
  '👨‍👩‍👧‍👦'.repeat(30),
  '<img src=x onerror=alert(1)>',
  "'; drop table users; --",
  '100%_\\',
  '{"a": [1]}',
  '$1 ${x} %s (.*',
  'a\u0000b',
  'half \uD83D pair',
  '\u202Eevil\u001B[2J',
  'İǅß ﷽ ㍿',
  'ﷺ'.repeat(30),
  '\u0301\u0301',
  `e${'\u0301'.repeat(900)}`,
  Array.from(
    { length: 30 },
    (_, i) =>
      `字${String.fromCodePoint(...Array.from({ length: 14 }, (_, j) => 0xe0100 + ((i * 37 + j * j * 11) % 240)))}`,
  ).join(''),
];

const CURSORS = [
  cursor('2027-01-12T15:00:00.000Z', UUID),
  cursor('2199-12-31T23:59:59.999+23:59', UUID),
  cursor('within', UUID),
  ...[0, -1, 1e308, 5e-324].flatMap((n) => [
    cursor(n, UUID),
    cursor(true, n, UUID),
    cursor(n, n, UUID),
  ]),
  cursor(null, null),
];

const VALUES = [
  ...[null, undefined, true, false, [], {}, [null], [[]], { a: 1 }, Array(101).fill(UUID)],
  ...[0, -0, -1, 0.5, 5e-324, 90, -90, 180, -180, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308],
  ...[
    '',
    ' ',
    '0',
    '-1',
    '1e999',
    'NaN',
    'null',
    'true',
    '\u0000',
    '%',
    '__proto__',
    'constructor',
  ],
  ...['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '9999-12-31T23:59:59Z', '2027-01-12T18:00'],
  ...[UUID, UUID.toUpperCase(), '00000000-0000-0000-0000-000000000000', `/api/photos/${UUID}`],
  ...['x'.repeat(3000), ...AWKWARD_TEXTS],
];

const BODIES = [
  ...['', '{', 'null', '[]', '"text"', '1e999', '{"__proto__":{"admin":true}}', '\uFEFF{}'],
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  `{"details":${'{"a":'.repeat(20_000)}1${'}'.repeat(20_001)}`,
  Buffer.from([0xff, 0xfe, 0x00, 0xc3]),
  TINY_PHOTO.subarray(0, 50),
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
];

const CONTENT_TYPES = [
  'text/plain',
  'application/json; charset=utf-16',
  'multipart/form-data',
  ';',
  '',
];
const PATH_ENDINGS = [
  '/',
  '%',
  '%00',
  '%ff',
  '?limit=1&limit=2',
  '?cursor[]=x',
  '?q=%ED%A0%80',
  '?=&&',
];

export const junkCursor = (dice: Dice) => dice.pick(CURSORS);

/** The input with one value, at any depth, replaced by junk, or with one more. */
export function mutate(dice: Dice, input: object) {
  const copy = structuredClone(input);
  const places = [];
  const visit = (holder) => {
    places.push([holder, Array.isArray(holder) ? holder.length : 'unexpected']);
    for (const [key, value] of Object.entries(holder)) {
      places.push([holder, key], [holder, key]);
      if (value && typeof value === 'object') visit(value);
    }
  };
  for (const part of [copy.params, copy.query, copy.body]) if (part) visit(part);
  if (places.length === 0) return copy;
  const [holder, key] = dice.pick(places);
  const junk = dice.pick(VALUES);
  // A path cannot be built from half a surrogate pair.
  holder[key] = holder === copy.params ? String(junk).toWellFormed() : junk;
  return copy;
}

/** Breaks a prepared request below the level of its fields. */
export function garble(dice: Dice) {
  const body = dice.pick(BODIES);
  const change = dice.pick([
    (request) => (request.method === 'GET' ? request : { ...request, body }),
    ({ headers, ...request }) => ({ ...request, headers: { ...headers, 'content-type': type } }),
    (request) => ({ ...request, path: request.path + ending }),
    (request) => ({ ...request, headers: { authorization: 'Bearer  ÿ x' } }),
  ]);
  const [type, ending] = [dice.pick(CONTENT_TYPES), dice.pick(PATH_ENDINGS)];
  return change;
}
