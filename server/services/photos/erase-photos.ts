import { PHOTO_URL_PREFIX } from '#domain/photos';
import type { Context } from '../../common/context.ts';
import type { Db } from '../../db/schema.ts';
import { removePhotoFiles } from './photo-files.ts';

/** The photos stop being served when the transaction commits; their files go soon after. */
export async function erasePhotos(ctx: Context, trx: Db, urls: string[]): Promise<void> {
  const ids = urls.map((url) => url.slice(PHOTO_URL_PREFIX.length));
  const erased = await trx
    .deleteFrom('photos')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .returning('id')
    .execute();
  await ctx.jobs.enqueue(trx, removePhotoFiles, ...erased);
}

/** Erases every photo that a user uploaded. */
export async function erasePhotosOf(ctx: Context, trx: Db, userId: string): Promise<void> {
  const owned = await trx.selectFrom('photos').select('id').where('ownerId', '=', userId).execute();
  await erasePhotos(
    ctx,
    trx,
    owned.map(({ id }) => PHOTO_URL_PREFIX + id),
  );
}
