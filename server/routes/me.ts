import type { Routes } from '../common/routing.ts';
import { getMe } from '../services/me/get-me.ts';
import { setAddress } from '../services/me/set-address.ts';
import { setArea } from '../services/me/set-area.ts';
import { updateMe } from '../services/me/update-me.ts';

export const meRoutes: Routes = (route, ctx) => {
  route('GET /me', ({ userId }) => getMe(ctx.db, userId));
  route('PATCH /me', ({ userId, body }) => updateMe(ctx, userId, body));
  route('PUT /me/area', ({ userId, body }) => setArea(ctx, userId, body));
  route('PUT /me/address', ({ userId, body }) => setAddress(ctx, userId, body));
};
