// node server/test/long/fuzz.ts [count] [seed]
import { contract } from '#domain/api/contract';
import { startPostgres } from '../../../scripts/throwaway-postgres.ts';
import { fuzz } from '../fuzz/run.ts';
import { Client } from '../support/client.ts';
import { spawnServer } from '../support/server-process.ts';
import { freshStorage } from '../support/storage.ts';

const [count = 100_000, seed = 1] = process.argv.slice(2).map(Number);
const OPERATOR_SECRET = 'an-operator-secret-for-fuzzing';

const postgres = await startPostgres({ durable: false });
const storage = await freshStorage({});
let server;
try {
  server = await spawnServer({
    ...storage.settings,
    DATABASE_URL: postgres.url,
    NODE_OPTIONS: '--max-old-space-size=512',
    SAMPLE_DATA: 'off',
    LOG_LEVEL: 'warn',
    OPERATOR_SECRET,
  });
  const { faults, statuses, succeeded } = await fuzz(
    { url: server.url, operator: new Client(server.url, OPERATOR_SECRET) },
    {
      count,
      seed,
      connections: 8,
      onProgress(sent, { faults }) {
        if (sent % 10_000 === 0) console.log(`${sent} requests, ${faults.length} faults`);
      },
    },
  );
  const logged = server
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  for (const [, same] of Map.groupBy(faults, ({ name, status }) => `${name} ${status}`)) {
    console.log(`${same.length} × ${JSON.stringify(same[0]).slice(0, 700)}`);
  }
  for (const [, same] of Map.groupBy(logged, (line) => JSON.parse(line).err?.stack.slice(0, 60))) {
    console.log(`${same.length} × ${same[0].slice(0, 2000)}`);
  }
  console.log('Replies by status:', statuses);
  console.log(
    'Never succeeded:',
    Object.keys(contract).filter((name) => !succeeded.has(name)),
  );
  console.log(
    `${count} requests from seed ${seed}: ${faults.length} faults, ${logged.length} logged warnings`,
  );
  process.exitCode = faults.length + logged.length > 0 ? 1 : 0;
} finally {
  await server?.kill();
  await Promise.all([postgres.remove(), storage.remove()]);
}
