// Plain JavaScript with no dependencies, because it must run on whichever Node the system has.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

/**
 * This Node if it is new enough, or else one from conda-forge, installed once in `folder`.
 * @param {string} folder
 * @returns {{ node: string, env: NodeJS.ProcessEnv }}
 */
export function findNode(folder) {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 24 || (major === 24 && minor >= 15)) {
    return { node: process.execPath, env: process.env };
  }
  const node = join(folder, 'bin', 'node');
  if (!existsSync(node)) {
    console.error(`Node ${process.versions.node} is too old; fetching Node 24 into ${folder}…`);
    const create = ['create', '-qy', '-p', folder, '-c', 'conda-forge', 'nodejs>=24.15,<25'];
    if (spawnSync('micromamba', create, { stdio: ['ignore', 'ignore', 'inherit'] }).status !== 0) {
      console.error('Install Node 24.15 or later (https://nodejs.org) and try again.');
      process.exit(1);
    }
  }
  const PATH = [dirname(node), process.env['PATH']].join(delimiter);
  return { node, env: { ...process.env, PATH } };
}

/**
 * Runs a script on that Node in place of this process: signals go to it, and its exit is ours.
 * @param {{ node: string, env: NodeJS.ProcessEnv }} runtime
 * @param {string[]} args
 * @returns {void}
 */
export function handOver({ node, env }, args) {
  // The channel closes even if this process is killed, which tells a server to stop as well.
  const child = spawn(node, args, { env, stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}
