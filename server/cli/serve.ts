import { SECOND } from '#domain/time';
import type { Config } from '../common/config.ts';
import { startServer } from '../start.ts';

/** Below the 30 seconds after which most supervisors kill a process. */
const SHUTDOWN_LIMIT = 25 * SECOND;

export async function serve(config: Config): Promise<void> {
  const isDemo = config.MODE === 'demo';
  if (isDemo) console.log(`Opening ${config.DATABASE_URL ? 'PostgreSQL' : config.DATA_DIR}…`);
  const { url, ctx, stop } = await startServer(config);

  let stopping: Promise<void> | undefined;
  const shutDown = (): void => {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT).unref();
    stopping ??= stop().then(() => process.exit(0));
  };
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(event, shutDown);
  // The launcher was killed, and whoever did that meant this process.
  process.on('disconnect', () => process.exit(1));

  const announcement = `Home Dinner Sharing is at ${url}`;
  if (isDemo) console.log(`${announcement} (demo: no real money)`);
  else ctx.log.child({}, { level: 'info' }).info(`${announcement} (live)`);
}
