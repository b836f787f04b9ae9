import { sql } from 'kysely';
import { allocate, type Claim, LEDGER_ACCOUNTS, type LedgerAccount } from '#domain/ledger';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { hasOpenDispute, lostInDisputes } from './disputed.ts';

export interface Posting {
  cookId: string;
  reservationId?: string;
  payoutId?: string;
  cause: string;
  currency: string;
  /** They sum to zero. */
  amounts: Partial<Record<LedgerAccount, number>>;
}

/** The only way in which anything is written to the ledger. */
export async function post(ctx: Context, trx: Trx, { amounts, ...about }: Posting): Promise<void> {
  const createdAt = ctx.clock.now();
  const entries = LEDGER_ACCOUNTS.flatMap((account) => {
    const amountMinor = amounts[account];
    return amountMinor ? [{ ...about, account, amountMinor, createdAt }] : [];
  });
  if (entries.length === 0) return;
  await trx.insertInto('ledger').values(entries).execute();
  if (amounts.pending || amounts.available) await publish(trx, changed('earnings', about.cookId));
}

/**
 * Works out where a locked reservation's money now belongs, and posts the difference from where
 * the ledger has it. So calling it twice, or after events in any order, comes to the same.
 */
export async function book(
  ctx: Context,
  trx: Trx,
  reservationId: string,
  cause: string,
): Promise<void> {
  const charges = await trx
    .selectFrom('payments')
    .innerJoin('reservations', 'reservations.id', 'payments.reservationId')
    .leftJoin('refunds', 'refunds.intentId', 'payments.intentId')
    .select(({ fn, lit }) => [
      'reservations.cookId',
      'payments.currency',
      'payments.capturedMinor',
      fn.coalesce('refunds.amountMinor', lit(0)).as('refundedMinor'),
      lostInDisputes('payments.intentId').as('lostInDisputesMinor'),
      sql<Claim>`case
        when release_at is null or payment_intent_id <> payments.intent_id then 'undecided'
        when released_at is null or ${hasOpenDispute('payments.intentId')} then 'earned'
        else 'released' end`.as('claim'),
      sql<Posting['amounts'] | null>`(
        select json_object_agg(account, total) from (
          select account, sum(amount_minor) as total from ledger
          where reservation_id = reservations.id and currency = payments.currency
          group by account) totals)`.as('booked'),
    ])
    .where('payments.reservationId', '=', reservationId)
    .where('payments.status', '=', 'paid')
    .execute();

  for (const [currency, group] of Map.groupBy(charges, (charge) => charge.currency)) {
    const [{ cookId, booked }] = group as [(typeof group)[number]];
    const targets = group.map((charge) => allocate(charge, charge.claim));
    const missing = (account: LedgerAccount): number =>
      targets.reduce((sum, target) => sum + target[account], 0) - (booked?.[account] ?? 0);
    const amounts = Object.fromEntries(LEDGER_ACCOUNTS.map((name) => [name, missing(name)]));
    await post(ctx, trx, { cookId, reservationId, cause, currency, amounts });
  }
}
