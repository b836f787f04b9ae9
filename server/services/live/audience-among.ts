import { sql } from 'kysely';
import type { Audience } from '#domain/listings';
import type { Db } from '../../db/schema.ts';
import { follows, notBlocked } from '../people/visibility.ts';

/** Those of these users who may see a cook's dinner. */
export async function audienceAmong(
  db: Db,
  userIds: string[],
  { cookId, audience }: { cookId: string; audience: Audience },
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const id = sql.ref<string>('hearer.id');
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${userIds}::uuid[]) as hearer (id)
    where ${notBlocked(cookId, id)}
      and (${audience === 'everyone'} or id = ${cookId} or ${follows(cookId, id)})`.execute(db);
  return rows.map((row) => row.id);
}
