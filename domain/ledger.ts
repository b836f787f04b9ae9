import { feeFor } from './money.ts';

/** Where money can be. `cards` is where it came from, so all accounts together sum to zero. */
export const LEDGER_ACCOUNTS = [
  'cards',
  'escrow',
  'refunds',
  'disputes',
  'fees',
  'pending',
  'available',
  'payouts',
] as const;
export type LedgerAccount = (typeof LEDGER_ACCOUNTS)[number];

export interface Charge {
  capturedMinor: number;
  /** Owed back to the diner, whether or not the provider has sent it yet. */
  refundedMinor: number;
  lostInDisputesMinor: number;
}

/** Whose it is to keep: nobody's yet, the cook's but not yet payable, or the cook's. */
export type Claim = 'undecided' | 'earned' | 'released';

/** Where one card charge belongs. A dispute that is lost after a refund comes out of the fees. */
export function allocate(charge: Charge, claim: Claim): Record<LedgerAccount, number> {
  const kept = charge.capturedMinor - charge.refundedMinor - charge.lostInDisputesMinor;
  const shared = Math.max(0, kept);
  const escrow = claim === 'undecided' ? shared : 0;
  const earnings = claim === 'undecided' ? 0 : shared - feeFor(shared);
  return {
    cards: -charge.capturedMinor,
    escrow,
    refunds: charge.refundedMinor,
    disputes: charge.lostInDisputesMinor,
    fees: kept - escrow - earnings,
    pending: claim === 'earned' ? earnings : 0,
    available: claim === 'released' ? earnings : 0,
    payouts: 0,
  };
}
