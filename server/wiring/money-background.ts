import type { Background } from '../common/background.ts';
import { payCooks } from '../services/earnings/pay-cooks.ts';
import { releaseEarnings } from '../services/earnings/release-earnings.ts';
import { syncPayoutJob } from '../services/earnings/sync-payout.ts';
import { expireHolds } from '../services/payments/expire-holds.ts';
import { reconcile, reconcileDisputes } from '../services/payments/reconcile.ts';
import { syncPaymentJob } from '../services/payments/sync-payment.ts';
import { syncRefundJob } from '../services/payments/sync-refund.ts';
import { markNoShows } from '../services/reservations/mark-no-shows.ts';
import { remindDiners } from '../services/reservations/remind-diners.ts';

/** Sweeps are in the order in which one jump of the demo's clock should meet them. */
export const moneyBackground: Background = {
  jobs: [syncPaymentJob, syncRefundJob, syncPayoutJob],
  sweeps: [
    expireHolds,
    remindDiners,
    markNoShows,
    reconcileDisputes,
    releaseEarnings,
    payCooks,
    reconcile,
  ],
};
