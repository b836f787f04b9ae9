import { createHash } from 'node:crypto';
import { bankDetails } from '../server/test/fakes/airwallex-account.ts';
import { startFakeAirwallex } from '../server/test/fakes/airwallex.ts';
import { aCook } from '../server/test/support/scenarios.ts';
import { replaceAirwallexSdk } from './support/airwallex-sdk.ts';
import { expect, test as base } from './support/fixtures.ts';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  airwallex: async ({}, use) => {
    const airwallex = await startFakeAirwallex();
    await use(airwallex);
    await airwallex.stop();
  },
  settings: ({ airwallex }, use) => use(airwallex.settings),
});

/** Runs in the page. Its first form fails to load, as one does when its code has expired. */
function fakeSdk() {
  window.sdkCalls = [];
  const input = Object.assign(document.createElement('input'), { ariaLabel: 'Account number' });
  return {
    init: async (options) => void window.sdkCalls.push(options),
    createElement: async (_name, { defaultValues }) => {
      const handlers = {};
      window.formDefaults = defaultValues;
      return {
        on: (event, handler) => (handlers[event] = handler),
        mount(container) {
          if (window.sdkCalls.length === 1) return handlers.error({ code: 'UNKNOWN_ERROR' });
          container.append(input);
          input.oninput = () => handlers.change({});
          handlers.ready();
        },
        destroy: () => input.remove(),
        submit: async () => ({
          values: await window.bankDetails(input.value),
          errors: input.value ? undefined : { code: 'VALIDATION_FAILED' },
        }),
      };
    },
  };
}

test("with Airwallex, a payout account is set in Airwallex's form, opened with PKCE", async ({
  airwallex,
  server,
  openAs,
}) => {
  const page = await openAs(await aCook(server), '/earnings', {
    prepare: async (page) => {
      await page.exposeFunction('bankDetails', bankDetails);
      await replaceAirwallexSdk(page, fakeSdk);
    },
  });
  const save = page.getByRole('button', { name: 'Save account' });
  await page.getByRole('button', { name: 'Set up payouts' }).tap();
  await expect(page.getByText('The bank form didn’t open')).toBeVisible();
  await expect(save).toBeDisabled();
  await page.getByRole('button', { name: 'Try again' }).tap();
  await save.tap();
  await expect(page.getByText('Check the bank details above.')).toBeVisible();
  expect(airwallex.beneficiaries.size).toBe(0);

  await page.getByLabel('Account number').fill('31926819');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await save.tap();
  await expect(page.getByRole('region', { name: 'Payout account' })).toContainText('6819');
  expect(airwallex.beneficiaries.size).toBe(1);

  const { sdkCalls, formDefaults } = await page.evaluate(() => ({
    sdkCalls: window.sdkCalls,
    formDefaults: window.formDefaults,
  }));
  const challenges = airwallex.requests
    .filter(({ url }) => url.pathname.endsWith('/authorize'))
    .map(({ text }) => JSON.parse(text).code_challenge);
  const hash = ({ codeVerifier }) => createHash('sha256').update(codeVerifier).digest('base64url');
  expect(sdkCalls.map(hash)).toEqual(challenges);
  expect(new Set(challenges).size).toBe(2);
  expect(sdkCalls[1]).toMatchObject({ env: 'demo', authCode: expect.any(String) });
  expect(formDefaults.beneficiary.bank_details).toEqual({
    bank_country_code: 'GB',
    account_currency: 'GBP',
  });
});
