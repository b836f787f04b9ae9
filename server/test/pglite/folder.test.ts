import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { openPglite } from '../../db/pglite.ts';
import { runCommand } from '../support/run-command.ts';
import { freshStorage } from '../support/storage.ts';

async function anOpenFolder() {
  const { settings, remove } = await freshStorage(inject('templates'));
  onTestFinished(remove);
  const { db, close } = await openPglite(settings.DATA_DIR, pino({ level: 'silent' }));
  onTestFinished(close);
  return { db, settings };
}

test('a second process on the same folder is refused', async () => {
  const { settings } = await anOpenFolder();
  expect(await runCommand(['start'], { ...settings, PORT: '0' })).toEqual({
    code: 1,
    output: expect.stringContaining(`Another process is using ${settings.DATA_DIR}`),
  });
});

test('a commit is synced to the disk before it is acknowledged', async () => {
  const { db } = await anOpenFolder();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  onTestFinished(() => {
    fsync.mockRestore();
    syncBuiltinESMExports();
  });
  await db.insertInto('users').values({ createdAt: new Date() }).execute();
  expect(fsync).toHaveBeenCalled();
});

test('the folder is vacuumed on a timer', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { db } = await anOpenFolder();
  const size = async () =>
    (await sql`select pg_relation_size('users') as bytes`.execute(db)).rows[0].bytes;
  await sql`insert into users (created_at) select now() from generate_series(1, 500)`.execute(db);
  await db.deleteFrom('users').execute();
  expect(await size()).toBeGreaterThan(0);
  vi.advanceTimersByTime(10 * 60_000);
  await expect.poll(size).toBe(0);
});
