import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { MAX_PHOTO_PIXELS, PHOTO_WIDTHS, type PhotoWidth } from '#domain/photos';
import { AppError } from '../../common/errors.ts';
import { decodeHeic } from './decode-heic.ts';
import { LARGEST_WIDTH } from './photo-files.ts';

export interface Rendition {
  width: PhotoWidth;
  webp: Buffer;
}

// Only these decoders ever see an upload. sharp would otherwise also parse SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}`),
});
sharp.cache(false);

/** Decoding can take several bytes a pixel, so large photos go one at a time, in their own queue. */
const LARGE_PIXELS = 16_000_000;
const queues = { ordinary: pLimit(2), large: pLimit(1) };

/** The photo at each width: upright, in sRGB and without metadata. */
export async function renderPhoto(path: string): Promise<Rendition[]> {
  // These limits are lifted for the header alone, which a phone's tiled HEIC can exceed.
  const header = await sharp(path, { limitInputPixels: false, unlimited: true })
    .metadata()
    .catch(() => {
      throw new AppError('unsupported_media', 'Choose a JPEG, PNG, WebP, HEIC, AVIF or GIF photo.');
    });
  const pixels = header.width * header.height;
  if (pixels > MAX_PHOTO_PIXELS) {
    const limit = `${MAX_PHOTO_PIXELS / 1_000_000} megapixels`;
    throw new AppError('too_large', `That photo is too large. The limit is ${limit}.`);
  }
  const queue = pixels > LARGE_PIXELS || isHeic(header) ? queues.large : queues.ordinary;
  return queue(async () => encode(await decode(path, header))).catch(() => {
    throw new AppError(
      'unsupported_media',
      "That photo is damaged and can't be read. Try another.",
    );
  });
}

function isHeic({ compression }: Metadata): boolean {
  return compression === 'hevc';
}

async function decode(path: string, header: Metadata): Promise<Sharp> {
  // Some phones write JPEGs that draw harmless warnings, so only errors count.
  if (!isHeic(header)) return sharp(path, { failOn: 'error', autoOrient: true });
  const { data, width, height } = await decodeHeic(path);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function encode(photo: Sharp): Promise<Rendition[]> {
  const { data, info } = await shrink(photo, LARGEST_WIDTH)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const renditions: Rendition[] = [];
  // One after another, which leaves threads free for file and DNS work.
  for (const width of PHOTO_WIDTHS) {
    const webp = await shrink(sharp(data, { raw }), width).webp({ effort: 3 }).toBuffer();
    renditions.push({ width, webp });
  }
  return renditions;
}

function shrink(photo: Sharp, width: number): Sharp {
  return photo.resize({ width, height: 3 * width, fit: 'inside', withoutEnlargement: true });
}
