import { sql } from 'kysely';
import { after, MINUTE } from '#domain/time';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import { AppError, notFound } from '../../common/errors.ts';
import type { Trx } from '../../db/schema.ts';
import { REFUNDABLE } from '../earnings/disputed.ts';
import { book } from '../earnings/ledger.ts';
import { lockReservation } from '../reservations/lock.ts';
import { SYNC_REFUND } from '../reservations/money-jobs.ts';

export async function retryRefund(ctx: Context, trx: Trx, refundId: string): Promise<void> {
  const { reservationId, intentId, status } = await trx
    .selectFrom('refunds')
    .select(['reservationId', 'intentId', 'status'])
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow(notFound);
  if (status === 'done') throw new AppError('conflict', 'That refund has been made.');
  const { dinerId, cookId } = await lockReservation(trx, reservationId);
  await restartRefund(ctx, trx, intentId);
  await book(ctx, trx, reservationId, 'retry_refund');
  await ctx.jobs.enqueue(trx, SYNC_REFUND, { refundId });
  await publish(trx, changed('reservations', dinerId, cookId));
}

/**
 * Begins a new attempt, for what the diner has not got back through a dispute. A refund that the
 * provider may be acting on is left as it is. Gives the id of the refund, if it did begin.
 */
export async function restartRefund(
  ctx: Context,
  trx: Trx,
  intentId: string,
): Promise<string | undefined> {
  const restarted = await trx
    .updateTable('refunds')
    .set({
      status: 'pending',
      amountMinor: trx
        .selectFrom('payments')
        .select(REFUNDABLE.as('amountMinor'))
        .where('intentId', '=', intentId),
      attempt: sql`attempt + 1`,
      sentAt: null,
      providerId: null,
      checkAt: after(ctx.clock.now(), MINUTE),
    })
    .where('intentId', '=', intentId)
    .where((eb) => eb('status', '=', 'failed').or('sentAt', 'is', null))
    .returning('id')
    .executeTakeFirst();
  return restarted?.id;
}
