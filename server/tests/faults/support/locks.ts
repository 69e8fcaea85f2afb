import pg from 'pg';
import { expect } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../../support/database.js';

export const BLOCKED_KEY = 'blocked';

/**
 * Keeps the member's post with `BLOCKED_KEY` in flight until `release`, at the point where it holds its locks and has
 * used its quota: an uncommitted row with the same key makes its INSERT wait.
 */
export async function blockPosting(databaseUrl: string, userId: string) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: 'lock-holder' });
  await client.connect();
  await client.query('BEGIN');
  const { rows } = await client.query(
    `INSERT INTO posts (rest_area_id, user_id, kind, idempotency_key, created_at, updated_at)
     VALUES ('daikoku', $1, 'chat', $2, now(), now())
     RETURNING pg_backend_pid() AS pid`,
    [userId, BLOCKED_KEY],
  );

  async function countWaiters() {
    const { rowCount } = await runMaintenanceQuery(
      'SELECT FROM pg_stat_activity WHERE datname = $1 AND $2 = ANY(pg_blocking_pids(pid))',
      [getDatabaseName(databaseUrl), rows[0].pid],
    );
    return rowCount;
  }

  return {
    countWaiters,
    waitForWaiter: () => expect.poll(countWaiters).toBe(1),
    release: () => client.end(),
  };
}
