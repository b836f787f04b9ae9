import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chordKm, haversineKm, offsetKm, snapToGrid, toCartesianKm } from './geo.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const spread = (limit) =>
  fc.oneof(
    between(-limit, limit),
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6),
  );
const anywhere = fc.record({ lat: spread(90), lng: spread(180) });
const inhabited = fc.record({ lat: spread(80), lng: spread(180) });
const check = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 1000 });

test('haversine gives known distances, across the date line too', () => {
  expect(haversineKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
    343.6,
    0,
  );
  expect(haversineKm({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 })).toBeCloseTo(2.224, 3);
});

test('snapping moves a point by at most half a cell, to a point that stays put', () => {
  return check(anywhere, (point) => {
    const snapped = snapToGrid(point);
    expect(haversineKm(point, snapped)).toBeLessThan(0.3);
    expect(snapToGrid(snapped)).toEqual(snapped);
  });
});

test('all homes within 140 m of a cell’s centre share it, at any latitude', () => {
  return check(inhabited, between(-0.14, 0.14), between(-0.14, 0.14), (point, north, east) => {
    const centre = snapToGrid(point);
    expect(snapToGrid(offsetKm(centre, north, east))).toEqual(centre);
  });
});

test('the straight line between two points is the chord of their haversine distance', () => {
  return check(inhabited, between(-30, 30), between(-30, 30), (from, north, east) => {
    const to = offsetKm(from, north, east);
    const [a, b] = [toCartesianKm(from), toCartesianKm(to)];
    expect(Math.hypot(...a.map((value, axis) => value - b[axis]))).toBeCloseTo(
      chordKm(haversineKm(from, to)),
      6,
    );
    expect(Math.abs(to.lng)).toBeLessThanOrEqual(180);
    expect(Math.abs(haversineKm(from, to) - Math.hypot(north, east))).toBeLessThan(0.5);
  });
});
