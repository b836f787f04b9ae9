import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Reservation } from '#domain/api/reservations';
import { HOLD_DURATION, PICKUP_CODE } from '#domain/reservation-terms';
import { after } from '#domain/time';
import type { Context } from '../../common/context.ts';
import { notFound } from '../../common/errors.ts';
import { type Arg, precompile } from '../../db/precompile.ts';
import type { Trx } from '../../db/schema.ts';
import { adjustPortionsUnannounced } from '../listings/adjust-portions.ts';
import { priceOf } from './change-hold.ts';
import type { Locked } from './lock.ts';
import { selectReservations, toReservation } from './reservation-view.ts';

export interface Wish {
  listingId: string;
  portions: number;
}

const COLUMNS = [
  'id',
  'listingId',
  'dinerId',
  'cookId',
  'portions',
  'amountMinor',
  'feeMinor',
  'currency',
  'status',
  'pickupCode',
  'holdExpiresAt',
  'createdAt',
] as const;
type NewHold = Pick<Locked, (typeof COLUMNS)[number]>;

/** One statement writes and reads back a hold: round trips are most of its cost. */
const insertHold = precompile((arg: Arg<NewHold>, db) => {
  const withHold = db
    .with('history', (q) =>
      q.insertInto('reservationHistory').values({
        reservationId: arg('id'),
        event: 'hold',
        status: arg('status'),
        createdAt: arg('createdAt'),
      }),
    )
    // Named after the table, so that the usual read finds just the new row.
    .with('reservations', (q) =>
      q
        .insertInto('reservations')
        .columns(COLUMNS)
        .expression(sql`values (${sql.join(COLUMNS.map(arg))})`)
        .returningAll(),
    );
  return selectReservations(withHold);
});

/** Takes the portions for a locked diner who has no other hold. It tells nobody. */
export async function startHold(
  { clock }: Context,
  trx: Trx,
  dinerId: string,
  { listingId, portions }: Wish,
): Promise<Reservation> {
  const now = clock.now();
  const listing = await adjustPortionsUnannounced(trx, listingId, -portions, now);
  const fullTime = after(now, HOLD_DURATION);
  const [row] = await insertHold(trx, {
    id: randomUUID(),
    listingId,
    dinerId,
    cookId: listing.cookId,
    ...priceOf(portions, listing.pricePerPortionMinor),
    currency: listing.currency,
    status: 'pending_payment',
    pickupCode: String(randomInt(10 ** PICKUP_CODE.digits)).padStart(PICKUP_CODE.digits, '0'),
    holdExpiresAt: fullTime < listing.pickupEnd ? fullTime : listing.pickupEnd,
    createdAt: now,
  });
  if (!row) throw notFound();
  return toReservation(row, dinerId, now);
}
