import { destination, type Logger, pino } from 'pino';
import type { Config } from './config.ts';

export type { Logger };

/** Database errors carry row values in `detail` and `params`, so only these parts are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(config: Config): Logger {
  const options = { level: config.LOG_LEVEL, serializers: { err: describeError } };
  // Buffered, so that a line for each request does not cost a system call each.
  const logsRequests = ['debug', 'info'].includes(config.LOG_LEVEL);
  const buffering = logsRequests && { minLength: 8192, periodicFlush: 200 };
  return pino(options, destination({ sync: false, ...buffering }));
}
