import { join } from 'node:path';
import { ROOT, runTool } from './run-tool.ts';
import { aptInstall, findChromium } from './system-tools.ts';

const STEPS: Record<string, () => unknown> = {
  format: () => runTool('prettier', ['--check', '--log-level=warn', '.']),
  // The app's types and templates are checked by its build.
  types: () => runTool('tsc', ['-p', 'tsconfig.server.json']),
  imports: () => runTool('depcruise', ['domain', 'server', 'src']),
  lint: () => runTool('eslint', ['--max-warnings=0', '.']),
  build: () => import('./build.ts'),
  server: () => runTool('vitest', ['run']),
  browser: () => {
    if (!findChromium() && !aptInstall('chromium')) runTool('playwright', ['install', 'chromium']);
    runTool('playwright', ['test']);
  },
};

const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !(name in STEPS));
if (unknown) {
  console.error(`There is no step "${unknown}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

// The tests start the server over a hundred times.
process.env['NODE_COMPILE_CACHE'] ??= join(ROOT, 'node_modules/.cache/compiled');

for (const [name, run] of Object.entries(STEPS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  console.log(`\n▶ ${name}`);
  const start = performance.now();
  await run();
  console.log(`✓ ${name} (${Math.round((performance.now() - start) / 1000)} s)`);
}
