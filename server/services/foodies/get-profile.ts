import { type RawBuilder, sql } from 'kysely';
import type { Profile } from '#domain/api/people';
import type { Context } from '../../common/context.ts';
import { notFound } from '../../common/errors.ts';
import { selectFoodies, toFoodie } from './foodie.ts';

const count = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select count(*)::int from ${rows})`;

export async function getProfile(ctx: Context, viewerId: string, userId: string): Promise<Profile> {
  const notes = sql`warm_notes where cook_id = ${userId} and removed_at is null`;
  const row = await selectFoodies(ctx.db, viewerId)
    .select([
      'users.createdAt',
      count(sql`follows where followee_id = ${userId}`).as('followerCount'),
      count(sql`follows where follower_id = ${userId}`).as('followingCount'),
      count(sql`listings where cook_id = ${userId} and status = 'closed'`).as('dinnerCount'),
      count(notes).as('noteCount'),
      sql<number | null>`(select round(avg(hearts), 1)::float8 from ${notes})`.as('averageHearts'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...toFoodie(row),
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    dinnerCount: row.dinnerCount,
    noteCount: row.noteCount,
    averageHearts: row.averageHearts,
    createdAt: row.createdAt.toISOString(),
  };
}
