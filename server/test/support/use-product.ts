import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from './client.ts';
import { LEEDS } from './scenarios.ts';

/** Touches each part that a bundle could leave behind: the app, samples, workers and data files. */
export async function useProduct({ url }) {
  const page = await fetch(`${url}/tabs/tonight`);
  assert.match(page.headers.get('content-security-policy'), /default-src 'self'/);
  const [, script] = /src="(main-[^"]+)"/.exec(await page.text());
  assert.match((await fetch(`${url}/${script}`)).headers.get('cache-control'), /immutable/);

  const { token } = await new Client(url).call('POST /auth/sample', { body: { role: 'diner' } });
  const diner = new Client(url, token);
  const [dinner] = (await diner.call('GET /listings')).items;
  assert.equal((await fetch(url + dinner.photoUrl)).headers.get('content-type'), 'image/webp');
  const { items } = await diner.call('POST /places/search', {
    body: { address: '12 Elm St, Leeds LS6 1AA' },
  });
  assert.ok(Math.abs(items[0].lat - LEEDS.lat) < 0.1);
  assert.equal(
    (
      await diner.upload(
        await readFile(join(import.meta.dirname, '../fixtures/red-then-blue.heic')),
      )
    ).status,
    200,
  );
}
