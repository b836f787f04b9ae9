import { notFound } from '../../common/errors.ts';
import type { Db } from '../../db/schema.ts';
import { isVisibleUser } from '../people/visibility.ts';

export async function requireVisibleCook(db: Db, viewerId: string, cookId: string): Promise<void> {
  if (viewerId === cookId) return;
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', cookId)
    .where(isVisibleUser(viewerId))
    .executeTakeFirstOrThrow(notFound);
}
