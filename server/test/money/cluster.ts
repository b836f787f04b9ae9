import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, startPostgres } from '../../../scripts/throwaway-postgres.ts';
import { Client } from '../support/client.ts';
import { spawnServer } from '../support/server-process.ts';

const PATIENCE_MS = 180_000;

/** Three server processes on one durable PostgreSQL, which can be hurt and called through. */
export async function startCluster(settings, random) {
  const postgres = await startPostgres();
  const ports = [];
  while (ports.length < 3) ports.push(...new Set([await freePort()]).difference(new Set(ports)));
  const urls = ports.map((port) => `http://127.0.0.1:${port}`);
  const start = (index) =>
    spawnServer({ ...settings, DATABASE_URL: postgres.url, PORT: String(ports[index]) });
  const started = await Promise.allSettled(ports.map((_, index) => start(index)));
  const servers = started.map(({ value }) => value);
  const problems = [];
  const counts = { kills: 0, databaseRestarts: 0, retries: 0 };

  async function kill(server) {
    if ((await server.kill('SIGKILL')) === null) return;
    problems.push(`A server stopped by itself:\n${server.output().slice(-2000)}`);
  }

  async function stop() {
    await Promise.all(servers.filter(Boolean).map(kill));
    await postgres.remove();
  }

  /** As the app does: after no reply or a 5xx it asks again, and any server may answer. */
  async function call(token, name, input?) {
    const giveUpAt = Date.now() + PATIENCE_MS;
    while (Date.now() < giveUpAt) {
      const client = new Client(random.pick(urls), token);
      const reply = await client.request(name, input).catch(() => undefined);
      if (reply?.status < 500) return reply.body;
      if (reply?.status === 500) problems.push(`${name} gave 500:\n${lastError(client.baseUrl)}`);
      counts.retries += 1;
      await sleep(random.between(20, 200));
    }
    throw new Error(`${name} never got an answer`);
  }

  const lastError = (url) =>
    servers[urls.indexOf(url)]
      .output()
      .split('\n')
      .findLast((line) => line.includes('A request failed'));

  const failed = started.find(({ reason }) => reason);
  if (failed) await stop().then(() => Promise.reject(failed.reason));

  return {
    databaseUrl: postgres.url,
    urls,
    problems,
    counts,
    call,
    stop,
    async killOne() {
      const index = random.between(0, 2);
      await kill(servers[index]);
      counts.kills += 1;
      servers[index] = await start(index);
    },
    async crashDatabase() {
      await postgres.crashAndRestart();
      counts.databaseRestarts += 1;
    },
    /** Returns once every server has the new time, while what is due may still be running. */
    async setClock(now: Date) {
      await Promise.all(
        urls.map(async (url) => {
          const client = new Client(url);
          const isSet = async () => {
            const config = await client.call('GET /config').catch(() => undefined);
            return Math.abs(Date.parse(config?.now) - now.getTime()) < PATIENCE_MS;
          };
          do {
            const moving = client.request('POST /demo/clock', { body: { now } });
            await Promise.race([moving.catch(() => sleep(200)), sleep(1000)]);
          } while (!(await isSet()));
        }),
      );
    },
  };
}
