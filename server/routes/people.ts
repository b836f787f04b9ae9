import type { Routes } from '../common/routing.ts';
import { follow, unfollow } from '../services/foodies/follow.ts';
import { getProfile } from '../services/foodies/get-profile.ts';
import { listFollows } from '../services/foodies/list-follows.ts';
import { listNearbyCooks } from '../services/foodies/list-nearby-cooks.ts';
import { listSharedDinners } from '../services/foodies/list-shared-dinners.ts';
import { searchPeople } from '../services/foodies/search-people.ts';

export const peopleRoutes: Routes = (route, ctx) => {
  route('GET /users', ({ userId, query }) => searchPeople(ctx, userId, query));
  route('GET /users/nearby', ({ userId, query }) => listNearbyCooks(ctx, userId, query));
  route('GET /users/:id', ({ userId, params }) => getProfile(ctx, userId, params.id));
  route('GET /users/:id/shared-dinners', ({ userId, params, query }) =>
    listSharedDinners(ctx, userId, params.id, query),
  );
  route('GET /follows', ({ userId, query }) => listFollows(ctx, userId, 'following', query));
  route('GET /followers', ({ userId, query }) => listFollows(ctx, userId, 'followers', query));
  route('PUT /follows/:userId', ({ userId, params }) => follow(ctx, userId, params.userId));
  route('DELETE /follows/:userId', ({ userId, params }) => unfollow(ctx, userId, params.userId));
};
