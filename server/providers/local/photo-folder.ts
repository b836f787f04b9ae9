import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStore } from '../../interfaces/photo-store.ts';

export function createPhotoFolder(folder: string): PhotoStore {
  // Nobody learns a photo's URL before this resolves, so a half-written file is never served.
  async function put(name: string, webp: Buffer): Promise<void> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, name), webp, { flush: true });
    // The file's name is only durable once its folder is synced, which Windows does by itself.
    if (process.platform === 'win32') return;
    await using directory = await open(folder);
    await directory.sync();
  }

  const remove = (name: string): Promise<void> => rm(join(folder, name), { force: true });

  return {
    put,
    remove,

    get: (name) =>
      readFile(join(folder, name)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }),

    async probe() {
      const name = `probe-${randomUUID()}`;
      await put(name, Buffer.alloc(1)).catch((cause: unknown) => {
        throw new Error(`Photos cannot be written to ${folder}.`, { cause });
      });
      await remove(name);
    },
  };
}
