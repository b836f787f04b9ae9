import type { TransferStatus } from '#domain/provider-statuses';
import type { MoneyRequest } from './payments.ts';

export interface Beneficiary {
  id: string;
  /** Enough for the cook to recognise the account, and no more. */
  label: string;
  /** Null if it takes any currency. */
  currency: string | null;
}

export interface Transfer {
  /** Null if the provider refused to make one. */
  id: string | null;
  status: TransferStatus;
}

/** Transfers to cooks' banks. A call that rejects may still have had its effect. */
export interface Payouts {
  authorizeForm(codeChallenge: string): Promise<{ authCode: string; clientId: string }>;
  /** Refuses details that cannot be paid to. */
  createBeneficiary(details: Record<string, unknown>): Promise<Beneficiary>;
  transfer(request: MoneyRequest & { beneficiaryId: string }): Promise<Transfer>;
  getTransfer(id: string): Promise<Transfer>;
  probe(): Promise<void>;
}
