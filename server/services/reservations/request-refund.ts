import { after, MINUTE } from '#domain/time';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { REFUNDABLE } from '../earnings/disputed.ts';
import { SYNC_REFUND } from './money-jobs.ts';

/** Records that a charge is owed back. A charge has one refund, however often this is called. */
export async function requestRefund(ctx: Context, trx: Trx, intentId: string): Promise<void> {
  const now = ctx.clock.now();
  const requested = await trx
    .insertInto('refunds')
    .columns([
      'intentId',
      'reservationId',
      'currency',
      'amountMinor',
      'status',
      'createdAt',
      'checkAt',
    ])
    .expression(
      trx
        .selectFrom('payments')
        .select(({ val }) => [
          'intentId',
          'reservationId',
          'currency',
          REFUNDABLE.as('amountMinor'),
          val('pending').as('status'),
          val(now).as('createdAt'),
          val(after(now, MINUTE)).as('checkAt'),
        ])
        .where((eb) => eb.and({ intentId, status: 'paid' })),
    )
    .onConflict((conflict) => conflict.column('intentId').doNothing())
    .returning('id as refundId')
    .execute();
  await ctx.jobs.enqueue(trx, SYNC_REFUND, ...requested);
}
