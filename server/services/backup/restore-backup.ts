import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import { JobQueue } from '../../common/job-queue.ts';
import type { Logger } from '../../common/log.ts';
import type { Database } from '../../db/database.ts';
import { migrate, MIGRATIONS } from '../../db/migrate.ts';
import { loadRows, readBatches } from '../../db/rows-file.ts';
import { StartupError } from '../../db/startup-error.ts';
import { BACKUP_FORMAT, type Manifest, manifestSchema } from './manifest.ts';

export async function unpackBackup(file: string, folder: string): Promise<Manifest> {
  const manifest = await extract({ file, cwd: folder, strict: true, preserveOwner: false })
    .then(() => readFile(join(folder, 'manifest.json'), 'utf8'))
    .then((json) => manifestSchema.parse(JSON.parse(json)))
    .catch((error: unknown) => {
      throw new StartupError(`${file} is not a whole backup: ${(error as Error).message}`);
    });
  if (manifest.format > BACKUP_FORMAT || !(manifest.migration in MIGRATIONS)) {
    throw new StartupError('This backup was made by a newer release. Upgrade, then restore it.');
  }
  return manifest;
}

/** Loads an unpacked backup into an empty database, in the shape it had, and then migrates it. */
export async function loadBackup(
  database: Database,
  folder: string,
  manifest: Manifest,
  log: Logger,
): Promise<void> {
  const { db } = database;
  await migrate(db, manifest.migration);
  await db.transaction().execute(async (trx) => {
    // The rows were consistent when saved, so keys and triggers can rest while they load.
    await sql`set local session_replication_role = replica`.execute(trx);
    for (const [table, expected] of Object.entries(manifest.rowsByTable)) {
      const loaded = await loadRows(trx, table, join(folder, 'tables', `${table}.jsonl`));
      if (loaded !== expected) throw new StartupError(`The backup's ${table} are incomplete.`);
    }
  });

  const jobs = new JobQueue(database.bossOptions, [], log);
  await jobs.open();
  for await (const batch of readBatches(join(folder, 'jobs.jsonl'))) {
    for (const { name, data, retries } of JSON.parse(batch) as SavedJob[]) {
      await jobs.createQueue(name, retries);
      await jobs.enqueue(db, { name }, data);
    }
  }
  await jobs.close();
  await migrate(db);
}

interface SavedJob {
  name: string;
  data: object;
  retries: number;
}
