import { expect, test } from 'vitest';
import { nextScreen } from './next-screen';

test.each(['/dinners/0b1c-22', '/tabs/reservations?segment=notes', '/settings/delete-account'])(
  '%s is followed',
  (path) => expect(nextScreen(path)).toBe(path),
);

test.each([
  [undefined],
  [''],
  ['https://example.com/dinners/1'],
  ['//example.com'],
  ['/\\example.com'],
  ['javascript:alert(1)'],
  ['/dinners/(%'],
  [['/a', '/b']],
])('%j leads to Tonight', (next) => expect(nextScreen(next)).toBe('/tabs/tonight'));
