import { type RawBuilder, sql } from 'kysely';

/** Both take the name of a column that holds an intent's id. */
export function hasOpenDispute(intentColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from disputes d where d.intent_id = ${sql.ref(intentColumn)} and d.status = 'open')`;
}

export function lostInDisputes(intentColumn: string): RawBuilder<number> {
  return sql`(
    select coalesce(sum(d.amount_minor), 0) from disputes d
    where d.intent_id = ${sql.ref(intentColumn)} and d.status = 'lost')`;
}

/** What is left to refund of the row of `payments`, after what the diner's bank has given back. */
export const REFUNDABLE = sql<number>`greatest(0,
  payments.captured_minor - ${lostInDisputes('payments.intentId')})`;
