import { sql } from 'kysely';
import type { Page } from '#domain/api/fields';
import type { FeedFilter, Pin } from '#domain/api/listings';
import { chordKm } from '#domain/geo';
import type { Context } from '../../common/context.ts';
import { toCube } from '../../db/cube.ts';
import { searchArea } from './search-area.ts';
import { isByFollowedCook, isOnOffer } from './visibility.ts';

export async function getPins(
  { db, clock }: Context,
  viewerId: string,
  filter: FeedFilter,
): Promise<Page<Pin>> {
  const area = await searchArea(db, viewerId, filter);
  const centre = sql`${toCube(area)}::cube`;
  const maxChord = chordKm(area.radiusKm);
  const items = await db
    .selectFrom('listings')
    .select(['lat', 'lng', sql<string[]>`json_agg(id)`.as('listingIds')])
    .where(sql<boolean>`pos <@ cube_enlarge(${centre}, ${maxChord}, 3)`)
    .where(sql<boolean>`pos <-> ${centre} <= ${maxChord}`)
    .where(isOnOffer(viewerId, clock.now()))
    .$if(filter.friendsOnly, (pins) => pins.where(isByFollowedCook(viewerId)))
    .groupBy(['lat', 'lng'])
    .execute();
  return { items, nextCursor: null };
}
