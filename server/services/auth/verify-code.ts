import type { SignedIn } from '#domain/api/auth';
import type { Context } from '../../common/context.ts';
import { AppError } from '../../common/errors.ts';
import { createSession } from '../../common/sessions.ts';
import { getMe } from '../me/get-me.ts';

export async function verifyCode(ctx: Context, email: string, code: string): Promise<SignedIn> {
  const check = await ctx.signInCodes.check(email, code);
  if (check !== 'approved') throw new AppError(`code_${check}`);
  const { id, suspendedAt } = await ctx.db
    .insertInto('users')
    .values({ email, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'suspendedAt'])
    .executeTakeFirstOrThrow();
  if (suspendedAt) throw new AppError('suspended');
  return { token: await createSession(ctx, id), user: await getMe(ctx.db, id) };
}
