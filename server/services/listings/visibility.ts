import { type Expression, type RawBuilder, sql } from 'kysely';
import { LIVE_LISTING_STATUSES } from '#domain/listings';
import { follows, isVisibleUser } from '../people/visibility.ts';

/** Whether someone is among those whom a dinner is offered to. It says nothing of blocks. */
export function isInAudience(
  userId: string | Expression<string>,
  table = 'listings',
): RawBuilder<boolean> {
  const cookId = sql.ref<string>(`${table}.cookId`);
  return sql`(${sql.ref(`${table}.audience`)} = 'everyone' or ${follows(cookId, userId)})`;
}

/** Whether the cook of the listing in `table` is neither blocked, suspended nor deleted. */
export function hasVisibleCook(viewerId: string, table = 'listings'): RawBuilder<boolean> {
  return sql`exists (
    select from users visible_cook
    where visible_cook.id = ${sql.ref(`${table}.cookId`)}
      and ${isVisibleUser(viewerId, 'visibleCook')})`;
}

/** Whether the viewer may see the listing in the row of `table`, `listings` or its alias. */
export function isVisibleListing(viewerId: string, table = 'listings'): RawBuilder<boolean> {
  return sql`(${sql.ref(`${table}.cookId`)} = ${viewerId}
    or (${isInAudience(viewerId, table)} and ${hasVisibleCook(viewerId, table)}))`;
}

/** The statuses are literals, so that the planner can use the indexes over live listings. */
export const hasLiveStatus = sql<boolean>`listings.status in (${sql.join(
  LIVE_LISTING_STATUSES.map((status) => sql.lit(status)),
)})`;

/** Open or sold out, and not merely waiting for the sweep that closes it. */
export function isLiveAt(now: Date): RawBuilder<boolean> {
  return sql`(${hasLiveStatus} and listings.pickup_end > ${now})`;
}
