import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Notice } from '#domain/api/notices';
import type { NoticeKind } from '#domain/notices';
import { type Broadcast, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Db } from '../../db/schema.ts';
import { acceptsNotice } from './accepts-notice.ts';
import { pushNotice } from './push-notice.ts';
import { shorten } from './shorten.ts';

export interface NewNotice {
  kind: NoticeKind;
  /** Who it is from or about. A block between the two stops it, unless it must always arrive. */
  actorId?: string;
  /** Both may be pushed, so neither may hold an address or a pickup code. */
  title: string;
  body: string;
  link: string;
}

/** With a shortened notice, this many ids stay within what one broadcast can carry. */
const USERS_PER_BROADCAST = 100;

/** Gives each user an in-app notice and a push, as far as their settings and blocks allow. */
export async function notify(
  ctx: Context,
  db: Db,
  userIds: string[],
  { kind, actorId, title, body, link }: NewNotice,
): Promise<void> {
  if (userIds.length === 0) return;
  const id = randomUUID();
  const createdAt = ctx.clock.now();
  const { rows } = await sql<{ userId: string }>`
    insert into notices (id, user_id, actor_id, kind, title, body, link, created_at)
    select ${id}, id, ${actorId ?? null}, ${kind}, ${title}, ${body}, ${link}, ${createdAt}
    from users where id = any(${userIds}::uuid[]) and ${acceptsNotice(kind, actorId)}
    returning user_id`.execute(db);
  const recipients = rows.map((row) => row.userId);
  if (recipients.length === 0) return;

  const notice = { id, kind, link, isRead: false, createdAt: createdAt.toISOString() };
  await publish(db, ...announce(recipients, { ...notice, ...shorten({ title, body }) }));
  await pushNotice(ctx, db, recipients, notice);
}

function announce(userIds: string[], notice: Notice): Broadcast[] {
  return Array.from({ length: Math.ceil(userIds.length / USERS_PER_BROADCAST) }, (_, index) => ({
    kind: 'users',
    userIds: userIds.slice(index * USERS_PER_BROADCAST, (index + 1) * USERS_PER_BROADCAST),
    event: { type: 'notice', notice },
  }));
}
