import { sql } from 'kysely';
import * as z from 'zod';
import { id, type Page, type PageQuery } from '#domain/api/fields';
import type { DinnerCard, FeedFilter } from '#domain/api/listings';
import { chordKm } from '#domain/geo';
import type { Context } from '../../common/context.ts';
import { decodeCursor, toPage } from '../../common/paging.ts';
import { toCube } from '../../db/cube.ts';
import { type CardRow, toCard } from './dinner-card.ts';
import { dinnerSummaryFrom } from './dinner-summary.ts';
import { searchArea } from './search-area.ts';
import { isVisibleListing } from './visibility.ts';

const feedPosition = z.tuple([z.boolean(), z.number(), id]);
const START: z.output<typeof feedPosition> = [true, -1, '00000000-0000-0000-0000-000000000000'];

export async function getFeed(
  ctx: Context,
  viewerId: string,
  { cursor, limit, ...filter }: FeedFilter & PageQuery,
): Promise<Page<DinnerCard>> {
  const [amongFollowed, lastChord, lastId] = cursor ? decodeCursor(cursor, feedPosition) : START;
  const area = await searchArea(ctx.db, viewerId, filter);
  const chord = sql`(listings.pos <-> ${toCube(area)}::cube)`;
  const onOffer = sql`listings.status = 'open' and listings.pickup_end > ${ctx.clock.now()}
    and listings.cook_id <> ${viewerId} and ${isVisibleListing(viewerId)}`;
  const followed = sql`select followee_id from follows where follower_id = ${viewerId}`;
  const beyond = sql`(${chord}, listings.id) > (${lastChord}, ${lastId})`;
  const { rows } = await sql<CardRow & { chord: number }>`
    select ${dinnerSummaryFrom()} as summary, lat, lng, is_followed, chord
    from (
      select * from (
        (select id, true as is_followed, ${chord} as chord from listings
         where ${amongFollowed} and cook_id in (${followed}) and ${onOffer} and ${beyond})
        union all
        (select id, false, ${chord} from listings
         where not ${filter.friendsOnly} and cook_id not in (${followed}) and ${onOffer}
           and (${amongFollowed} or ${beyond})
         order by ${chord} fetch first ${sql.lit(limit + 1)} rows with ties)
      ) found
      where chord <= ${chordKm(area.radiusKm)}
      order by is_followed desc, chord, id limit ${limit + 1}
    ) page join listings using (id)
    order by is_followed desc, chord, id`.execute(ctx.db);
  return toPage(
    rows,
    limit,
    (row) => toCard(row, area),
    (row) => [row.isFollowed, row.chord, row.summary.id],
  );
}
