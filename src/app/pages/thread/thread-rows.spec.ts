import { expect, test } from 'vitest';
import { threadRows } from './thread-rows';

const NOW = new Date(2027, 0, 12, 15);
const sent = (senderId, clientId, day, hour, minute) => ({
  senderId,
  clientId,
  text: clientId,
  sentAt: new Date(2027, 0, day, hour, minute).toISOString(),
});

test('days are named once, and a run ends with a reply or a pause', () => {
  const oldestFirst = [
    sent('ben', 'a', 11, 23, 50),
    sent('ben', 'b', 12, 9, 0),
    sent('ben', 'c', 12, 9, 1),
    sent('me', 'd', 12, 9, 2),
  ];
  const rows = threadRows(oldestFirst.toReversed(), [], 'me', NOW);
  expect(rows.map(({ day, endsRun }) => [day, endsRun])).toEqual([
    ['Yesterday', true],
    ['Today', false],
    [undefined, true],
    [undefined, true],
  ]);
});

test('a message that arrived while still in the outbox shows once; another sender’s id is no match', () => {
  const messages = [sent('ben', 'b', 12, 9, 1), sent('me', 'a', 12, 9, 0)];
  const rows = threadRows(messages, [{ clientId: 'a' }, { clientId: 'b' }], 'me', NOW);
  expect(rows.map(({ key, unsent }) => [key, Boolean(unsent)])).toEqual([
    ['me/a', false],
    ['ben/b', false],
    ['me/b', true],
  ]);
});
