import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import { requireBuiltInChat } from './message.ts';

export async function markConversationRead(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<void> {
  requireBuiltInChat(ctx);
  const { numUpdatedRows } = await ctx.db
    .updateTable('conversations')
    .set({ unreadCount: 0 })
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await publish(ctx.db, changed('conversations', userId));
}
