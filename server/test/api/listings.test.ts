import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { offsetKm, snapToGrid } from '#domain/geo';
import { listenAs } from '../support/event-stream.ts';
import {
  aCook,
  ADDRESS_LINE,
  aDiner,
  aDish,
  aHold,
  aListing,
  aReservation,
  kmNorthOfLeeds,
  LEEDS,
  moveClock,
  pay,
  today,
} from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer(() => ({ POSTING_COUNTRIES: 'gb, us, jp' }));

const byId = ({ id }) => ({ params: { id } });
const follow = (follower, { id }) =>
  follower.call('PUT /follows/:userId', { params: { userId: id } });
const post = async (cook, terms = {}) =>
  cook.request('POST /listings', {
    body: {
      dishId: terms.dishId ?? (await aDish(cook)).id,
      portionsTotal: 4,
      pricePerPortionMinor: 800,
      pickupStart: today('18:00'),
      pickupEnd: today('19:00'),
      ...terms,
    },
  });

test('posting needs a pickup address, the declaration, an allowed country and one’s own dish', async () => {
  const [cook, newcomer, parisian] = await Promise.all([
    aCook(server),
    aDiner(server),
    aCook(server, { at: { lat: 48.857, lng: 2.352 } }),
  ]);
  expect((await post(newcomer)).body.code).toBe('cook_setup_needed');
  await newcomer.call('PUT /me/address', { body: { line: ADDRESS_LINE, ...LEEDS } });
  expect((await post(newcomer)).body.code).toBe('cook_setup_needed');
  expect((await post(parisian)).status).toBe(403);
  expect((await post(cook, { dishId: (await aDish(newcomer)).id })).status).toBe(404);
});

test('each bad term gets a message beside its field', async () => {
  const cook = await aCook(server);
  const { id: dishId } = await aDish(cook);
  for (const terms of [
    { portionsTotal: 21 },
    { pricePerPortionMinor: 99 },
    { pricePerPortionMinor: 5001 },
    { pricePerPortionMinor: 2 ** 40 },
    { pickupStart: '2027-01-13T18:00:00Z' },
    { pickupEnd: today('22:01') },
    { pickupEnd: 'tonight' },
    { note: 'x'.repeat(301) },
  ]) {
    const { status, body } = await post(cook, { dishId, ...terms });
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(terms)]);
  }
});

test('the day, zone and currency are those of the pickup place', async () => {
  await moveClock(server, '2027-01-12T17:30-08:00');
  const window = (day, offset) => ({
    pickupStart: `${day}T18:00:00${offset}`,
    pickupEnd: `${day}T19:00:00${offset}`,
  });
  const angeleno = await aCook(server, { at: { lat: 34.05, lng: -118.24 } });
  expect(await aListing(angeleno, window('2027-01-12', '-08:00'))).toMatchObject({
    pickupStart: '2027-01-13T02:00:00.000Z',
    timeZone: 'America/Los_Angeles',
    currency: 'USD',
  });
  const tokyoite = await aCook(server, { at: { lat: 35.66, lng: 139.7 } });
  expect(await aListing(tokyoite, window('2027-01-13', '+09:00'))).toMatchObject({
    currency: 'JPY',
    pricePerPortionMinor: 800,
  });
});

test('three dinners a day is the limit, under a race and with one sold out', async () => {
  const [cook, diner] = await Promise.all([aCook(server), aDiner(server)]);
  const { id: dishId } = await aDish(cook);
  const late = {
    dishId,
    portionsTotal: 1,
    pickupStart: today('23:00'),
    pickupEnd: '2027-01-13T01:00:00Z',
  };
  const replies = await Promise.all(Array.from({ length: 8 }, () => post(cook, late)));
  const posted = replies.filter(({ status }) => status === 200);
  expect(posted).toHaveLength(3);
  await aReservation(diner, posted[0].body);
  expect((await post(cook, { dishId })).body.code).toBe('listing_limit');

  await moveClock(server, '2027-01-13T00:30Z');
  const nextDay = {
    dishId,
    pickupStart: '2027-01-13T18:00:00Z',
    pickupEnd: '2027-01-13T19:00:00Z',
  };
  expect((await post(cook, nextDay)).status).toBe(200);
});

