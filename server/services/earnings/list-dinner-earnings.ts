import { sql } from 'kysely';
import type { DinnerEarnings } from '#domain/api/earnings';
import type { Page, PageQuery } from '#domain/api/fields';
import type { Context } from '../../common/context.ts';
import { pageByTime } from '../../common/paging.ts';
import { ledgerTotal } from './balances.ts';
import { hasOpenDispute } from './disputed.ts';

/** The cook's dinners that earned something, newest first. */
export function listDinnerEarnings(
  { db }: Context,
  cookId: string,
  page: PageQuery,
): Promise<Page<DinnerEarnings>> {
  const query = db
    .selectFrom('listings')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('reservations')
          .innerJoinLateral(
            (inner) =>
              inner
                .selectFrom('ledger')
                .select([
                  ledgerTotal('fees').as('fee'),
                  ledgerTotal('pending', 'available').as('earned'),
                ])
                .whereRef('ledger.reservationId', '=', 'reservations.id')
                .as('money'),
            (join) => join.on('money.earned', '>', 0),
          )
          .select([
            sql<number>`sum(portions)`.as('portions'),
            sql<number>`sum(money.fee)::bigint`.as('feeMinor'),
            sql<number>`sum(money.earned)::bigint`.as('earnedMinor'),
            sql<Date | null>`max(release_at) filter (where released_at is null)`.as('releaseAt'),
            sql<boolean | null>`bool_or(
              problem = 'open' or ${hasOpenDispute('paymentIntentId')})`.as('isHeld'),
          ])
          .whereRef('reservations.listingId', '=', 'listings.id')
          .as('totals'),
      (join) => join.on('totals.earnedMinor', '>', 0),
    )
    .select(['listings.id', 'pickupStart', 'timeZone', 'currency'])
    .select(sql<string>`dish_snapshot->>'name'`.as('dishName'))
    .selectAll('totals')
    .where('listings.cookId', '=', cookId);

  return pageByTime(query, page, { time: 'listings.createdAt', id: 'listings.id' }, (row) => ({
    listingId: row.id,
    dishName: row.dishName,
    pickupStart: row.pickupStart.toISOString(),
    timeZone: row.timeZone,
    portions: row.portions,
    currency: row.currency,
    feeMinor: row.feeMinor,
    earnedMinor: row.earnedMinor,
    status: row.isHeld ? 'held' : row.releaseAt ? 'pending' : 'released',
    releaseAt: row.isHeld ? null : (row.releaseAt?.toISOString() ?? null),
  }));
}
