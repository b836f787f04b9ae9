import { sql } from 'kysely';
import { PHOTO_URL_PREFIX } from '#domain/photos';
import { before, DAY, HOUR } from '#domain/time';
import type { Context, Sweep } from '../../common/context.ts';
import { erasePhotos } from '../photos/erase-photos.ts';

/** A draft or an offline outbox can hold a photo for days before anything refers to it. */
const GRACE = 30 * DAY;
const BATCH_SIZE = 200;

const url = sql<string>`(${PHOTO_URL_PREFIX}::text || photos.id)`;

const isInUse = sql<boolean>`(
  exists (select from users where id = photos.owner_id and photo_url = ${url})
  or exists (select from dishes where owner_id = photos.owner_id and ${url} = any(photo_urls))
  or exists (select from listings
    where cook_id = photos.owner_id and dish_snapshot->'photoUrls' @> to_jsonb(${url}))
  or exists (select from warm_notes where author_id = photos.owner_id and photo_url = ${url})
  or exists (select from messages where photo_url = ${url})
  or exists (select from relayed_messages where photo_url = ${url})
  or exists (select from reports where photo_urls @> array[${url}]))`;

export const eraseOrphanedPhotos: Sweep = {
  name: 'erase-orphaned-photos',
  everyMs: HOUR,
  async run(ctx) {
    let checked: number;
    do checked = await checkBatch(ctx);
    while (checked === BATCH_SIZE && !ctx.stopping.aborted);
  },
};

function checkBatch(ctx: Context): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    const now = ctx.clock.now();
    // Locked before the references are read, so that none can be added in between.
    const due = await trx
      .selectFrom('photos')
      .select('id')
      .where(sql`greatest(created_at, checked_at)`, '<', before(now, GRACE))
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .execute();
    if (due.length === 0) return 0;
    const checked = await trx
      .updateTable('photos')
      .set({ checkedAt: now })
      .where(
        'id',
        'in',
        due.map(({ id }) => id),
      )
      .returning([url.as('url'), 'sharedWith', isInUse.as('isInUse')])
      .execute();
    // A hosted chat keeps messages that we cannot see, so its photos stay until their owner goes.
    const orphans = checked.filter(
      (photo) => !photo.isInUse && (photo.sharedWith === null || ctx.chat.isBuiltIn),
    );
    await erasePhotos(
      ctx,
      trx,
      orphans.map((photo) => photo.url),
    );
    return due.length;
  });
}
