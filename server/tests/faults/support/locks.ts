import pg from 'pg';
import { expect } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../../support/database.js';

export const BLOCKED_KEY = 'blocked';

/** Runs `sql` in a transaction that stays open until `release`. */
export async function holdLock(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: 'lock-holder' });
  await client.connect();
  const { rows } = await client.query('SELECT pg_backend_pid() AS pid');
  await client.query('BEGIN');
  await client.query(sql, values);

  async function countWaiters() {
    const { rowCount } = await runMaintenanceQuery(
      'SELECT FROM pg_stat_activity WHERE datname = $1 AND $2 = ANY(pg_blocking_pids(pid))',
      [getDatabaseName(databaseUrl), rows[0].pid],
    );
    return rowCount;
  }

  return {
    countWaiters,
    waitForWaiter: () => expect.poll(countWaiters).toBeGreaterThan(0),
    release: () => client.end(),
  };
}

/**
 * Keeps the member's post with `BLOCKED_KEY` in flight, at the point where it holds its locks and has used its quota:
 * an uncommitted row with the same key makes its INSERT wait.
 */
export function blockPosting(databaseUrl: string, userId: string) {
  return holdLock(
    databaseUrl,
    `INSERT INTO posts (rest_area_id, user_id, kind, idempotency_key, created_at, updated_at)
     VALUES ('daikoku', $1, 'chat', $2, now(), now())`,
    [userId, BLOCKED_KEY],
  );
}
