import { AppError } from '../../common/errors.ts';
import type { Trx } from '../../db/schema.ts';

/**
 * Makes what one user publishes take turns, so that no race passes the daily limit, posts a dish
 * without an allergen that is just being added, or leaves something behind a deleted account.
 */
export async function lockAuthor(trx: Trx, userId: string): Promise<{ hasDeclared: boolean }> {
  const user = await trx
    .selectFrom('users')
    .select(['cookDeclaredAt', 'suspendedAt', 'deletedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (user.deletedAt) throw new AppError('unauthenticated');
  if (user.suspendedAt) throw new AppError('suspended');
  return { hasDeclared: user.cookDeclaredAt !== null };
}
