import { type RawBuilder, sql } from 'kysely';
import { isLive, type ListingStatus } from '#domain/listings';
import { publish } from '../../common/broadcast.ts';
import { AppError, notFound } from '../../common/errors.ts';
import type { Trx } from '../../db/schema.ts';
import { EVENT_COLUMNS, type EventSource, portionsChanged } from './listing-events.ts';
import { hasLiveStatus, isLiveAt } from './visibility.ts';

export interface AdjustedListing extends EventSource {
  pricePerPortionMinor: number;
  currency: string;
  pickupStart: Date;
  pickupEnd: Date;
}

/** The columns for `change` more portions left. A closed or cancelled listing stays so. */
export function portionsLeftChangedBy(change: number): {
  portionsLeft: RawBuilder<number>;
  status: RawBuilder<ListingStatus>;
} {
  const portionsLeft = sql<number>`portions_left + ${change}`;
  const status = sql<ListingStatus>`case
    when not ${hasLiveStatus} then status
    when ${portionsLeft} = 0 then 'sold_out'
    else 'open' end`;
  return { portionsLeft, status };
}

/**
 * Takes portions (a negative change) or restores them, and locks the listing. Restoring always
 * works; taking needs a live dinner with enough left.
 */
export async function adjustPortions(
  trx: Trx,
  listingId: string,
  change: number,
  now: Date,
): Promise<AdjustedListing> {
  const listing = await trx
    .updateTable('listings')
    .set(portionsLeftChangedBy(change))
    .where('id', '=', listingId)
    .$if(change < 0, (taking) => taking.where(isLiveAt(now)).where('portionsLeft', '>=', -change))
    .returning([...EVENT_COLUMNS, 'pricePerPortionMinor', 'currency', 'pickupStart', 'pickupEnd'])
    .executeTakeFirst();
  if (!listing) throw await refusalToTake(trx, listingId, now);
  await publish(trx, portionsChanged(listing));
  return listing;
}

async function refusalToTake(trx: Trx, listingId: string, now: Date): Promise<AppError> {
  const { status, pickupEnd, portionsLeft } = await trx
    .selectFrom('listings')
    .select(['status', 'pickupEnd', 'portionsLeft'])
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow(notFound);
  if (!isLive(status) || pickupEnd <= now) return new AppError('listing_closed');
  return new AppError(portionsLeft === 0 ? 'sold_out' : 'not_enough_portions');
}
