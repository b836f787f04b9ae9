import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { create } from 'tar';
import { UNFINISHED_JOBS } from '../../common/job-queue.ts';
import { appliedMigrations } from '../../db/migrate.ts';
import { listTables, writeRows } from '../../db/rows-file.ts';
import type { Db } from '../../db/schema.ts';
import { BACKUP_FORMAT, type Manifest } from './manifest.ts';

/** Saves every row, unfinished job and photo as plain files, which outlive any database version. */
export async function writeBackup(db: Db, dataDir: string, file: string): Promise<Manifest> {
  const staging = await mkdtemp(join(dataDir, 'backup-'));
  const partial = `${file}.partial`;
  try {
    const manifest = await db.transaction().execute((trx) => writeDatabase(trx, staging));
    const photos = join(dataDir, 'photos');
    if (existsSync(photos)) await symlink(photos, join(staging, 'photos'));
    await pipeline(
      create({ cwd: staging, gzip: true, follow: true, portable: true }, ['.']),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
    return manifest;
  } finally {
    await rm(staging, { recursive: true });
    await rm(partial, { force: true });
  }
}

async function writeDatabase(trx: Db, folder: string): Promise<Manifest> {
  await mkdir(join(folder, 'tables'));
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    migration: (await appliedMigrations(trx)).at(-1) ?? '',
    rowsByTable: {},
  };
  for (const table of await listTables(trx)) {
    const path = join(folder, 'tables', `${table}.jsonl`);
    manifest.rowsByTable[table] = await writeRows(trx, sql.table(table), path);
  }
  await writeRows(trx, UNFINISHED_JOBS, join(folder, 'jobs.jsonl'));
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest, null, 2));
  return manifest;
}
