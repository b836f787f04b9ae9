import * as z from 'zod';
import { toMajor } from '#domain/money';
import { DAY } from '#domain/time';
import type { Payments } from '../../interfaces/payments.ts';
import { type AirwallexClient, isRefusal, timeAgo } from './client.ts';
import { refund } from './resources.ts';

type Refund = z.output<typeof refund>;
type Refunds = Pick<Payments, 'refund' | 'getRefund' | 'recentRefunds'>;

/** Beyond the three days for which Airwallex sends a webhook again. */
const LOOKBACK = 4 * DAY;
const REFUSALS = ['duplicate_request', 'invalid_status_for_operation', 'amount_above_limit'];

const refundPage = z.object({ items: z.array(refund).nullish(), has_more: z.boolean().nullish() });

export function createAirwallexRefunds(client: AirwallexClient): Refunds {
  async function list(filter: Record<string, string>): Promise<Refund[]> {
    const refunds: Refund[] = [];
    for (let number = 0; ; number++) {
      const query = new URLSearchParams({ ...filter, page_num: `${number}`, page_size: '100' });
      const page = await client.call(`/pa/refunds?${query.toString()}`, refundPage);
      refunds.push(...(page.items ?? []));
      if (!page.has_more || !page.items?.length) return refunds;
    }
  }

  return {
    async refund({ requestId, intentId, amountMinor, currency }) {
      // We look before we send: the operator may have refunded some or all of it in the console.
      const findOurs = (made: Refund[]): Refund | undefined =>
        made.find((earlier) => earlier.requestId === requestId);
      const made = await list({ payment_intent_id: intentId });
      const standing = made.filter(({ status }) => status !== 'failed');
      const owedMinor = standing.reduce((owed, other) => owed - other.amountMinor, amountMinor);
      const earlier = findOurs(made) ?? (owedMinor <= 0 ? standing[0] : undefined);
      if (earlier) return earlier;
      try {
        return await client.call('/pa/refunds/create', refund, {
          request_id: requestId,
          payment_intent_id: intentId,
          amount: toMajor(owedMinor, currency),
        });
      } catch (error) {
        if (!isRefusal(error, ...REFUSALS)) throw error;
        const ours = findOurs(await list({ payment_intent_id: intentId }));
        const isRepeat = isRefusal(error, 'duplicate_request');
        return ours ?? { id: null, status: isRepeat ? 'pending' : 'failed' };
      }
    },
    getRefund: (id) => client.call(`/pa/refunds/${id}`, refund),
    recentRefunds: () => list({ from_created_at: timeAgo(LOOKBACK) }),
  };
}
