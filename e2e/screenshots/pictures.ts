import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const SHEET_WIDTH = 2100;
const GAP = 20;

export const README_PICTURES = [
  { name: 'tour', variant: 'light', scenes: ['tonight', 'reservation', 'collection', 'thread'] },
  { name: 'dark', variant: 'dark', scenes: ['dinner', 'post-form', 'my-listing', 'earnings'] },
];

async function arrange(pictures: (string | Buffer)[], { columns, gap, background }) {
  const { width, height } = await sharp(pictures[0]).metadata();
  const rows = Math.ceil(pictures.length / columns);
  const size = { width: columns * (width + gap) - gap, height: rows * (height + gap) - gap };
  return sharp({ create: { ...size, channels: 4, background } }).composite(
    pictures.map((input, index) => ({
      input,
      left: (index % columns) * (width + gap),
      top: Math.floor(index / columns) * (height + gap),
    })),
  );
}

/** A variant's pictures side by side, as many to a sheet as stay readable. */
export async function writeContactSheets(folder: string, variant, files: string[]) {
  const columns = Math.max(2, Math.floor(SHEET_WIDTH / (variant.width + GAP)));
  const perSheet = columns * Math.max(1, Math.floor(2400 / variant.height));
  await mkdir(folder, { recursive: true });
  for (let start = 0; start < files.length; start += perSheet) {
    const pictures = files.slice(start, start + perSheet);
    const sheet = await arrange(pictures, { columns, gap: GAP, background: '#777' });
    await sheet.jpeg().toFile(join(folder, `${variant.name}-${start / perSheet + 1}.jpg`));
  }
}

async function framed(file: string) {
  const { width, height } = await sharp(file).metadata();
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="36" ${paint}/></svg>`,
    );
  return sharp(file)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#967f70" stroke-width="2"') },
    ])
    .toBuffer();
}

export async function writeReadmePicture(path: string, files: string[]) {
  const phones = await Promise.all(files.map(framed));
  const row = await arrange(phones, { columns: phones.length, gap: 32, background: '#0000' });
  await row.webp({ quality: 70 }).toFile(path);
}
