import type { Context } from '../../common/context.ts';
import type { ProviderEvent, Webhook } from '../../interfaces/payments.ts';
import { orUnavailable } from '../earnings/provider-calls.ts';
import { syncPayout } from '../earnings/sync-payout.ts';
import { applyDispute } from './apply-dispute.ts';
import { applyOutsideRefund } from './apply-outside-refund.ts';
import { syncPayment } from './sync-payment.ts';
import { syncRefund } from './sync-refund.ts';

/** A webhook only prompts us to ask the provider. If that fails, the provider sends it again. */
export async function receiveWebhook(ctx: Context, webhook: Webhook): Promise<{ received: true }> {
  const event = ctx.payments.readWebhook(webhook);
  if (event) await orUnavailable(ctx, follow(ctx, event));
  return { received: true };
}

async function follow(ctx: Context, { about, id }: ProviderEvent): Promise<void> {
  if (about === 'intent') return syncPayment(ctx, id);
  if (about === 'dispute') return applyDispute(ctx, await ctx.payments.getDispute(id));
  const row = await ctx.db
    .selectFrom(about === 'refund' ? 'refunds' : 'payouts')
    .select('id')
    .where('providerId', '=', id)
    .executeTakeFirst();
  if (row) await (about === 'refund' ? syncRefund : syncPayout)(ctx, row.id);
  // A transfer that we have yet to record belongs to a job that is at work, and will ask itself.
  else if (about === 'refund') await applyOutsideRefund(ctx, await ctx.payments.getRefund(id));
}
