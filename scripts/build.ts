import { buildWebApp } from './build-app.ts';
import { buildServer } from './build-server.ts';

await buildWebApp();
await buildServer();
