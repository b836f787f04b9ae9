import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { allPages } from '../support/pages.ts';
import {
  aCook,
  aDiner,
  aDish,
  aHold,
  aListing,
  aPickup,
  aReservation,
  moveClock,
  today,
} from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer();

const byId = ({ id }) => ({ params: { id } });
const declare = (cook, dishId, allergens) =>
  cook.call('PUT /dishes/:id', { params: { id: dishId }, body: { name: 'Lentil dal', allergens } });
const alertsOf = async (diner) =>
  (await diner.call('GET /notices')).items.filter(({ kind }) => kind === 'allergen');

test('a cook keeps a collection that others can read but not change', async () => {
  const [cook, diner] = await Promise.all([aCook(server), aDiner(server)]);
  const name = '<img src=x onerror=alert(1)>';
  const dish = await aDish(cook, {
    name: `  ${name} `,
    allergens: ['egg', 'egg'],
    tags: ['soul_food'],
  });
  expect(dish).toMatchObject({ name, allergens: ['egg'], tags: ['soul_food'], lastPosted: null });
  const others = [await aDish(cook), await aDish(cook)];

  const shown = await allPages(diner, 'GET /users/:id/dishes', {
    ...byId(cook),
    query: { limit: 2 },
  });
  expect(shown.map(({ id }) => id).sort()).toEqual([dish, ...others].map(({ id }) => id).sort());
  const change = { ...byId(dish), body: { name: 'Shakshuka', allergens: [] } };
  expect(await diner.refusal('PUT /dishes/:id', change)).toMatchObject({ status: 404 });
  expect(await diner.refusal('DELETE /dishes/:id', byId(dish))).toMatchObject({ status: 404 });

  const changed = await cook.call('PUT /dishes/:id', change);
  expect(changed).toMatchObject({ name: 'Shakshuka', allergens: [], tags: [] });
  expect(await cook.call('GET /dishes/:id', byId(dish))).toEqual(changed);
  await cook.call('DELETE /dishes/:id', byId(dish));
  expect((await cook.call('GET /dishes')).items).toHaveLength(2);
});

test('a dish needs a name, an answer on allergens and the cook’s own photos', async () => {
  const [cook, other] = await Promise.all([aCook(server), aDiner(server)]);
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { url } = (await other.upload(image)).body;
  const refused = async (body) => (await cook.refusal('POST /dishes', { body })).fields;

  expect(await refused({ name: ' \u200b ' })).toEqual({
    name: 'Fill this in.',
    allergens: 'Choose the allergens in this dish, or "None of these".',
  });
  expect(await refused({ name: 'Dal', allergens: [], photoUrls: [url] })).toEqual({
    photoUrls: 'Upload the photo again.',
  });
  expect(await aDish(other, { photoUrls: [url] })).toMatchObject({ photoUrls: [url] });
});

test('saving a new dish again after a lost reply keeps one, as it was last sent', async () => {
  const cook = await aCook(server);
  const requestId = randomUUID();
  await Promise.all([aDish(cook, { requestId }), aDish(cook, { requestId })]);
  await aDish(cook, { requestId, allergens: ['celery'] });
  expect((await cook.call('GET /dishes')).items).toMatchObject([{ allergens: ['celery'] }]);
});

test('a posted dish remembers its terms, and can be deleted only once its dinner is over', async () => {
  const [cook, diner] = await Promise.all([aCook(server), aDiner(server)]);
  const listing = await aListing(cook, { portionsTotal: 1, note: 'Ring twice' });
  const dish = { params: { id: listing.dishId } };
  expect(await cook.call('GET /dishes/:id', dish)).toMatchObject({
    liveListingId: listing.id,
    lastPosted: {
      portionsTotal: 1,
      pricePerPortionMinor: 800,
      startTime: '18:00',
      endTime: '19:00',
      note: 'Ring twice',
    },
  });
  await aReservation(diner, listing);
  expect(await cook.refusal('DELETE /dishes/:id', dish)).toMatchObject({ code: 'dish_in_use' });

  await moveClock(server, today('19:00'));
  await cook.call('DELETE /dishes/:id', dish);
  expect(await diner.call('GET /listings/:id', byId(listing))).toMatchObject({
    dishId: null,
    dishSnapshot: listing.dishSnapshot,
  });
});

describe('adding an allergen', () => {
  test('reaches the live dinner and whoever holds or reserved it, who may then cancel for free', async () => {
    const cook = await aCook(server);
    const [holder, payer, leaver] = await Promise.all([1, 2, 3].map(() => aDiner(server)));
    const listing = await aListing(cook, {
      dish: { allergens: ['egg'] },
      pickupStart: today('15:30'),
    });
    await payer.call('PATCH /me', { body: { mutedNotices: ['reservation', 'cancellation'] } });
    await aHold(holder, listing);
    const reservation = await aReservation(payer, listing);
    await leaver.call('POST /reservations/:id/release', byId(await aHold(leaver, listing)));

    await declare(cook, listing.dishId, ['peanut', 'sesame']);
    expect((await leaver.call('GET /listings/:id', byId(listing))).allergens).toEqual([
      'egg',
      'peanut',
      'sesame',
    ]);
    expect(await alertsOf(holder)).toHaveLength(1);
    expect(await alertsOf(leaver)).toEqual([]);

    await declare(cook, listing.dishId, []);
    await declare(cook, listing.dishId, ['egg', 'peanut']);
    expect(await alertsOf(payer)).toMatchObject([
      {
        body: 'The cook has now declared peanut and sesame in this dish. You can cancel for a full refund.',
      },
    ]);
    expect(await payer.call('POST /reservations/:id/cancel', byId(reservation))).toMatchObject({
      allergensAdded: ['peanut', 'sesame'],
      endReason: 'diner_cancelled',
    });
  });

  test('alerts those who collected it in the last 48 hours, even across a block', async () => {
    const cook = await aCook(server);
    const [early, late] = await Promise.all([aDiner(server), aDiner(server)]);
    const listing = await aListing(cook);
    await moveClock(server, today('18:00'));
    await aPickup(cook, early, listing);
    await moveClock(server, today('18:50'));
    await aPickup(cook, late, listing);
    await late.call('PUT /blocks/:userId', { params: { userId: cook.id } });

    await moveClock(server, '2027-01-14T18:30Z');
    await declare(cook, listing.dishId, ['nuts']);
    expect(await alertsOf(late)).toMatchObject([{ title: 'Allergen alert: Lentil dal' }]);
    expect(await alertsOf(early)).toEqual([]);
    expect(await cook.call('GET /listings/:id', byId(listing))).toMatchObject({
      status: 'closed',
      allergens: [],
    });
  });

  test('is never missed by a dinner posted at the same moment', async () => {
    const cook = await aCook(server);
    for (let round = 0; round < 3; round++) {
      const { id: dishId } = await aDish(cook);
      const [listing] = await Promise.all([
        aListing(cook, { dishId }),
        declare(cook, dishId, ['soy']),
      ]);
      expect((await cook.call('GET /listings/:id', byId(listing))).allergens).toEqual(['soy']);
    }
  });
});
