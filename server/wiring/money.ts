import type { Basics, Ports } from '../common/context.ts';
import { createSimulatedPayments } from '../providers/local/payments.ts';
import { createSimulatedPayouts } from '../providers/local/payouts.ts';

export function moneyPorts(basics: Basics): Pick<Ports, 'payments' | 'payouts'> {
  return { payments: createSimulatedPayments(basics), payouts: createSimulatedPayouts() };
}
