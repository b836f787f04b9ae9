import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '#domain/time';
import type { Context } from '../../common/context.ts';
import { notFound } from '../../common/errors.ts';
import { countUse, type RateLimit } from '../../common/rate-limiter.ts';
import { isVisibleUser } from '../people/visibility.ts';
import { renderPhoto } from './render-photo.ts';
import { storePhoto } from './store-photo.ts';

export const PHOTOS_PER_USER: RateLimit = {
  name: 'photos',
  max: 100,
  windowMs: HOUR,
  message: "That's a lot of photos in one hour. Wait a while and try again.",
};

export async function uploadPhoto(
  ctx: Context,
  ownerId: string,
  upload: Uint8Array,
  sharedWith?: string,
): Promise<{ url: string }> {
  if (sharedWith) {
    await ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', sharedWith)
      .where(isVisibleUser(ownerId))
      .executeTakeFirstOrThrow(notFound);
  }
  await countUse(ctx, PHOTOS_PER_USER, ownerId);
  // Uploads wait for their turn on disk, so that a burst of them takes no memory.
  await using folder = await mkdtempDisposable(join(tmpdir(), 'dinner-upload-'));
  const path = join(folder.path, 'photo');
  await writeFile(path, upload);
  return { url: await storePhoto(ctx, { ownerId, sharedWith }, await renderPhoto(path)) };
}
