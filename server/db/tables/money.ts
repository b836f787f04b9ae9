import type { Generated } from 'kysely';
import type { LedgerAccount } from '#domain/ledger';
import type { DisputeStatus, TransferStatus } from '#domain/provider-statuses';

/** Something that the provider can change without our hearing of it. */
interface Reconciled {
  createdAt: Date;
  /** When to ask the provider next; null once nothing more can happen. */
  checkAt: Date | null;
}

/** Every intent that a diner was given, and so might pay. */
export interface PaymentTable extends Reconciled {
  intentId: string;
  reservationId: string;
  status: 'open' | 'paid' | 'cancelled';
  capturedMinor: Generated<number>;
  currency: string;
}

export interface RefundTable extends Reconciled {
  id: Generated<string>;
  intentId: string;
  reservationId: string;
  amountMinor: number;
  currency: string;
  status: 'pending' | 'done' | 'failed';
  /** Part of the request id. It rises only after the provider has said that the last one failed. */
  attempt: Generated<number>;
  /** Set before this attempt's first call: from then on the provider may have acted on it. */
  sentAt: Date | null;
  providerId: string | null;
}

export interface DisputeTable {
  id: string;
  intentId: string;
  amountMinor: number;
  status: DisputeStatus;
  createdAt: Date;
}

export interface PayoutAccountTable {
  userId: string;
  beneficiaryId: string;
  label: string;
  /** Null if it takes any currency. */
  currency: string | null;
  isPaused: boolean;
  nextPayoutAt: Date;
}

export interface PayoutTable extends Reconciled {
  id: Generated<string>;
  cookId: string;
  beneficiaryId: string;
  amountMinor: number;
  currency: string;
  status: TransferStatus;
  providerId: string | null;
}

export interface LedgerTable {
  id: Generated<number>;
  cookId: string;
  reservationId: string | null;
  payoutId: string | null;
  cause: string;
  account: LedgerAccount;
  amountMinor: number;
  currency: string;
  createdAt: Date;
}

export interface MoneyTables {
  payments: PaymentTable;
  refunds: RefundTable;
  disputes: DisputeTable;
  payoutAccounts: PayoutAccountTable;
  payouts: PayoutTable;
  ledger: LedgerTable;
}
