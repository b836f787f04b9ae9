import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';
import { MAX_PHOTO_PIXELS } from '#domain/photos';

const images = await decodeHeic.all({ buffer: await readFile(workerData as string) });
// The package's types leave out the size.
const [image] = images as ((typeof images)[number] & { width: number; height: number })[];
// The first image of a file need not be the one whose header was checked.
if (!image || image.width * image.height > MAX_PHOTO_PIXELS) throw new Error('Unusable HEIC');
const pixels = await image.decode();
parentPort?.postMessage(pixels, [pixels.data.buffer as ArrayBuffer]);
