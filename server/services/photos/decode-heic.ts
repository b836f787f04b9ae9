import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '#domain/time';

interface Pixels {
  /** Four bytes each: red, green, blue and alpha. */
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** sharp lacks this codec. It takes seconds, so it gets a thread, whose end frees its memory. */
export async function decodeHeic(path: string): Promise<Pixels> {
  const script = new URL(`decode-heic.worker${extname(import.meta.url)}`, import.meta.url);
  // Without `stdout`, the decoder's complaints would land in the server's structured log.
  const worker = new Worker(script, { workerData: path, stdout: true });
  try {
    const posted = await once(worker, 'message', { signal: AbortSignal.timeout(2 * MINUTE) });
    return posted[0] as Pixels;
  } finally {
    await worker.terminate();
  }
}
