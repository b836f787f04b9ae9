import { PHOTO_WIDTHS } from '#domain/photos';
import type { Job } from '../../common/background.ts';

export const LARGEST_WIDTH = Math.max(...PHOTO_WIDTHS);

export function photoFileName(photoId: string, width: number): string {
  return `${photoId}-${width}.webp`;
}

export const removePhotoFiles: Job<{ id: string }> = {
  name: 'remove-photo-files',
  retries: 200,
  async run({ photoStore }, { id }) {
    await Promise.all(PHOTO_WIDTHS.map((width) => photoStore.remove(photoFileName(id, width))));
  },
};
