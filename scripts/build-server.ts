import { globSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run-tool.ts';

/** Node does not run TypeScript under node_modules, so the package holds the server as a bundle. */
export async function buildServer(): Promise<string> {
  const outdir = join(ROOT, 'dist/server');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts', ...globSync('server/**/*.worker.ts', { cwd: ROOT })],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node24',
  });
  return join(outdir, 'main.js');
}
