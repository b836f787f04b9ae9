import { uses } from '../common/config.ts';
import type { Basics, Ports } from '../common/context.ts';
import { createAirwallexClient } from '../providers/airwallex/client.ts';
import { createAirwallexPayments } from '../providers/airwallex/payments.ts';
import { createAirwallexPayouts } from '../providers/airwallex/payouts.ts';
import { createSimulatedPayments } from '../providers/local/payments.ts';
import { createSimulatedPayouts } from '../providers/local/payouts.ts';

export function moneyPorts(basics: Basics): Pick<Ports, 'payments' | 'payouts'> {
  const { config } = basics;
  if (!uses(config, 'airwallex')) {
    return { payments: createSimulatedPayments(basics), payouts: createSimulatedPayouts() };
  }
  const client = createAirwallexClient(config);
  return {
    payments: createAirwallexPayments(client, config.AIRWALLEX_WEBHOOK_SECRET),
    payouts: createAirwallexPayouts(client, config.AIRWALLEX_CLIENT_ID),
  };
}
