import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { postgresBinDir } from '../../../scripts/system-tools.ts';
import { liveInTown, readTown } from '../support/lived-in-town.ts';
import { createDatabase } from '../support/storage.ts';
import { startTestServer } from '../support/test-server.ts';

test('the documented pg_dump and pg_restore carry everything over from a running server', async () => {
  const original = await startTestServer();
  onTestFinished(original.stop);
  const town = await liveInTown(original);
  const { DATA_DIR, DATABASE_URL } = original.ctx.config;
  const file = join(DATA_DIR, 'dinners.dump');
  const newUrl = await createDatabase(inject('templates').postgresUrl);
  const run = (tool, ...args) => execFileSync(join(postgresBinDir(), tool), args);

  run('pg_dump', '--format=custom', `--file=${file}`, DATABASE_URL);
  run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${newUrl}`, file);

  const restored = await startTestServer({ DATA_DIR, DATABASE_URL: newUrl });
  onTestFinished(restored.stop);
  expect(await readTown(restored, town)).toEqual(await readTown(original, town));
});
