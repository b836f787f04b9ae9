import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { liveInTown, readTown } from '../support/lived-in-town.ts';
import { runCommand } from '../support/run-command.ts';
import { freshStorage } from '../support/storage.ts';
import { startTestServer } from '../support/test-server.ts';

async function aFolder(templates = {}) {
  const { settings, remove } = await freshStorage(templates);
  onTestFinished(remove);
  return settings;
}

test('a backup restores every record, photo and waiting job, and never overwrites', async () => {
  const [original, copy] = [await aFolder(inject('templates')), await aFolder()];
  const file = join((await aFolder()).DATA_DIR, 'my backups', 'town.tar.gz');
  const before = await startTestServer(original);
  const town = await liveInTown(before);
  const seen = await readTown(before, town);
  const waiting = { name: 'waiting-job', count: 1 };
  await before.ctx.jobs.createQueue(waiting.name, 3);
  await before.ctx.jobs.enqueue(before.ctx.db, waiting, { reservationId: 'r' });
  await before.stop();

  expect(await runCommand(['backup', file], original)).toMatchObject({ code: 0 });
  expect(await runCommand(['restore', file], copy)).toMatchObject({ code: 0 });
  expect((await runCommand(['restore', file], original)).output).toContain('already holds data');
  expect((await runCommand(['backup', file], original)).output).toContain('already exists');

  const after = await startTestServer(copy);
  onTestFinished(after.stop);
  expect(await readTown(after, town)).toEqual(seen);
  expect(await after.ctx.jobs.countUnfinished(after.ctx.db)).toContainEqual(waiting);

  const empty = await aFolder();
  await writeFile(file, (await readFile(file)).subarray(0, 2000));
  expect(await runCommand(['restore', file], empty)).toEqual({
    code: 1,
    output: expect.stringContaining('is not a whole backup'),
  });
  expect(await readdir(empty.DATA_DIR)).toEqual([]);
});
