import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { freePort } from '../../../scripts/throwaway-postgres.ts';
import { createPhotoFolder } from '../../providers/local/photo-folder.ts';
import { createPhotoBucket } from '../../providers/s3/photo-bucket.ts';
import { colourAt, redThenBlue } from '../support/images.ts';
import { aDiner } from '../support/scenarios.ts';
import { startSeaweedFs } from '../support/seaweedfs.ts';
import { useServer } from '../support/test-server.ts';

/** What both stores must do. */
function behavesAsPhotoStore(server) {
  test('files come back byte for byte, until they are removed', async () => {
    const store = server.ctx.photoStore;
    const files = [1, 1000, 3_000_000].map((size) => [`${randomUUID()}.webp`, randomBytes(size)]);
    await Promise.all(files.map(([name, bytes]) => store.put(name, bytes)));
    for (const [name, bytes] of files) {
      expect((await store.get(name)).equals(bytes)).toBe(true);
      await store.remove(name);
      expect(await store.get(name)).toBeUndefined();
      await store.remove(name);
    }
  });

  test("an upload is served, and leaves the store with its owner's account", async () => {
    const ana = await aDiner(server);
    const { url } = (await ana.upload(await redThenBlue().png().toBuffer())).body;
    const served = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
    expect(await colourAt(served, 0.1, 0.5)).toBe('red');
    const file = `${url.split('/').at(-1)}-1440.webp`;
    expect(await server.ctx.photoStore.get(file)).toEqual(served);

    await ana.call('DELETE /me');
    await server.runDue();
    expect(await server.ctx.photoStore.get(file)).toBeUndefined();
  });

  test('the probe passes', () => expect(server.ctx.photoStore.probe()).resolves.toBeUndefined());
}

describe('a folder', () => {
  behavesAsPhotoStore(useServer());

  test('the probe names a folder that cannot be written', () =>
    expect(createPhotoFolder(import.meta.filename).probe()).rejects.toThrow('cannot be written'));
});

describe('an S3 bucket', () => {
  let s3;
  behavesAsPhotoStore(useServer(async () => (s3 = await startSeaweedFs()).settings));
  afterAll(() => s3?.stop());

  test('it is closed to strangers, and a refusal is never read as a missing photo', async () => {
    expect((await fetch(`${s3.settings.S3_BUCKET_URL}/ready`)).status).toBe(403);
    const wrongKey = createPhotoBucket({ ...s3.settings, S3_SECRET_ACCESS_KEY: 'wrong' });
    await expect(wrongKey.get('ready')).rejects.toThrow('SignatureDoesNotMatch');
    await expect(wrongKey.remove('ready')).rejects.toThrow('SignatureDoesNotMatch');
    await expect(wrongKey.probe()).rejects.toThrow('S3_ settings');

    const S3_BUCKET_URL = `http://127.0.0.1:${await freePort()}/photos`;
    await expect(createPhotoBucket({ ...s3.settings, S3_BUCKET_URL }).probe()).rejects.toThrow(
      'does not answer',
    );
  });
});
