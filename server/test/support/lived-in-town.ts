import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { Client } from './client.ts';
import {
  aCook,
  aDiner,
  aListing,
  aPickup,
  aReservation,
  moveClock,
  TEST_START,
} from './scenarios.ts';

/** Two days in the life of a cook and a diner, which leave something in every kind of record. */
export async function liveInTown(server) {
  await moveClock(server, TEST_START);
  const cook = await aCook(server, { name: 'José Sample' });
  const diner = await aDiner(server, { name: 'Dana Sample 👩‍👩‍👧' });
  const pest = await aDiner(server, { name: 'Pat Sample' });
  const picture = sharp({ create: { width: 32, height: 24, channels: 3, background: '#b0411d' } });
  const photoUrl = (await cook.upload(await picture.jpeg().toBuffer())).body.url;
  const dish = {
    name: 'Nan’s "best" stew',
    description: 'Two\nlines \\ one',
    photoUrls: [photoUrl],
    allergens: ['celery'],
  };

  await diner.call('PUT /follows/:userId', { params: { userId: cook.id } });
  await cook.call('PUT /earnings/account', {
    body: { details: { accountName: 'José Sample', accountNumber: '12345678' } },
  });
  const first = await aListing(cook, { dish, pricePerPortionMinor: 825 });
  const { id } = await aPickup(cook, diner, first);
  await diner.call('POST /reservations/:id/note', {
    params: { id },
    body: { text: 'Lovely ❤️', hearts: 5 },
  });
  await pest.call('POST /reservations/:id/cancel', {
    params: { id: (await aReservation(pest, first)).id },
  });
  await cook.call('POST /reports', {
    body: { targetType: 'user', targetId: pest.id, reason: 'Rude' },
  });
  await cook.call('PUT /blocks/:userId', { params: { userId: pest.id } });
  await diner.call('POST /conversations/:userId/messages', {
    params: { userId: cook.id },
    body: { clientId: randomUUID(), text: 'Thank you!' },
  });

  const now = '2027-01-14T15:00:00Z';
  await moveClock(server, now);
  const window = { pickupStart: '2027-01-14T18:00:00Z', pickupEnd: '2027-01-14T19:00:00Z' };
  await aReservation(diner, await aListing(cook, { dishId: first.dishId, ...window }), 2);
  await moveClock(server, now);

  const person = ({ id, token }) => ({ id, token });
  return { now, photoUrl, cook: person(cook), diner: person(diner) };
}

/** All that those two can see, to compare before and after their data has been moved. */
export async function readTown({ url }, town) {
  const photo = await fetch(url + town.photoUrl);
  const seen = { photo: Buffer.from(await photo.arrayBuffer()).toString('base64') };
  for (const [role, other] of [
    ['cook', town.diner],
    ['diner', town.cook],
  ]) {
    const client = new Client(url, town[role].token);
    const params = { id: town.cook.id, userId: other.id };
    for (const name of [
      'GET /me',
      'GET /dishes',
      'GET /listings',
      'GET /reservations',
      'GET /earnings',
      'GET /earnings/dinners',
      'GET /earnings/payouts',
      'GET /follows',
      'GET /blocks',
      'GET /notices',
      'GET /users/:id',
      'GET /users/:id/notes',
      'GET /conversations/:userId/messages',
    ]) {
      seen[`${role} ${name}`] = await client.call(name, { params });
    }
  }
  return seen;
}