test('a double tap on Publish gives one dinner', async () => {
  const cook = await aCook(server);
  const terms = { dishId: (await aDish(cook)).id, requestId: randomUUID() };
  const [first, second] = await Promise.all([aListing(cook, terms), aListing(cook, terms)]);
  expect(second).toEqual(first);
});

test('the address is for the cook, and for a diner only while confirmed', async () => {
  const [cook, diner, stranger] = await Promise.all([
    aCook(server),
    aDiner(server),
    aDiner(server),
  ]);
  const listing = await aListing(cook);
  const address = { line: ADDRESS_LINE, ...LEEDS };
  const seenBy = (viewer) => viewer.call('GET /listings/:id', byId(listing));
  expect(listing).toMatchObject({ address, ...snapToGrid(LEEDS) });

  const hold = await aHold(diner, listing);
  expect(await seenBy(diner)).not.toHaveProperty('address');
  await pay(diner, hold);
  await cook.call('PUT /me/address', { body: { line: 'Somewhere new', ...kmNorthOfLeeds(2) } });
  expect(await seenBy(diner)).toMatchObject({ address, reservationId: hold.id });
  expect(JSON.stringify(await seenBy(stranger))).not.toMatch(/Elm St|53\.819,|-1\.579\b/);
  await diner.call('POST /reservations/:id/cancel', byId(hold));
  expect(await seenBy(diner)).not.toHaveProperty('address');
});

test('two homes in one grid cell look the same from anywhere', async () => {
  const centre = snapToGrid(kmNorthOfLeeds(60));
  const homes = [offsetKm(centre, 0.12, -0.1), offsetKm(centre, -0.1, 0.13)];
  for (const at of homes) await aListing(await aCook(server, { at }));
  for (const at of [offsetKm(centre, 2, 0), offsetKm(centre, -1, 3), homes[0]]) {
    const viewer = await aDiner(server, { at });
    const { items } = await viewer.call('GET /listings');
    const details = await Promise.all(
      items.map((card) => viewer.call('GET /listings/:id', byId(card))),
    );
    const places = [...items, ...details].map(({ lat, lng, distanceKm, areaLabel }) => ({
      lat,
      lng,
      distanceKm,
      areaLabel,
    }));
    expect(places).toEqual(Array(4).fill({ ...places[0], ...centre }));
    expect((await viewer.call('GET /listings/pins')).items).toMatchObject([centre]);
  }
});

test('a dinner for followed people is hidden from others, and a block hides any dinner', async () => {
  const [cook, friend, fan] = await Promise.all([aCook(server), aDiner(server), aDiner(server)]);
  await Promise.all([follow(cook, friend), follow(fan, cook)]);
  const listing = await aListing(cook, { audience: 'followed' });
  const live = { ...byId(cook), query: { when: 'live' } };
  expect((await friend.call('GET /users/:id/listings', live)).items).toMatchObject([
    { id: listing.id },
  ]);
  expect((await fan.call('GET /users/:id/listings', live)).items).toEqual([]);
  expect(await fan.refusal('GET /listings/:id', byId(listing))).toMatchObject({ status: 404 });
  expect((await fan.call('GET /listings/cards', { query: { ids: listing.id } })).items).toEqual([]);

  const reservation = await aReservation(friend, listing);
  await cook.call('DELETE /follows/:userId', { params: { userId: friend.id } });
  expect(await friend.call('GET /listings/:id', byId(listing))).toHaveProperty('address');

  await cook.call('PUT /blocks/:userId', { params: { userId: friend.id } });
  expect(await friend.refusal('GET /listings/:id', byId(listing))).toMatchObject({ status: 404 });
  expect(await friend.refusal('GET /users/:id/listings', live)).toMatchObject({ status: 404 });
  expect((await friend.call('GET /reservations/:id', byId(reservation))).dinner.dishName).toBe(
    'Lentil dal',
  );
});

