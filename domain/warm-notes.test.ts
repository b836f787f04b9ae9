import { expect, test } from 'vitest';
import { after, DAY } from './time.ts';
import { canEditNote, canWriteNote } from './warm-notes.ts';

const then = new Date('2027-03-27T18:00Z');

test('a note can be written for exactly 7 days and changed for exactly 24 hours', () => {
  expect([7 * DAY, 7 * DAY + 1].map((ms) => canWriteNote(then, after(then, ms)))).toEqual([
    true,
    false,
  ]);
  expect([DAY, DAY + 1].map((ms) => canEditNote(then, after(then, ms)))).toEqual([true, false]);
});
