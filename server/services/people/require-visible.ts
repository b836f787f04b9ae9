import { AppError, notFound } from '../../common/errors.ts';
import type { Db } from '../../db/schema.ts';
import { isVisibleUser } from './visibility.ts';

/** Someone who is blocked, suspended or deleted looks the same as someone who never existed. */
export async function requireVisibleUser(db: Db, viewerId: string, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isVisibleUser(viewerId))
    .executeTakeFirstOrThrow(notFound);
}

/** For what one person does to another: two different people, each visible to the other. */
export async function requireInReach(db: Db, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw new AppError('forbidden', 'Choose someone other than yourself.');
  const visible = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [userId, otherId])
    .where(isVisibleUser(userId))
    .execute();
  if (visible.length < 2) throw new AppError('not_found', "This person isn't available.");
}
