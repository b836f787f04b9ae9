import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs one of the project's tools, and ends this process if it fails. */
export function runTool(tool: string, args: string[], { isQuiet = false } = {}): void {
  const { status, stdout, stderr } = spawnSync(join(ROOT, 'node_modules/.bin', tool), args, {
    cwd: ROOT,
    stdio: isQuiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
  });
  if (status === 0) return;
  if (isQuiet) console.error(stdout, stderr);
  process.exit(status ?? 1);
}
