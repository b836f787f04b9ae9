import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run-tool.ts';

/** In a checkout, settings may come from `.env`, and the data stays beside the code. */
export function useCheckoutSettings(): void {
  const file = join(ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
  if (!process.env['DATA_DIR']?.trim()) process.env['DATA_DIR'] = join(ROOT, '.data');
}
