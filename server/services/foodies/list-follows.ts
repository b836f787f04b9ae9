import type { Page, PageQuery } from '#domain/api/fields';
import type { Foodie } from '#domain/api/people';
import type { Context } from '../../common/context.ts';
import { pageByTime } from '../../common/paging.ts';
import { selectFoodies, toFoodie } from './foodie.ts';

const SIDES = {
  following: { mine: 'follows.followerId', theirs: 'follows.followeeId' },
  followers: { mine: 'follows.followeeId', theirs: 'follows.followerId' },
} as const;

export function listFollows(
  ctx: Context,
  userId: string,
  side: keyof typeof SIDES,
  page: PageQuery,
): Promise<Page<Foodie>> {
  const { mine, theirs } = SIDES[side];
  const query = selectFoodies(ctx.db, userId)
    .innerJoin('follows', theirs, 'users.id')
    .where(mine, '=', userId);
  return pageByTime(query, page, { time: 'follows.createdAt', id: theirs }, toFoodie);
}