test('portions can change down to those reserved, until the window ends and the dinner closes', async () => {
  const [cook, diner] = await Promise.all([aCook(server), aDiner(server)]);
  const listing = await aListing(cook);
  await aReservation(diner, listing, 2);
  const change = (portionsTotal, who = cook) =>
    who.request('PATCH /listings/:id', { ...byId(listing), body: { portionsTotal } });
  expect((await change(3, diner)).status).toBe(404);
  expect((await change(1)).body.fields).toEqual({
    portionsTotal: 'Diners have reserved 2 portions, so keep at least that many.',
  });
  expect((await change(2)).body).toMatchObject({ portionsLeft: 0, status: 'sold_out' });
  expect((await change(7)).body).toMatchObject({ portionsLeft: 5, status: 'open' });

  await moveClock(server, today('19:00'));
  expect((await change(8)).body.code).toBe('listing_closed');
  const dinners = async (when) =>
    (await diner.call('GET /users/:id/listings', { ...byId(cook), query: { when } })).items;
  expect(await dinners('live')).toEqual([]);
  expect(await dinners('past')).toMatchObject([{ id: listing.id, status: 'closed' }]);
});

test('followers hear of a new dinner once, if it is within their own radius and meant for them', async () => {
  const cook = await aCook(server);
  const followers = await Promise.all(
    [3, 7, 7, 3].map((km) => aDiner(server, { at: kmNorthOfLeeds(km) })),
  );
  const [near, , wide, muted] = followers;
  await wide.call('PATCH /me', { body: { radiusKm: 10 } });
  await muted.call('PATCH /me', { body: { mutedNotices: ['new_dinner'] } });
  await Promise.all([...followers.map((follower) => follow(follower, cook)), follow(cook, near)]);
  const { id } = await aListing(cook);
  await aListing(cook, { audience: 'followed' });
  await server.runDue();
  await server.ctx.jobs.enqueue(server.ctx.db, { name: 'tell-followers' }, { listingId: id });
  await server.runDue();

  const heard = await Promise.all(
    followers.map(async (follower) =>
      (await follower.call('GET /notices')).items.filter(({ kind }) => kind === 'new_dinner'),
    ),
  );
  expect(heard.map((notices) => notices.length)).toEqual([2, 0, 1, 0]);
  expect(heard[2][0]).toMatchObject({ title: 'Carla is cooking tonight', link: `/dinners/${id}` });
});

test('live portions reach the cook and those nearby who may see the dinner, and nobody else', async () => {
  const cook = await aCook(server);
  const [friend, blocked, stranger, far] = await Promise.all(
    [1, 1, 1, 7].map((km) => aDiner(server, { at: kmNorthOfLeeds(km) })),
  );
  await follow(cook, friend);
  await blocked.call('PUT /blocks/:userId', { params: { userId: cook.id } });
  const [open, limited] = [await aListing(cook), await aListing(cook, { audience: 'followed' })];
  const marker = await aListing(await aCook(server, { at: kmNorthOfLeeds(4) }));
  const streams = await Promise.all([cook, friend, blocked, stranger, far].map(listenAs));

  for (const listing of [open, limited, marker]) await aReservation(friend, listing, 3);
  const heard = () =>
    streams.map(({ events }) =>
      events.filter(({ type }) => type === 'portions').map(({ listingId }) => listingId),
    );
  const all = [open.id, limited.id, marker.id];
  await expect.poll(heard).toEqual([all, all, [marker.id], [open.id, marker.id], [marker.id]]);
  expect(streams[3].events).toContainEqual({
    type: 'portions',
    listingId: open.id,
    portionsLeft: 1,
    status: 'open',
  });
  for (const stream of streams) stream.close();
});
