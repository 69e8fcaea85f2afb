import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../common/logger.js';

/** graphile-worker reports each completed job at its info level, which is debug output here. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
