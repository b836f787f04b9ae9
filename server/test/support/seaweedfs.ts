import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { condaTool } from '../../../scripts/system-tools.ts';
import { freePort } from '../../../scripts/throwaway-postgres.ts';

const KEY = { accessKeyId: 'dinner', secretAccessKey: 'a-secret-for-tests' };
const PARTS = ['master', 'volume', 'filer', 's3'];

/** A real S3 server on loopback, which checks signatures, with one empty bucket. */
export async function startSeaweedFs() {
  const weed = join(condaTool('seaweedfs', 'weed'), 'weed');
  const folder = await mkdtemp(join(tmpdir(), 'dinner-s3-'));
  const credentials = [{ accessKey: KEY.accessKeyId, secretKey: KEY.secretAccessKey }];
  const identities = [{ name: 'dinner', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const options = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 20,
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.ip.bind': '127.0.0.1',
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of PARTS) {
    options[`${part}.port`] = await freePort();
    options[`${part}.port.grpc`] = await freePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  // One volume is plenty; by default it makes seven.
  const env = { WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
  const child = spawn(weed, ['server', ...flags], { cwd: folder, env, stdio: 'ignore' });
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
    for (const part of PARTS) {
      await rm(`/tmp/seaweedfs-${part}-grpc-${options[`${part}.port.grpc`]}.sock`, { force: true });
    }
  }

  const bucketUrl = `http://127.0.0.1:${options['s3.port']}/photos`;
  const client = new AwsClient({ ...KEY, service: 's3', region: 'us-east-1', retries: 0 });
  const put = (url: string, body?: string) =>
    client.fetch(url, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  // The gateway answers before there is anywhere to write, so only a stored object means ready.
  for (let tries = 0; !(await put(`${bucketUrl}/ready`, 'yes')); tries++) {
    if (tries === 300 || child.exitCode !== null) {
      await stop();
      throw new Error('SeaweedFS did not start.');
    }
    await put(bucketUrl);
    await sleep(200);
  }
  // Once it has a volume, it holds further writes until it has been up for about 15 seconds.
  await put(`${bucketUrl}/ready`, 'yes');
  return {
    settings: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: KEY.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEY.secretAccessKey,
      S3_REGION: 'us-east-1',
    },
    stop,
  };
}
