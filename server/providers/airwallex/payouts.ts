import * as z from 'zod';
import { decimalsOf, toMajor } from '#domain/money';
import { invalidField } from '../../common/errors.ts';
import type { Payouts } from '../../interfaces/payouts.ts';
import { type AirwallexClient, AirwallexError, listOf } from './client.ts';
import { transfer } from './resources.ts';

const INVALID = ['validation_failed', 'validation_error'];

/** The parts of the form's values that we read. The rest of `beneficiary` is passed on. */
const formValues = z.object({
  beneficiary: z.looseObject({
    bank_details: z.looseObject({
      account_currency: z.string().regex(/^[A-Z]{3}$/),
      account_number: z.string().nullish(),
      iban: z.string().nullish(),
    }),
  }),
});

export function createAirwallexPayouts(client: AirwallexClient, clientId: string): Payouts {
  return {
    async authorizeForm(codeChallenge) {
      const { authorization_code: authCode } = await client.call(
        '/authentication/authorize',
        z.object({ authorization_code: z.string() }),
        { code_challenge: codeChallenge, scope: ['w:awx_action:transfers_edit'] },
      );
      return { authCode, clientId };
    },

    async createBeneficiary(details) {
      const { beneficiary } = formValues.safeParse(details).data ?? {};
      if (!beneficiary) throw invalidField('details', 'Fill in your bank details.');
      const body = { beneficiary, transfer_methods: ['LOCAL'] };
      const { id } = await client
        .call('/beneficiaries/create', z.object({ id: z.string() }), body)
        .catch((error: unknown) => {
          if (!(error instanceof AirwallexError && INVALID.includes(error.code))) throw error;
          const part = error.source?.split('.').at(-1)?.replaceAll('_', ' ') ?? 'details';
          throw invalidField('details', `That account can't be paid to. Check the ${part}.`);
        });
      const { account_number, iban, account_currency: currency } = beneficiary.bank_details;
      const digits = (iban ?? account_number)?.replace(/\W/g, '').slice(-4);
      return { id, label: digits ? `Account ending ${digits}` : `${currency} account`, currency };
    },

    async transfer({ requestId, beneficiaryId, amountMinor, currency }) {
      // Airwallex remembers a request id for only seven days, so we always look before we send.
      const [earlier] = await client.call(`/transfers?request_id=${requestId}`, listOf(transfer));
      if (earlier) return earlier;
      try {
        return await client.call('/transfers/create', transfer, {
          request_id: requestId,
          beneficiary_id: beneficiaryId,
          transfer_amount: toMajor(amountMinor, currency).toFixed(decimalsOf(currency)),
          transfer_currency: currency,
          source_currency: currency,
          transfer_method: 'LOCAL',
          reason: 'goods_purchased',
          reference: 'Home dinners',
        });
      } catch (error) {
        // The refusal may be of a repeat, whose code is not documented, so we look once more.
        if (!(error instanceof AirwallexError) || error.status !== 400) throw error;
        const [made] = await client.call(`/transfers?request_id=${requestId}`, listOf(transfer));
        if (made) return made;
        if (INVALID.includes(error.code) && error.source !== 'request_id') {
          return { id: null, status: 'failed' };
        }
        throw error;
      }
    },
    getTransfer: (id) => client.call(`/transfers/${id}`, transfer),
    probe: () => client.probe('/transfers?page_size=1', 'Transfers'),
  };
}
