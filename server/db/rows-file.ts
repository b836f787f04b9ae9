import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from './schema.ts';

const BATCH_SIZE = 500;

/** The product's own lasting tables: not Kysely's, and not the unlogged counters. */
export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname::text as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname not like 'kysely%'
    order by 1`.execute(db);
  return rows.map(({ name }) => name);
}

/** Writes a query's rows as lines of JSON, which any version of PostgreSQL can read back. */
export async function writeRows(
  trx: Db,
  source: RawBuilder<unknown>,
  path: string,
): Promise<number> {
  let count = 0;
  await sql`declare lines cursor for select to_jsonb(saved_row)::text as line from ${source} saved_row`.execute(
    trx,
  );
  await pipeline(async function* () {
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(BATCH_SIZE)} from lines`.execute(
        trx,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }, createWriteStream(path));
  await sql`close lines`.execute(trx);
  return count;
}

/** A file of `writeRows`, as JSON arrays of several rows each. */
export async function* readBatches(path: string): AsyncGenerator<string> {
  let lines: string[] = [];
  for await (const line of createInterface(createReadStream(path))) {
    if (lines.push(line) < BATCH_SIZE) continue;
    yield `[${lines.join()}]`;
    lines = [];
  }
  if (lines.length > 0) yield `[${lines.join()}]`;
}

/** Fills a table from a file of `writeRows`, and moves its sequences past what was loaded. */
export async function loadRows(trx: Db, name: string, path: string): Promise<number> {
  const table = sql.table(name);
  const { rows: columns } = await sql<{ name: string; sequence: string | null }>`
    select attname::text as name, pg_get_serial_sequence(${name}::text, attname) as sequence
    from pg_attribute
    where attrelid = ${name}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''
  `.execute(trx);
  const names = sql.join(columns.map((column) => sql.id(column.name)));
  let count = 0;
  for await (const batch of readBatches(path)) {
    const { numAffectedRows } = await sql`
      insert into ${table} (${names}) overriding system value
      select ${names} from jsonb_populate_recordset(null::${table}, ${batch}::text::jsonb)`.execute(
      trx,
    );
    count += Number(numAffectedRows);
  }
  for (const column of columns.filter(({ sequence }) => sequence)) {
    await sql`select setval(${column.sequence}::text, max(${sql.id(column.name)})) from ${table}`.execute(
      trx,
    );
  }
  return count;
}
