import type { Routes } from '../common/routing.ts';
import { addDish } from '../services/dishes/add-dish.ts';
import { deleteDish } from '../services/dishes/delete-dish.ts';
import { listCooksDishes } from '../services/dishes/list-cooks-dishes.ts';
import { getOwnDish, listOwnDishes } from '../services/dishes/own-dishes.ts';
import { updateDish } from '../services/dishes/update-dish.ts';

export const dishRoutes: Routes = (route, ctx) => {
  route('GET /dishes', ({ userId, query }) => listOwnDishes(ctx, userId, query));
  route('POST /dishes', ({ userId, body }) => addDish(ctx, userId, body));
  route('GET /dishes/:id', ({ userId, params }) =>
    getOwnDish(ctx.db, userId, params.id, ctx.clock.now()),
  );
  route('PUT /dishes/:id', ({ userId, params, body }) => updateDish(ctx, userId, params.id, body));
  route('DELETE /dishes/:id', ({ userId, params }) => deleteDish(ctx, userId, params.id));
  route('GET /users/:id/dishes', ({ userId, params, query }) =>
    listCooksDishes(ctx.db, userId, params.id, query),
  );
};
