import { expect, test } from 'vitest';
import { listenAs } from '../support/event-stream.ts';
import { aCook, aDiner, LEEDS, signIn } from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer();

test('an account is set up once it has a name and an area', async () => {
  const ana = await signIn(server);
  const named = await ana.call('PATCH /me', { body: { displayName: '  Ana   Díaz ' } });
  expect(named).toMatchObject({ displayName: 'Ana Díaz', isSetUp: false, radiusKm: 5 });
  expect(await ana.call('PUT /me/area', { body: LEEDS })).toMatchObject({ isSetUp: true });
});

test('zone, country and currency follow the pickup point', async () => {
  const cook = await aCook(server, { at: { lat: 35.6595, lng: 139.7005 } });
  expect((await cook.call('GET /me')).address).toMatchObject({
    timeZone: 'Asia/Tokyo',
    country: 'JP',
    currency: 'JPY',
  });
});

test('bad input gets a message for each field', async () => {
  const ana = await signIn(server);
  const body = { displayName: 'A', radiusKm: 26 };
  expect(await ana.refusal('PATCH /me', { body })).toMatchObject({
    status: 400,
    fields: {
      displayName: 'Use at least 2 characters.',
      radiusKm: 'Choose a whole number from 1 to 25.',
    },
  });
});

test('a change reaches the open app, and signing out ends the session and its stream', async () => {
  const ana = await aDiner(server);
  const stream = await listenAs(ana);
  await ana.call('PATCH /me', { body: { radiusKm: 10 } });
  await expect.poll(() => stream.events).toContainEqual({ type: 'changed', topic: 'me' });

  await ana.call('DELETE /session');
  await stream.ended;
  expect(await ana.refusal('GET /me')).toMatchObject({ status: 401 });
});
