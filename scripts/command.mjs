#!/usr/bin/env node
// The installed `home-dinner-sharing` command.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { HEAP_FLAGS } from './heap-flags.mjs';
import { findNode, handOver } from './node-runtime.mjs';

const main = new URL('../dist/server/main.js', import.meta.url);
const runtime = findNode(join(envPaths('home-dinner-sharing', { suffix: '' }).cache, 'node'));

handOver(runtime, [...HEAP_FLAGS, fileURLToPath(main), ...process.argv.slice(2)]);
