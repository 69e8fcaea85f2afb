import { parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import { repeatUntilAborted } from '../common/repeat.js';
import { DAY_MS, SECOND_MS } from '../common/time.js';
import { createPool } from '../db/pool.js';
import type { Services } from '../services.js';
import { jobs } from './registry.js';
import { createWorkerLogger } from './worker-logger.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = SECOND_MS;

interface Worker {
  /** Waits for the jobs that are running. */
  stop(): Promise<void>;
}

export function createRunnerOptions(services: Services): RunnerOptions {
  return {
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run(services)])),
  };
}

async function runQueue(services: Services, pgPool: pg.Pool, signal: AbortSignal): Promise<void> {
  // Occurrences missed during downtime are merged into one run, through the job key.
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { backfillPeriod: DAY_MS, jobKey: `cron:${name}` } }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(services),
    pgPool,
    parsedCronItems: parseCronItems(cronItems),
    // If a job's result cannot be written, a batch stops the runner. Unbatched, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  let stopped: Promise<void> | undefined;
  const stopRunner = (): void => {
    stopped = runner.stop().catch((error: unknown) => services.logger.warn({ err: error }, 'job queue stop failed'));
  };
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  try {
    await runner.promise;
    await stopped;
  } finally {
    signal.removeEventListener('abort', stopRunner);
  }
}

/** Runs queued, cron and interval jobs. The queue's runner exits on some database failures, and is then restarted. */
export function startWorker(services: Services): Worker {
  const { config, logger } = services;
  // graphile-worker returns a connection to the pool even after a timeout, so only its maximum lifetime removes a broken one.
  const maxLifetimeSeconds = (2 * config.DATABASE_TIMEOUT_MS) / SECOND_MS;
  const pgPool = createPool(config, logger, { max: CONCURRENCY, maxLifetimeSeconds });
  const controller = new AbortController();
  const { signal } = controller;
  const startLoop = (name: string, delayMs: number, work: () => Promise<void>): Promise<void> =>
    repeatUntilAborted(work, {
      delayMs,
      signal,
      onError: (error) => logger.error({ err: error, name }, 'background work failed'),
    });

  const loops = [
    startLoop('job-queue', RESTART_DELAY_MS, () => runQueue(services, pgPool, signal)),
    ...jobs.flatMap((job) => (job.intervalMs ? [startLoop(job.name, job.intervalMs, () => job.run(services))] : [])),
  ];

  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
      await pgPool.end();
    },
  };
}
