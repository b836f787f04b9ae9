import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Reservation } from '#domain/api/reservations';
import { HOLD_DURATION, PICKUP_CODE } from '#domain/reservation-terms';
import { after } from '#domain/time';
import { changed } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { adjustPortions } from '../listings/adjust-portions.ts';
import { lockCaller } from '../people/lock-users.ts';
import { advance } from './advance.ts';
import { priceOf, resizeHold } from './change-hold.ts';
import { checkMayReserve } from './check-may-reserve.ts';
import { lockListings, lockReservation } from './lock.ts';
import { getReservation } from './read-reservations.ts';

interface Wish {
  listingId: string;
  portions: number;
}

/** Holds portions until they are paid for. A diner has one hold, so a repeat gives the same one. */
export async function reserve(ctx: Context, dinerId: string, wish: Wish): Promise<Reservation> {
  const id = await ctx.db.transaction().execute(async (trx) => {
    // One diner's requests take turns, with each other and with a block or a suspension.
    await lockCaller(trx, dinerId);
    const { hold } = await checkMayReserve(trx, dinerId, wish.listingId, ctx.clock.now());
    const keptId = hold && (await keepOrEnd(ctx, trx, hold, wish));
    return keptId ?? insertHold(ctx, trx, dinerId, wish);
  });
  return getReservation(ctx, dinerId, id);
}

/** Gives the id of the diner's earlier hold if it serves for this wish too. */
async function keepOrEnd(
  ctx: Context,
  trx: Trx,
  earlier: { id: string; listingId: string },
  wish: Wish,
): Promise<string | undefined> {
  await lockListings(trx, sql`id in (${earlier.listingId}, ${wish.listingId})`);
  const hold = await lockReservation(trx, earlier.id);
  if (hold.status !== 'pending_payment') return undefined;
  const hasLapsed = hold.holdExpiresAt <= ctx.clock.now();
  if (hold.listingId === wish.listingId && !hasLapsed) {
    await resizeHold(ctx, trx, hold, wish.portions);
    return hold.id;
  }
  await advance(ctx, trx, hold, hasLapsed ? 'expire' : 'replace');
  return undefined;
}

async function insertHold(
  ctx: Context,
  trx: Trx,
  dinerId: string,
  { listingId, portions }: Wish,
): Promise<string> {
  const createdAt = ctx.clock.now();
  const listing = await adjustPortions(
    trx,
    listingId,
    -portions,
    createdAt,
    changed('reservations', dinerId),
  );
  const id = randomUUID();
  const status = 'pending_payment';
  const fullTime = after(createdAt, HOLD_DURATION);
  await trx
    .with('history', (db) =>
      db
        .insertInto('reservationHistory')
        .values({ reservationId: id, event: 'hold', status, createdAt }),
    )
    .insertInto('reservations')
    .values({
      id,
      listingId,
      dinerId,
      cookId: listing.cookId,
      ...priceOf(portions, listing.pricePerPortionMinor),
      currency: listing.currency,
      status,
      pickupCode: String(randomInt(10 ** PICKUP_CODE.digits)).padStart(PICKUP_CODE.digits, '0'),
      holdExpiresAt: fullTime < listing.pickupEnd ? fullTime : listing.pickupEnd,
      createdAt,
    })
    .execute();
  return id;
}
