import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { toMajor } from '#domain/money';
import { DAY } from '#domain/time';
import { readSignedWebhook } from '../../common/signed-webhook.ts';
import type { Dispute, Intent, Payments } from '../../interfaces/payments.ts';
import { type AirwallexClient, isRefusal, listOf, timeAgo } from './client.ts';
import { createAirwallexRefunds } from './refunds.ts';
import { dispute, intent } from './resources.ts';
import { webhookEvent } from './webhook.ts';

/** Well beyond the three days for which Airwallex sends a webhook again. */
const DISPUTES_LOOKBACK = 14 * DAY;

const disputePage = z.object({
  items: z.array(dispute).nullish(),
  page_after: z.string().nullish(),
});

/** Airwallex counts in major units. A repeated request id gets the first reply, or an error. */
export function createAirwallexPayments(client: AirwallexClient, webhookSecret: string): Payments {
  const getIntent = (id: string): Promise<Intent> =>
    client.call(`/pa/payment_intents/${id}`, intent);

  return {
    async createIntent({ requestId, amountMinor, currency }) {
      try {
        return await client.call('/pa/payment_intents/create', intent, {
          request_id: requestId,
          merchant_order_id: requestId,
          amount: toMajor(amountMinor, currency),
          currency,
        });
      } catch (error) {
        if (!isRefusal(error, 'duplicate_request')) throw error;
        const path = `/pa/payment_intents?merchant_order_id=${requestId}`;
        const [earlier] = await client.call(path, listOf(z.object({ id: z.string() })));
        if (!earlier) throw error;
        // A list leaves out the client secret.
        return getIntent(earlier.id);
      }
    },
    getIntent,

    async cancelIntent(id) {
      try {
        // Cancelling twice does no harm, whereas a request id that was once refused stays used.
        const body = { request_id: randomUUID() };
        return await client.call(`/pa/payment_intents/${id}/cancel`, intent, body);
      } catch (error) {
        if (isRefusal(error, 'invalid_status_for_operation')) return getIntent(id);
        throw error;
      }
    },

    ...createAirwallexRefunds(client),

    getDispute: (id) => client.call(`/pa/payment_disputes/${id}`, dispute),
    async recentDisputes() {
      const query = new URLSearchParams({
        from_updated_at: timeAgo(DISPUTES_LOOKBACK),
        size: '100',
      });
      const disputes: Dispute[] = [];
      for (;;) {
        const page = await client.call(`/pa/payment_disputes?${query.toString()}`, disputePage);
        disputes.push(...(page.items ?? []));
        if (!page.page_after || !page.items?.length) return disputes;
        query.set('page', page.page_after);
      }
    },

    readWebhook: (webhook) => readSignedWebhook(webhookSecret, webhook, webhookEvent),
    probe: () => client.probe('/pa/payment_intents?page_size=1', 'Payment Acceptance'),
  };
}
