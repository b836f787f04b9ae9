import * as z from 'zod';
import type { Endpoints } from './endpoint.ts';
import { currency, id, instant, line, minorUnits, pageOf, pageQuery } from './fields.ts';

const earnings = z.object({
  balances: z.array(z.object({ currency, pendingMinor: minorUnits, availableMinor: minorUnits })),
  /** The last eight weeks, oldest first, for each currency. `weekStart` is a Monday's date. */
  weeks: z.array(z.object({ currency, weekStart: z.string(), earnedMinor: minorUnits })),
  payoutAccount: z.object({ label: z.string(), status: z.enum(['active', 'paused']) }).nullable(),
});
export type Earnings = z.output<typeof earnings>;

const dinnerEarnings = z.object({
  listingId: id,
  dishName: z.string(),
  pickupStart: instant,
  timeZone: z.string(),
  portions: z.int(),
  currency,
  feeMinor: minorUnits,
  earnedMinor: minorUnits,
  status: z.enum(['pending', 'held', 'released']),
  releaseAt: instant.nullable(),
});
export type DinnerEarnings = z.output<typeof dinnerEarnings>;

const payout = z.object({
  id,
  amountMinor: minorUnits,
  currency,
  status: z.enum(['pending', 'paid', 'failed']),
  createdAt: instant,
});
export type Payout = z.output<typeof payout>;

/** The simulator's form. An account number that ends in 0000 makes payouts fail. */
export const demoBankAccount = z.object({
  accountName: line({ min: 2, max: 100 }),
  accountNumber: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z\d]{6,34}$/, 'Enter an account number or IBAN.'),
});

export const earningsEndpoints = {
  'GET /earnings': { summary: 'Your balances and payout account', output: earnings },
  'GET /earnings/dinners': {
    summary: 'What each dinner earned',
    query: pageQuery,
    output: pageOf(dinnerEarnings),
  },
  'GET /earnings/payouts': { summary: 'Your payouts', query: pageQuery, output: pageOf(payout) },
  'POST /earnings/account/authorization': {
    summary: "A short-lived code that opens the provider's bank details form",
    body: z.object({ codeChallenge: z.string().regex(/^[\w-]{43}$/) }),
    output: z.object({ authCode: z.string(), clientId: z.string() }),
  },
  'PUT /earnings/account': {
    summary: "Set your payout account from the values of the provider's form",
    body: z.object({ details: z.record(z.string(), z.unknown()) }),
    output: earnings,
  },
} satisfies Endpoints;
