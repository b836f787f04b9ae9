import { after, DAY, MINUTE } from '#domain/time';
import type { Context, Sweep } from '../../common/context.ts';
import { sweepRows } from '../../common/sweep-rows.ts';
import type { Trx } from '../../db/schema.ts';
import { balancesOf } from './balances.ts';
import { post } from './ledger.ts';
import { syncPayoutJob } from './sync-payout.ts';

/** Once a day for each cook, sends whatever is available to their payout account. */
export const payCooks: Sweep = {
  name: 'pay-cooks',
  everyMs: MINUTE,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('payoutAccounts')
      .select('userId')
      .where(({ not, ref }) => not(ref('isPaused')))
      .where('nextPayoutAt', '<=', ctx.clock.now())
      .execute();
    await sweepRows(ctx, due, ({ userId }) =>
      ctx.db.transaction().execute((trx) => payCook(ctx, trx, userId)),
    );
  },
};

async function payCook(ctx: Context, trx: Trx, cookId: string): Promise<void> {
  const now = ctx.clock.now();
  // Of several servers, only the one that moves the date goes on.
  const account = await trx
    .updateTable('payoutAccounts')
    .set({ nextPayoutAt: after(now, DAY) })
    .where((eb) => eb.and({ userId: cookId, isPaused: false }))
    .where('nextPayoutAt', '<=', now)
    .returning(['beneficiaryId', 'currency'])
    .executeTakeFirst();
  if (!account) return;

  for (const { currency, availableMinor } of await balancesOf(trx, cookId)) {
    if (availableMinor <= 0 || (account.currency ?? currency) !== currency) continue;
    const { id: payoutId } = await trx
      .insertInto('payouts')
      .values({
        cookId,
        beneficiaryId: account.beneficiaryId,
        amountMinor: availableMinor,
        currency,
        status: 'pending',
        createdAt: now,
        checkAt: after(now, MINUTE),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const amounts = { available: -availableMinor, payouts: availableMinor };
    await post(ctx, trx, { cookId, payoutId, cause: 'payout', currency, amounts });
    await ctx.jobs.enqueue(trx, syncPayoutJob, { payoutId });
  }
}
