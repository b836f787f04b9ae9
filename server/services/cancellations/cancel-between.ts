import { sql } from 'kysely';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { IS_LIVE, lockReservations } from '../reservations/lock.ts';
import { cancelAsCook, cancelAsDiner } from './cancel-as.ts';

/** Cancels what two people have reserved from each other, in the blocker's name. Both are locked. */
export async function cancelBetween(
  ctx: Context,
  trx: Trx,
  blockerId: string,
  blockedId: string,
  { acceptNoRefund }: { acceptNoRefund: boolean },
): Promise<void> {
  const pair = sql`(${blockerId}, ${blockedId})`;
  const reservations = await lockReservations(
    trx,
    sql`${IS_LIVE} and diner_id in ${pair} and reservations.cook_id in ${pair}`,
  );
  for (const reservation of reservations) {
    if (reservation.cookId === blockerId) await cancelAsCook(ctx, trx, reservation);
    else await cancelAsDiner(ctx, trx, reservation, acceptNoRefund);
  }
}
