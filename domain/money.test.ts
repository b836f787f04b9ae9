import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate } from './ledger.ts';
import { feeFor, formatMoney, toMajor, toMinor } from './money.ts';

const seeded = { seed: 1, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: 200_000_000 });

test('the fee is a tenth, rounded half up', async () => {
  expect([825, 824, 1600, 100, 104, 105].map(feeFor)).toEqual([83, 82, 160, 10, 10, 11]);
  await fc.assert(
    fc.property(amounts, (amount) => {
      const excess = feeFor(amount) * 10 - amount;
      return excess > -5 && excess <= 5;
    }),
    seeded,
  );
});

test('an amount survives the trip to major units and through JSON', async () => {
  await fc.assert(
    fc.property(amounts, fc.constantFrom('GBP', 'JPY', 'BHD'), (amount, currency) => {
      const sent = JSON.stringify(toMajor(amount, currency));
      expect(sent).toMatch(/^\d+(\.\d{1,3})?$/);
      expect(toMinor(JSON.parse(sent), currency)).toBe(amount);
    }),
    seeded,
  );
});

test.each([
  [800, 'GBP', 'en-GB', '£8.00'],
  [1600, 'JPY', 'en-GB', '¥1,600'],
  [-720, 'USD', 'en-US', '-$7.20'],
  [1250, 'EUR', 'de-DE', '12,50\u00A0€'],
  [2505, 'BHD', 'en-GB', 'BHD\u00A02.505'],
])('%i %s reads in %s as %s', (amount, currency, locale, shown) => {
  expect(formatMoney(amount, currency, locale)).toBe(shown);
});

test('a charge of 825 gives the cook 742, and a refund returns the fee too', () => {
  const charge = { capturedMinor: 825, refundedMinor: 0, lostInDisputesMinor: 0 };
  expect(allocate(charge, 'undecided')).toMatchObject({ escrow: 825, fees: 0, pending: 0 });
  expect(allocate(charge, 'earned')).toMatchObject({ escrow: 0, fees: 83, pending: 742 });
  expect(allocate({ ...charge, refundedMinor: 825 }, 'released')).toMatchObject({
    refunds: 825,
    fees: 0,
    available: 0,
  });
});

test('every penny of a charge is somewhere, and no cook pays for a dinner', async () => {
  const charges = fc.record({
    capturedMinor: amounts,
    refundedMinor: amounts,
    lostInDisputesMinor: amounts,
  });
  await fc.assert(
    fc.property(charges, fc.constantFrom('undecided', 'earned', 'released'), (charge, claim) => {
      const shares = allocate(charge, claim);
      expect(Object.values(shares).reduce((sum, share) => sum + share, 0)).toBe(0);
      expect(Math.min(shares.pending, shares.available, shares.escrow)).toBe(0);
    }),
    seeded,
  );
});
