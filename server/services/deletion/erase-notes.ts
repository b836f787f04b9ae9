import { firstName } from '#domain/text';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';

/** Notes that the user wrote stay with their cooks, unsigned. Notes about the user go. */
export async function eraseNotes(ctx: Context, trx: Trx, userId: string): Promise<void> {
  const written = await trx
    .selectFrom('warmNotes')
    .innerJoin('users', 'users.id', 'warmNotes.authorId')
    .select(['warmNotes.id', 'text', 'displayName'])
    .where('authorId', '=', userId)
    .execute();
  for (const { id, text, displayName } of written) {
    await trx
      .updateTable('warmNotes')
      .set({ authorId: null, photoUrl: null, text: withoutName(text, displayName) })
      .where('id', '=', id)
      .execute();
  }
  await trx
    .updateTable('warmNotes')
    .set({ removedAt: ctx.clock.now(), text: '', photoUrl: null })
    .where('cookId', '=', userId)
    .execute();
}

/** People sign their thanks. */
function withoutName(text: string, displayName: string): string {
  const names = [displayName, firstName(displayName)].map(RegExp.escape).join('|');
  return text.replace(new RegExp(`(?<![\\p{L}\\p{N}])(${names})(?![\\p{L}\\p{N}])`, 'gu'), '…');
}
