import { PHOTO_URL_PREFIX } from '#domain/photos';
import { invalidField } from '../../common/errors.ts';
import type { Db } from '../../db/schema.ts';

export interface PhotoUse {
  ownerId: string;
  /** The input that an error belongs beside. */
  field: string;
  /** For a chat photo, its recipient. */
  sharedWith?: string;
}

/** Refuses photos that are someone else's, or that were uploaded for another audience. */
export async function requireOwnPhotos(
  db: Db,
  urls: (string | null | undefined)[],
  { ownerId, field, sharedWith }: PhotoUse,
): Promise<void> {
  const ids = urls.flatMap((url) => (url ? [url.slice(PHOTO_URL_PREFIX.length)] : []));
  if (ids.length === 0) return;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', ownerId)
    .where('sharedWith', 'is not distinct from', sharedWith ?? null)
    // Keeps the sweep for orphans off them until the caller's transaction has put them to use.
    .forKeyShare()
    .execute();
  if (photos.length < new Set(ids).size) throw invalidField(field, 'Upload the photo again.');
}
