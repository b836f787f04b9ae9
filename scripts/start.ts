import { buildWebApp } from './build-app.ts';
import { useCheckoutSettings } from './checkout-settings.ts';

useCheckoutSettings();
await buildWebApp();
await import('../server/main.ts');
