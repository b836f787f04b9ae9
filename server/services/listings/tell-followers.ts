import { haversineKm } from '#domain/geo';
import { links } from '#domain/links';
import { wallTime } from '#domain/pickup-window';
import { firstName } from '#domain/text';
import { sql } from 'kysely';
import type { Job } from '../../common/background.ts';
import { notify } from '../notices/notify.ts';
import { isInAudience, isLiveAt } from './visibility.ts';

/** Keeps each statement and broadcast small, however many followers a cook has. */
const NOTICES_AT_ONCE = 100;

/** Tells a cook's followers of a new dinner, if it lies within their own radius. */
export const tellFollowers: Job<{ listingId: string }> = {
  name: 'tell-followers',
  retries: 3,
  run: (ctx, { listingId }) =>
    ctx.db.transaction().execute(async (trx) => {
      const now = ctx.clock.now();
      const dinner = await trx
        .selectFrom('listings')
        .innerJoin('users as cook', 'cook.id', 'listings.cookId')
        .select(['cookId', 'displayName', 'dishSnapshot', 'lat', 'lng'])
        .select(['pickupStart', 'pickupEnd', 'timeZone'])
        .where('listings.id', '=', listingId)
        .where('followersToldAt', 'is', null)
        .where(isLiveAt(now))
        .executeTakeFirst();
      if (!dinner) return;

      const followers = await trx
        .selectFrom('listings')
        .innerJoin('follows', 'follows.followeeId', 'listings.cookId')
        .innerJoin('users', 'users.id', 'follows.followerId')
        .select(['users.id', 'areaLat as lat', 'areaLng as lng', 'radiusKm'])
        .where('listings.id', '=', listingId)
        .where('areaLat', 'is not', null)
        .where(isInAudience(sql.ref('users.id')))
        .$narrowType<{ lat: number; lng: number }>()
        .execute();
      const near = followers.filter((one) => haversineKm(one, dinner) <= one.radiusKm);
      const [start, end] = [dinner.pickupStart, dinner.pickupEnd].map((time) =>
        wallTime(time, dinner.timeZone),
      );
      for (let first = 0; first < near.length; first += NOTICES_AT_ONCE) {
        const userIds = near.slice(first, first + NOTICES_AT_ONCE).map(({ id }) => id);
        await notify(ctx, trx, userIds, {
          kind: 'new_dinner',
          actorId: dinner.cookId,
          title: `${firstName(dinner.displayName)} is cooking tonight`,
          body: `${dinner.dishSnapshot.name}, for pickup ${start ?? ''}–${end ?? ''}.`,
          link: links.dinner(listingId),
        });
      }
      // Last, so that the listing is not locked against diners while the notices are written.
      await trx
        .updateTable('listings')
        .set({ followersToldAt: now })
        .where('id', '=', listingId)
        .execute();
    }),
};
