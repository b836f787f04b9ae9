import type { Routes } from '../common/routing.ts';
import { checkDatabase } from '../services/system/check-database.ts';
import { describeApp } from '../services/system/describe-app.ts';
import { moveClock } from '../services/system/move-clock.ts';
import { watchBacklogs } from '../services/system/watch-backlogs.ts';

export const systemRoutes: Routes = (route, ctx) => {
  watchBacklogs(ctx);

  route('GET /metrics', ({ reply }) => {
    void reply.type(ctx.metrics.contentType);
    return ctx.metrics.metrics();
  });
  route('GET /health', async () => {
    await checkDatabase(ctx);
    return { status: 'ok' as const };
  });
  route('GET /health/live', () => ({ status: 'ok' as const }));
  route('GET /config', () => describeApp(ctx));
  route('GET /openapi.json', ({ request }) => ({ ...request.server.swagger() }));
  route('POST /demo/clock', async ({ body }) => ({
    now: (await moveClock(ctx, body.now)).toISOString(),
  }));
};
