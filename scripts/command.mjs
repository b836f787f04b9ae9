#!/usr/bin/env node
// The installed `home-dinner-sharing` command.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { findNode, handOver } from './node-runtime.mjs';

const main = new URL('../dist/server/main.js', import.meta.url);
const runtime = findNode(join(envPaths('home-dinner-sharing', { suffix: '' }).cache, 'node'));

if (runtime.node === process.execPath) await import(main.href);
else handOver(runtime, [fileURLToPath(main), ...process.argv.slice(2)]);
