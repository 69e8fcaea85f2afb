import type { Queryable } from '../db/database.js';
import type { Services } from '../services.js';

export interface Job {
  name: string;
  /** A crontab expression in UTC. Each occurrence runs in one process. */
  cron?: string;
  /** For periods under a minute. Runs in every process, so `run` must be safe to run concurrently. */
  intervalMs?: number;
  /** A failed run is retried, so `run` must be idempotent. */
  run(services: Services): Promise<void>;
}

interface EnqueueOptions {
  /** Relative, because the queue schedules by the database's time and not by the injected clock. */
  delayMs?: number;
  /** Replaces the pending job that has the same key. */
  jobKey?: string;
}

/** Pass the transaction of the cause, so that the job exists if and only if the cause is committed. */
export async function enqueueJob(
  db: Queryable,
  name: string,
  { delayMs = 0, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await db.query(`SELECT graphile_worker.add_job($1, run_at := now() + $2 * interval '1 ms', job_key := $3)`, [
    name,
    delayMs,
    jobKey,
  ]);
}
