import { sql } from 'kysely';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { syncChatAccount } from './sync-accounts.ts';

/** Both sides of each conversation go, since the replies name the person too. */
export async function eraseChats(ctx: Context, trx: Trx, userId: string): Promise<void> {
  const ended = await trx
    .deleteFrom('conversations')
    .where('userId', '=', userId)
    .returning('otherId')
    .execute();
  const otherIds = ended.map(({ otherId }) => otherId);
  await sql`delete from conversations
    where user_id = any(${otherIds}::uuid[]) and other_id = ${userId}`.execute(trx);
  await sql`delete from messages where sender_id = ${userId}
    or (sender_id = any(${otherIds}::uuid[]) and recipient_id = ${userId})`.execute(trx);
  await trx
    .deleteFrom('relayedMessages')
    .where(({ or }) => or({ senderId: userId, recipientId: userId }))
    .execute();
  await syncChatAccount(ctx, trx, userId);
  await publish(trx, ...otherIds.map((otherId) => changed('conversations', otherId)));
}
