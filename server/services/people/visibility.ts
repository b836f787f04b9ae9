import { type Expression, type RawBuilder, sql } from 'kysely';

type UserId = string | Expression<string | null>;

/** True unless either of the two has blocked the other. Give a column as `sql.ref('…')`. */
export function notBlocked(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`not exists (
    select from blocks
    where (blocker_id = ${one} and blocked_id = ${other})
       or (blocker_id = ${other} and blocked_id = ${one}))`;
}

export function follows(follower: UserId, followee: UserId): RawBuilder<boolean> {
  return sql`exists (
    select from follows f where f.follower_id = ${follower} and f.followee_id = ${followee})`;
}

/** Whether the viewer may see the user in the row of `table`, which is `users` or its alias. */
export function isVisibleUser(viewerId: string, table = 'users'): RawBuilder<boolean> {
  const column = (name: string): RawBuilder<string> => sql.ref(`${table}.${name}`);
  return sql`(${column('deletedAt')} is null and ${column('suspendedAt')} is null
    and ${notBlocked(viewerId, column('id'))})`;
}
