import { sql } from 'kysely';
import { SECOND } from '#domain/time';
import type { Sweep } from '../../common/context.ts';
import { sweepRows } from '../../common/sweep-rows.ts';
import { tryOnce } from '../earnings/provider-calls.ts';
import { advance } from '../reservations/advance.ts';
import { lockReservation } from '../reservations/lock.ts';
import { syncPayment } from './sync-payment.ts';

const CONCURRENCY = 20;

export const expireHolds: Sweep = {
  name: 'expire-holds',
  everyMs: 5 * SECOND,
  async run(ctx) {
    const lapsed = await ctx.db
      .selectFrom('reservations')
      .select(['id', 'paymentIntentId'])
      .where('status', '=', sql.lit('pending_payment'))
      .where('holdExpiresAt', '<=', ctx.clock.now())
      .orderBy('paymentIntentId', (order) => order.nullsFirst())
      .execute();
    await sweepRows(
      ctx,
      lapsed,
      async ({ id, paymentIntentId }) => {
        // It may be paid, with the webhook lost. If the provider can't say, the hold ends all the
        // same, and a payment that turns up later is refunded.
        if (paymentIntentId) await tryOnce(ctx, syncPayment(ctx, paymentIntentId));
        await ctx.db.transaction().execute(async (trx) => {
          const hold = await lockReservation(trx, id);
          if (hold.status === 'pending_payment') await advance(ctx, trx, hold, 'expire');
        });
      },
      CONCURRENCY,
    );
  },
};
