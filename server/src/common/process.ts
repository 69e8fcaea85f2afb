import type { Logger } from './logger.js';

/** A problem that the operator can fix from the message alone. */
export class OperatorError extends Error {}

/** Runs an entry point. An `OperatorError` is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** From the signal on, the process has `timeoutMs` to exit. An unresponsive database would otherwise block the exit. */
export async function waitForShutdownSignal(logger: Logger, timeoutMs: number): Promise<void> {
  // The listeners stay registered, so that a repeated signal does not interrupt the shutdown.
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info({ signal }, 'shutting down');
  setTimeout(() => {
    logger.error({ timeoutMs }, 'the shutdown exceeded SHUTDOWN_TIMEOUT_MS');
    process.exit(1);
  }, timeoutMs).unref();
}
