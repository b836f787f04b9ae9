import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

const BUILD = join(import.meta.dirname, '../../dist/app');

/**
 * Serves a fake in place of the built chunk that holds `@airwallex/components-sdk`, so the real
 * package never runs. `makeSdk` runs in the page and gives `{init, createElement}`.
 */
export async function replaceAirwallexSdk(page: Page, makeSdk: () => object) {
  const chunk = readdirSync(BUILD).find(
    (file) =>
      file.endsWith('.js') && readFileSync(join(BUILD, file), 'utf8').includes('_AirwallexSDKs'),
  );
  if (!chunk) throw new Error("The build has no chunk with Airwallex's SDK.");
  await page.route(`**/${chunk}`, (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `export const { init, createElement } = (${makeSdk})();`,
    }),
  );
}
