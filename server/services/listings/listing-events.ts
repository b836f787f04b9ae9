import type { Audience, ListingStatus } from '#domain/listings';
import type { LiveEvent } from '#domain/live-events';
import type { Broadcast } from '../../common/broadcast.ts';

/** What an event about a listing is made from; give it to `returning`. */
export const EVENT_COLUMNS = [
  'id',
  'cookId',
  'audience',
  'lat',
  'lng',
  'portionsLeft',
  'status',
] as const;

export interface EventSource {
  id: string;
  cookId: string;
  audience: Audience;
  lat: number;
  lng: number;
  portionsLeft: number;
  status: ListingStatus;
}

function toNeighbours({ cookId, audience, lat, lng }: EventSource, event: LiveEvent): Broadcast {
  return { kind: 'neighbours', cookId, audience, near: { lat, lng }, event };
}

/** Updates the portions and status on the cards of open apps. */
export function portionsChanged(listing: EventSource): Broadcast {
  const { id: listingId, portionsLeft, status } = listing;
  return toNeighbours(listing, { type: 'portions', listingId, portionsLeft, status });
}

/** Tells the cook's and the neighbours' open apps to fetch their dinners again. */
export function listingChanged(listing: EventSource): Broadcast {
  return toNeighbours(listing, { type: 'changed', topic: 'listings' });
}
