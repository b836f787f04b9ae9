import type { Place } from '#domain/api/places';
import type { Point } from '#domain/geo';

export interface Geocoder {
  reverse(point: Point): Promise<Place>;
}
