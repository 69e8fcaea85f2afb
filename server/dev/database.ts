import { OperatorError } from '../src/common/process.js';
import { withConnection } from '../src/db/connection.js';
import { getOnlyRow, type Queryable } from '../src/db/database.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/aiteru_dev';

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) throw new OperatorError(`DATABASE_URL must end with a database name, as in ${DEFAULT_DATABASE_URL}.`);
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
  });
}

/** The development entry lets anyone sign in as an administrator, so it must never serve real data. */
export async function assertNoRealAccounts(databaseUrl: string): Promise<void> {
  const hasRealAccount = await withConnection(databaseUrl, async (client) => {
    const usersTable = await client.query(`SELECT 1 WHERE to_regclass('users') IS NOT NULL`);
    if (usersTable.rowCount === 0) return false;
    const realAccounts = await client.query(`SELECT 1 FROM users WHERE google_subject NOT LIKE 'dev:%' LIMIT 1`);
    return realAccounts.rowCount === 1;
  });
  if (hasRealAccount) {
    throw new OperatorError('The database at DATABASE_URL holds a real account. Use another one for development.');
  }
}

export async function selectLatestChangeTime(db: Queryable): Promise<Date> {
  return getOnlyRow(await db.query<{ time: Date }>('SELECT max(last_changed_at) AS time FROM rest_areas')).time;
}

/** The job queue schedules by the database's time, so advancing the clock has to move its pending jobs. */
export async function advanceQueuedJobs(db: Queryable, durationMs: number): Promise<void> {
  await db.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at := run_at - $1 * interval '1 ms')
     FROM graphile_worker.jobs WHERE run_at > now()`,
    [durationMs],
  );
}
