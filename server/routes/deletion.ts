import type { Routes } from '../common/routing.ts';
import { checkDeletion } from '../services/deletion/check-deletion.ts';
import { deleteAccount } from '../services/deletion/delete-account.ts';

export const deletionRoutes: Routes = (route, ctx) => {
  route('GET /me/deletion', ({ userId }) => checkDeletion(ctx.db, userId, ctx.clock.now()));
  route('DELETE /me', ({ userId, query }) => deleteAccount(ctx, userId, query));
};
