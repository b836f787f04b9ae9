// Run once for each release: saves a small town, and what its people saw, for later ones to open.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { liveInTown, readTown } from '../support/lived-in-town.ts';
import { runCommand } from '../support/run-command.ts';
import { spawnServer } from '../support/server-process.ts';
import { freshStorage } from '../support/storage.ts';

const { version } = JSON.parse(readFileSync(join(import.meta.dirname, '../../../package.json')));
const file = join(import.meta.dirname, version);
const { settings, remove } = await freshStorage({});
const server = await spawnServer({ ...settings, SAMPLE_DATA: 'off' });
const town = await liveInTown(server);
const seen = await readTown(server, town);
await server.kill('SIGTERM');
const { code, output } = await runCommand(['backup', `${file}.tar.gz`], settings);
if (code === 0) writeFileSync(`${file}.json`, `${JSON.stringify({ town, seen }, null, 2)}\n`);
await remove();
console.log(output);
process.exitCode = code;
