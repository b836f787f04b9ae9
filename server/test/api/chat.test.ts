import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aPhotoUrl, photoStatus } from '../access/uploads.ts';
import { listenAs } from '../support/event-stream.ts';
import { aDiner, moveClock, today } from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer();
const SEND = 'POST /conversations/:userId/messages';

const to = ({ id }, body) => ({
  params: { userId: id },
  body: { clientId: randomUUID(), ...body },
});
const thread = (reader, { id }, query = {}) =>
  reader.call('GET /conversations/:userId/messages', { params: { userId: id }, query });

test('a message arrives live and counts as unread until its thread is opened', async () => {
  const [ana, ben, cy] = [await aDiner(server), await aDiner(server), await aDiner(server)];
  const stream = await listenAs(ben);
  const { id } = await ana.call(SEND, to(ben, { text: ' <b>Hi</b>\r\nBen ' }));
  await moveClock(server, today('15:01'));
  await cy.call(SEND, to(ben, { text: 'One' }));
  await cy.call(SEND, to(ben, { text: 'Two' }));

  await expect
    .poll(() => stream.events)
    .toContainEqual({ type: 'message', withUserId: ana.id, messageId: id });
  expect((await ben.call('GET /conversations')).items).toMatchObject([
    { with: { id: cy.id }, lastMessage: { text: 'Two' }, unreadCount: 2 },
    { with: { id: ana.id }, lastMessage: { text: '<b>Hi</b>\nBen' }, unreadCount: 1 },
  ]);
  expect((await ana.call('GET /conversations')).items).toMatchObject([{ unreadCount: 0 }]);
  expect(await ben.call('GET /badges')).toMatchObject({ unreadMessages: 3, unreadNotices: 0 });

  await ben.call('POST /conversations/:userId/read', { params: { userId: cy.id } });
  expect((await ben.call('GET /badges')).unreadMessages).toBe(1);
  expect((await thread(cy, ana)).items).toEqual([]);
});

test('sends that repeat or cross are each kept once, and pages keep their order', async () => {
  const [ana, ben] = [await aDiner(server), await aDiner(server)];
  const first = to(ben, { text: '0' });
  const repeats = await Promise.all([
    ...[1, 2, 3].map(() => ana.call(SEND, first)),
    ben.call(SEND, { ...first, params: { userId: ana.id } }),
  ]);
  expect(new Set(repeats.map(({ id }) => id)).size).toBe(2);

  // Another server's clock may be behind.
  await moveClock(server, today('14:00'));
  for (const text of ['1', '2', '3']) await ana.call(SEND, to(ben, { text }));
  const newest = await thread(ben, ana, { limit: 2 });
  const older = await thread(ben, ana, { cursor: newest.nextCursor });
  expect([...newest.items, ...older.items].map(({ text }) => text).join('')).toBe('32100');
  expect((await ben.call('GET /badges')).unreadMessages).toBe(4);
});

test('a chat photo opens for the two of them only', async () => {
  const [ana, ben, cy] = [await aDiner(server), await aDiner(server), await aDiner(server)];
  const photoUrl = await aPhotoUrl(ana, ben);
  expect(await ana.call(SEND, to(ben, { photoUrl }))).toMatchObject({ text: null, photoUrl });
  const viewers = [ana, ben, cy, server.nobody];
  const statuses = await Promise.all(viewers.map((viewer) => photoStatus(viewer, photoUrl)));
  expect(statuses).toEqual([200, 200, 404, 404]);
});

test('an empty message, and the other chat, are refused with the cause', async () => {
  const [ana, ben] = [await aDiner(server), await aDiner(server)];
  expect((await ana.refusal(SEND, to(ben, {}))).fields.text).toMatch(/Write something/);
  expect((await ana.refusal(SEND, to(ben, { text: ' \n' }))).fields.text).toBe('Fill this in.');
  expect((await ana.refusal('POST /chat/credentials')).message).toMatch(/built-in chat/);
});
