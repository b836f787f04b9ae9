import type { Job } from '../../common/background.ts';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import type { MessageKey } from '../../interfaces/chat.ts';
import { hasMessageId } from './message.ts';

export const recallJob: Job<MessageKey> = {
  name: 'recall-message',
  retries: 12,
  run: (ctx, message) => ctx.chat.recall(message),
};

/** The operator's removal, in whichever chat carried the message. */
export async function removeMessage(
  ctx: Context,
  trx: Trx,
  { id, senderId, recipientId }: { id: string; senderId: string; recipientId: string },
): Promise<void> {
  await trx
    .updateTable('messages')
    .set({ text: 'This message was removed by a moderator.', photoUrl: null })
    .where(hasMessageId(id))
    .execute();
  const relayed = await trx
    .deleteFrom('relayedMessages')
    .where(({ and }) => and({ id, senderId, recipientId }))
    .returning(['senderId', 'recipientId', 'vendorKey'])
    .execute();
  await ctx.jobs.enqueue(trx, recallJob, ...relayed);
  await publish(trx, changed('conversations', senderId, recipientId));
}
