import type { Context } from '../../common/context.ts';
import { AppError } from '../../common/errors.ts';
import { requireInReach } from '../people/require-visible.ts';

/** A vendor refuses messages to someone it doesn't know, and the import at set-up may be late. */
export async function prepareRecipient(
  ctx: Context,
  userId: string,
  recipientId: string,
): Promise<void> {
  await requireInReach(ctx.db, userId, recipientId);
  await ctx.chat.addAccount(recipientId).catch((err: unknown) => {
    ctx.log.warn({ err }, 'Could not add an account to the chat service');
    throw new AppError('unavailable', "Messages aren't working right now. Try again in a moment.");
  });
}
