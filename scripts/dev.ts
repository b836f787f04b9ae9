import concurrently from 'concurrently';
import { useCheckoutSettings } from './checkout-settings.ts';
import { ROOT } from './run-tool.ts';

useCheckoutSettings();
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output server/main.ts',
      env: { PORT: '3000' },
    },
    { name: 'app', command: 'ng serve' },
  ],
  { cwd: ROOT, killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
