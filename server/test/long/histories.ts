// The model-based money test at length: node server/test/long/histories.ts [count] [seed]
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { makePostgresTemplate } from '../support/templates.ts';

const BATCH_SIZE = 200;
const [count = 10_000, seed = 1] = process.argv.slice(2).map(Number);
const started = performance.now();
const { templates, remove } = await makePostgresTemplate();
const workers = new Piscina({
  filename: new URL('../money/run-histories.ts', import.meta.url).href,
  name: 'runHistories',
  maxThreads: Math.min(availableParallelism(), 8),
});

const seen = {};
const failures = [];
try {
  const batches = Array.from({ length: Math.ceil(count / BATCH_SIZE) }, async (_, batch) => {
    const result = await workers.run({
      ...templates,
      seed: `${seed}/${batch}`,
      count: Math.min(BATCH_SIZE, count - batch * BATCH_SIZE),
    });
    for (const [name, times] of Object.entries(result.seen)) seen[name] = (seen[name] ?? 0) + times;
    failures.push(...result.failures);
    console.log(`${seen.histories} of ${count} histories, ${failures.length} failed`);
  });
  await Promise.all(batches);
} finally {
  await workers.destroy();
  await remove();
}

console.table(seen);
for (const failure of failures.slice(0, 5)) console.error(`\n${failure}`);
console.log(`${failures.length} failed, in ${Math.round((performance.now() - started) / 1000)} s`);
process.exitCode = failures.length > 0 ? 1 : 0;
