import { type Point, toCartesianKm } from '#domain/geo';

/** A point as a `cube` literal; `<->` between two of them is their chord in km. */
export function toCube(point: Point): string {
  return `(${toCartesianKm(point).join(',')})`;
}
