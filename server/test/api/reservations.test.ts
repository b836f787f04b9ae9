import { expect, test } from 'vitest';
import { aCook, aDiner, aListing, aPickup, aReservation, moveClock } from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer();

test('a dinner is reserved, collected and paid out', async () => {
  const [cook, diner] = [await aCook(server), await aDiner(server)];
  const listing = await aListing(cook);
  expect(await aPickup(cook, diner, listing)).toMatchObject({ status: 'picked_up' });
  const { id } = await aReservation(diner, listing);
  expect(await diner.call('POST /reservations/:id/cancel', { params: { id } })).toMatchObject({
    status: 'refunded',
  });
  await aReservation(diner, listing);
  expect((await diner.call('GET /reservations', { query: { when: 'past' } })).items).toHaveLength(
    2,
  );
  expect(
    (await cook.call('GET /listings/:id/reservations', { params: listing })).items,
  ).toHaveLength(3);
  await cook.call('POST /listings/:id/cancel', { params: listing });
  await cook.call('PUT /earnings/account', {
    body: { details: { accountName: 'Carla', accountNumber: '12345678' } },
  });
  await moveClock(server, '2027-01-14T12:00:00Z');
  expect((await cook.call('GET /earnings/payouts')).items).toMatchObject([
    { amountMinor: 720, status: 'paid' },
  ]);
  expect((await cook.call('GET /earnings/dinners')).items).toMatchObject([
    { earnedMinor: 720, status: 'released' },
  ]);
  expect((await cook.call('GET /earnings')).weeks.at(-1)).toMatchObject({ earnedMinor: 720 });
});
