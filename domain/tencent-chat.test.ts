import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromEnvelope, fromTencentUserId, toEnvelope, toTencentUserId } from './tencent-chat.ts';

const clientId = '0b7e3c1a-5d2f-4e8a-9c6b-1f2e3d4c5b6a';
const photoUrl = `/api/photos/${clientId}`;

test("a user's id fits Tencent's 32 bytes and comes back whole", async () => {
  const roundTrip = fc.property(fc.uuid(), (id) => {
    expect(toTencentUserId(id)).toHaveLength(32);
    expect(fromTencentUserId(toTencentUserId(id))).toBe(id);
  });
  await fc.assert(roundTrip, { seed: 1 });
  expect(fromTencentUserId('administrator')).toBeUndefined();
});

test.for([{ text: 'Hi' }, { photoUrl }, { text: '[Photo]', photoUrl }])(
  '%o arrives as sent',
  (sent) => {
    const arrived = fromEnvelope(toEnvelope({ clientId, ...sent }));
    expect(arrived).toEqual({ clientId, text: null, photoUrl: null, ...sent });
  },
);

test.for([
  '',
  'null',
  '[]',
  JSON.stringify({ clientId: 7 }),
  JSON.stringify({ clientId, isPhotoOnly: true }),
  JSON.stringify({ clientId, photoUrl: 'https://example.com/spy.png' }),
  JSON.stringify({ clientId, photoUrl: '/api/photos/../me' }),
])('an envelope with %j is not shown', (cloudCustomData) => {
  expect(fromEnvelope({ text: 'Hi', cloudCustomData })).toBeUndefined();
});
