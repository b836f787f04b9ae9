import type { Routes } from '../common/routing.ts';
import { endSessions } from '../common/sessions.ts';
import { sendCode } from '../services/auth/send-code.ts';
import { verifyCode } from '../services/auth/verify-code.ts';

export const authRoutes: Routes = (route, ctx) => {
  route('POST /auth/code', ({ body }) => sendCode(ctx, body.email));
  route('POST /auth/verify', ({ body }) => verifyCode(ctx, body.email, body.code));
  route('DELETE /session', ({ session }) => endSessions(ctx.db, session.userId, session.id));
};
