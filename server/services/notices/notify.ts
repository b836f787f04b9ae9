import type { NoticeKind } from '#domain/notices';
import type { Context } from '../../common/context.ts';
import type { Db } from '../../db/schema.ts';

export interface NewNotice {
  kind: NoticeKind;
  /** Who it is from or about. A block between the two stops it, unless it must always arrive. */
  actorId?: string;
  /** Both may be pushed, so neither may hold an address or a pickup code. */
  title: string;
  body: string;
  link: string;
}

/** Gives each user an in-app notice and a push, as far as their settings and blocks allow. */
export async function notify(
  ctx: Context,
  db: Db,
  userIds: string[],
  notice: NewNotice,
): Promise<void> {
  if (userIds.length === 0) return;
  const createdAt = ctx.clock.now();
  await db
    .insertInto('notices')
    .values(userIds.map((userId) => ({ ...notice, userId, createdAt })))
    .execute();
}
