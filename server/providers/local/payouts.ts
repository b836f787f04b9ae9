import { randomUUID } from 'node:crypto';
import { demoBankAccount } from '#domain/api/earnings';
import { invalidInput } from '../../common/error-replies.ts';
import { AppError } from '../../common/errors.ts';
import type { Payouts, Transfer } from '../../interfaces/payouts.ts';

const FAILING_DIGITS = '0000';

/** Each id ends in the account's last four digits, which alone decide how a transfer goes. */
function transferWithId(id: string): Promise<Transfer> {
  return Promise.resolve({ id, status: id.endsWith(FAILING_DIGITS) ? 'failed' : 'paid' });
}

/** The demo's payouts. It keeps none of the bank details that were typed. */
export function createSimulatedPayouts(): Payouts {
  return {
    authorizeForm: () =>
      Promise.reject(new AppError('not_found', 'The demo has a bank details form of its own.')),
    createBeneficiary(details) {
      const { data, error } = demoBankAccount.safeParse(details);
      if (error) return Promise.reject(invalidInput(error));
      const digits = data.accountNumber.slice(-4);
      const id = `ben_${randomUUID()}_${digits}`;
      return Promise.resolve({ id, label: `Account ending ${digits}`, currency: null });
    },
    transfer: ({ requestId, beneficiaryId }) =>
      transferWithId(`tfr_${requestId}_${beneficiaryId.slice(-4)}`),
    getTransfer: transferWithId,
    probe: () => Promise.resolve(),
  };
}
