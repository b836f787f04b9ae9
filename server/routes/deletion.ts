import type { Routes } from '../common/routing.ts';
import { checkDeletion } from '../services/deletion/check-deletion.ts';

export const deletionRoutes: Routes = (route, ctx) => {
  route('GET /me/deletion', ({ userId }) => checkDeletion(ctx.db, userId, ctx.clock.now()));
};
