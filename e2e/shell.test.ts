import { aCook, aDiner, aListing } from '../server/test/support/scenarios.ts';
import { expectAccessible } from './support/accessibility.ts';
import { firstLoad, watchFirstCard } from './support/first-load.ts';
import { expect, test } from './support/fixtures.ts';
import { swipe } from './support/touch.ts';

test('the tabs lead to their screens, and Back closes a sheet without leaving', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await aDiner(server));
  await page.getByRole('tab', { name: 'Foodies' }).tap();
  await expect(page.getByRole('heading', { name: 'Foodies', level: 1 })).toBeVisible();

  const refresher = page.locator('app-foodies ion-refresher');
  await expect(refresher).toHaveClass(/refresher-md/);
  const refetched = page.waitForRequest('**/api/follows*');
  await swipe(page.getByRole('searchbox'), { right: 0, down: 400 });
  await refetched;

  await page.getByRole('button', { name: 'Demo: no real money' }).tap();
  await expect(page.getByRole('dialog', { name: 'Demo controls' })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/tabs/foodies');
});

test('the banner shows when the network is up and the server is not', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await aDiner(server));
  await expect(page.getByRole('heading', { name: 'Tonight', level: 1 })).toBeVisible();
  await server.kill();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('Tonight needs at most 175 kB of JavaScript', async ({ server, openAs }) => {
  await aListing(await aCook(server));
  const page = await openAs(await aDiner(server), '/', { prepare: watchFirstCard });
  const { scriptBytes } = await firstLoad(page);
  expect(scriptBytes).toBeGreaterThan(50_000);
  expect(scriptBytes).toBeLessThanOrEqual(175_000);
});
