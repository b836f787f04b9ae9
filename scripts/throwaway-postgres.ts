import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { postgresBinDir } from './system-tools.ts';

export interface ThrowawayPostgres {
  url: string;
  binDir: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart: () => Promise<void>;
  remove: () => Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** A PostgreSQL server in a temporary folder, on a free loopback port. */
export async function startPostgres({
  durable = true,
  settings = [] as string[],
} = {}): Promise<ThrowawayPostgres> {
  const binDir = postgresBinDir();
  const folder = await mkdtemp(join(tmpdir(), 'dinner-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(binDir, program), ['-D', folder, ...args], {
      cwd: folder,
      ...user,
    });
  };
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...(durable ? [] : ['fsync=off', 'full_page_writes=off']),
    ...settings,
  ].map((setting) => `-c ${setting}`);
  const start = (): Promise<void> =>
    run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  const crash = (): Promise<void> => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    binDir,
    crashAndRestart: () => crash().then(start),
    remove: () => crash().then(() => rm(folder, { recursive: true, force: true })),
  };
}
