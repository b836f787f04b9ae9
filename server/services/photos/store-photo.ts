import { randomUUID } from 'node:crypto';
import { PHOTO_URL_PREFIX } from '#domain/photos';
import type { Context } from '../../common/context.ts';
import { reportOutage } from '../../common/report-outage.ts';
import { photoFileName } from './photo-files.ts';
import type { Rendition } from './render-photo.ts';

/** Gives the photo's URL. */
export async function storePhoto(
  ctx: Context,
  audience: { ownerId: string; sharedWith?: string },
  renditions: Rendition[],
): Promise<string> {
  const id = randomUUID();
  // The row comes first, so that the sweep for orphans finds whatever a crash leaves behind.
  await ctx.db
    .insertInto('photos')
    .values({ id, ...audience, createdAt: ctx.clock.now() })
    .execute();
  await Promise.all(
    renditions.map(({ width, webp }) => ctx.photoStore.put(photoFileName(id, width), webp)),
  ).catch(reportOutage(ctx));
  return PHOTO_URL_PREFIX + id;
}
