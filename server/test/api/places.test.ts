import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { haversineKm, snapToGrid } from '#domain/geo';
import { createGoogleGeocoder } from '../../providers/google/geocoder.ts';
import { geocodingStatus, startFakeGeocoding } from '../fakes/geocoding.ts';
import { ADDRESS_LINE, LEEDS, signIn } from '../support/scenarios.ts';
import { useServer } from '../support/test-server.ts';

const MID_ATLANTIC = { lat: 30, lng: -40 };

let ana;
const search = async (address: string) =>
  (await ana.request('POST /places/search', { body: { address } })).body;

/** What both geocoders must do. */
function behavesAsGeocoder(server, expected: { precision: string; label: string }) {
  beforeEach(async () => {
    ana = await signIn(server);
  });

  test('an address is found, and says whether it is the door', async () => {
    const { items } = await search(ADDRESS_LINE);
    expect(items).toMatchObject([{ areaLabel: 'Leeds', precision: expected.precision }]);
    expect(haversineKm(items[0], LEEDS)).toBeLessThan(4);
  });

  test('an ambiguous name gives a choice, the likeliest first', async () => {
    const [first, second] = (await search('leeds')).items;
    expect(first).toMatchObject({ precision: 'area', lat: expect.closeTo(53.8, 1) });
    expect(second).toMatchObject({ precision: 'area', lat: expect.closeTo(33.5, 0) });
    expect(first.description).not.toBe(second.description);
  });

  test('an unknown address is to be typed again', async () => {
    expect(await search('qqq zzz & key=#')).toMatchObject({
      code: 'address_not_found',
      fields: { address: expect.stringContaining('again') },
    });
  });

  test('a point is named and not moved, and one with no name can still be saved', async () => {
    const body = { lat: 53.8191, lng: -1.5789 };
    expect(await ana.call('POST /places/reverse', { body })).toMatchObject({
      ...body,
      areaLabel: expected.label,
    });
    expect(await ana.call('PUT /me/area', { body: MID_ATLANTIC })).toMatchObject({
      areaLabel: 'Nearby',
    });
  });

  test('the probe passes', () => expect(server.ctx.geocoder.probe()).resolves.toBeUndefined());
}

describe('the list of towns', () => {
  const server = useServer();
  behavesAsGeocoder(server, { precision: 'area', label: 'Leeds' });

  test('a home on a shore, a pier or an exclave has a country; the open sea has none', async () => {
    const homes = [
      [50.8147, -0.1371, 'GBP'],
      [45.4133, 12.3756, 'EUR'],
      [34.0075, -118.4999, 'USD'],
      [-33.8915, 151.2799, 'AUD'],
      [22.2047, 114.0298, 'HKD'],
      [35.8893, -5.3198, 'EUR'],
    ];
    for (const [lat, lng, currency] of homes) {
      const body = { line: 'By the sea', lat, lng };
      expect(await ana.call('PUT /me/address', { body })).toMatchObject({ currency });
    }
    const body = { line: 'All at sea', ...MID_ATLANTIC };
    expect(await ana.refusal('PUT /me/address', { body })).toMatchObject({ status: 400 });
  });
});

describe('Google Geocoding', () => {
  let google;
  const server = useServer(async () => {
    google = await startFakeGeocoding();
    return { ...google.settings, LOG_LEVEL: 'silent' };
  });
  afterAll(() => google.stop());
  behavesAsGeocoder(server, { precision: 'door', label: 'Headingley' });

  test('a guess is never taken as the door', async () => {
    expect((await search('999 Elm St, Leeds')).items).toMatchObject([{ precision: 'area' }]);
  });

  test('a public label comes from the snapped point', async () => {
    await ana.call('PUT /me/address', { body: { line: ADDRESS_LINE, ...LEEDS } });
    const asked = google.requests.at(-1).url.searchParams.get('latlng');
    expect(asked.split(',').map(Number)).toEqual(Object.values(snapToGrid(LEEDS)));
  });

  test('in any outage a search can be retried, and an area is still saved', async () => {
    const statuses =
      'OVER_QUERY_LIMIT UNKNOWN_ERROR OVER_DAILY_LIMIT REQUEST_DENIED INVALID_REQUEST';
    const refusals = statuses.split(' ').map((status) => geocodingStatus(status));
    for (const failure of [...refusals, { status: 502 }, 'drop']) {
      google.failNext(failure);
      expect(await search(ADDRESS_LINE)).toMatchObject({ code: 'unavailable' });
      google.failNext(failure);
      expect(await ana.call('PUT /me/area', { body: LEEDS })).toMatchObject({ areaLabel: 'Leeds' });
    }
  });

  test('the probe names a bad key', async () => {
    const geocoder = createGoogleGeocoder({ ...google.settings, GOOGLE_GEOCODING_KEY: 'wrong' });
    await expect(geocoder.probe()).rejects.toThrow('GOOGLE_GEOCODING_KEY');
  });
});
