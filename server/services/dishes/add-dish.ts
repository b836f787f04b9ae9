import type { DishInput, OwnDish } from '#domain/api/dishes';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import { lockCaller } from '../people/lock-users.ts';
import { requireOwnPhotos } from '../photos/require-own-photos.ts';
import { toDish } from './dish.ts';

export function addDish(ctx: Context, ownerId: string, input: DishInput): Promise<OwnDish> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockCaller(trx, ownerId);
    await requireOwnPhotos(trx, input.photoUrls, { ownerId, field: 'photoUrls' });
    const now = ctx.clock.now();
    const dish = await trx
      .insertInto('dishes')
      .values({ ...input, ownerId, createdAt: now, updatedAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await publish(trx, changed('dishes', ownerId));
    return { ...toDish(dish), lastPosted: null, liveListingId: null };
  });
}
