import type { Basics, Ports } from '../common/context.ts';

export function moneyPorts(_basics: Basics): Pick<Ports, 'payments' | 'payouts'> {
  return { payments: {}, payouts: {} };
}
