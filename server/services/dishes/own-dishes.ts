import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { OwnDish } from '#domain/api/dishes';
import type { Page, PageQuery } from '#domain/api/fields';
import { wallTime } from '#domain/pickup-window';
import type { Context } from '../../common/context.ts';
import { notFound } from '../../common/errors.ts';
import { pageByTime } from '../../common/paging.ts';
import type { Db, Tables } from '../../db/schema.ts';
import type { DishTable } from '../../db/tables/dinners.ts';
import { isLiveAt } from '../listings/visibility.ts';
import { toDish } from './dish.ts';

type LastPost = Omit<NonNullable<OwnDish['lastPosted']>, 'startTime' | 'endTime'> &
  Record<'pickupStart' | 'pickupEnd' | 'timeZone', string>;

interface OwnDishRow extends Selectable<DishTable> {
  lastPost: LastPost | null;
  liveListingId: string | null;
}

export async function getOwnDish(db: Db, ownerId: string, id: string, now: Date): Promise<OwnDish> {
  const dish = selectOwnDishes(db, ownerId, now).where('id', '=', id);
  return toOwnDish(await dish.executeTakeFirstOrThrow(notFound));
}

export function listOwnDishes(
  ctx: Context,
  ownerId: string,
  page: PageQuery,
): Promise<Page<OwnDish>> {
  const dishes = selectOwnDishes(ctx.db, ownerId, ctx.clock.now());
  return pageByTime(dishes, page, { time: 'createdAt', id: 'id' }, toOwnDish);
}

function selectOwnDishes(
  db: Db,
  ownerId: string,
  now: Date,
): SelectQueryBuilder<Tables, 'dishes', OwnDishRow> {
  return db
    .selectFrom('dishes')
    .selectAll()
    .select((eb) => {
      const latestPost = eb
        .selectFrom('listings')
        .whereRef('listings.dishId', '=', 'dishes.id')
        .orderBy('listings.createdAt', 'desc')
        .limit(1);
      return [
        latestPost
          .select(({ ref }) =>
            jsonBuildObject({
              portionsTotal: ref('portionsTotal'),
              pricePerPortionMinor: ref('pricePerPortionMinor'),
              currency: ref('currency'),
              pickupStart: ref('pickupStart'),
              pickupEnd: ref('pickupEnd'),
              timeZone: ref('timeZone'),
              note: ref('note'),
              audience: ref('audience'),
            }).as('post'),
          )
          .as('lastPost'),
        latestPost
          .select('listings.id')
          .where('cookId', '=', ownerId)
          .where(isLiveAt(now))
          .as('liveListingId'),
      ];
    })
    .where('ownerId', '=', ownerId);
}

function toOwnDish({ lastPost, liveListingId, ...dish }: OwnDishRow): OwnDish {
  return { ...toDish(dish), liveListingId, lastPosted: lastPost && toLastPosted(lastPost) };
}

function toLastPosted({
  pickupStart,
  pickupEnd,
  timeZone,
  ...terms
}: LastPost): OwnDish['lastPosted'] {
  return {
    ...terms,
    startTime: wallTime(new Date(pickupStart), timeZone),
    endTime: wallTime(new Date(pickupEnd), timeZone),
  };
}
