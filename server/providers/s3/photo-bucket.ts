import { hash, randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import type { ConfigWith } from '../../common/config.ts';
import { vendorFetch } from '../../common/vendor-fetch.ts';
import type { PhotoStore } from '../../interfaces/photo-store.ts';

export function createPhotoBucket(config: ConfigWith<'s3'>): PhotoStore {
  const signer = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });

  /** The reply's bytes, or nothing if there is no such object. */
  async function call(method: string, name: string, webp?: Buffer): Promise<Buffer | undefined> {
    const request = await signer.sign(`${config.S3_BUCKET_URL}/${name}`, {
      method,
      body: webp && new Uint8Array(webp),
      headers: webp && {
        'content-type': 'image/webp',
        'x-amz-content-sha256': hash('sha256', webp),
      },
    });
    const response = await vendorFetch(request).catch((cause: unknown) => {
      throw new Error('The photo bucket does not answer. Check S3_BUCKET_URL.', { cause });
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1] ?? response.status;
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw new Error(
      `The photo bucket refused a ${method} (${code}). Check the S3_ settings and the key's rights.`,
    );
  }

  return {
    async put(name, webp) {
      await call('PUT', name, webp);
    },

    get: (name) => call('GET', name),

    async remove(name) {
      await call('DELETE', name);
    },

    async probe() {
      const name = `probe-${randomUUID()}`;
      await call('PUT', name, Buffer.alloc(1));
      await call('GET', name);
      await call('DELETE', name);
    },
  };
}
