import { MAX_PHOTO_BYTES } from '#domain/photos';
import { ApiError } from './api-error';

/** Enough for the widest size that the server keeps, in a portrait photo too. */
const LONGEST_SIDE = 1920;
const JPEG_QUALITY = 0.85;

/** Redraws a photo as an upright JPEG that is quick to send and has no metadata. */
export async function shrinkPhoto(file: Blob): Promise<Blob> {
  if (file.size > MAX_PHOTO_BYTES) {
    const limit = `${MAX_PHOTO_BYTES / 1024 ** 2} MB`;
    throw new ApiError('too_large', `That photo is too large. Choose one under ${limit}.`);
  }
  const image = await createImageBitmap(file).catch(() => undefined);
  if (image) return redraw(image);
  // Only Safari reads HEIC, but the server does too. Its type is often missing, unlike this mark.
  if ((await file.slice(4, 8).text()) === 'ftyp') return file;
  throw new ApiError('unsupported_media', 'That file isn’t a photo. Choose a JPEG, PNG or HEIC.');
}

function redraw(image: ImageBitmap): Promise<Blob> {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
