import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from '../common/logger.js';
import { OperatorError } from '../common/process.js';
import { createWorkerLogger } from '../jobs/worker-logger.js';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, the job queue's included, and returns the names of the project's own. */
export function migrateDatabase(databaseUrl: string, logger: Logger): Promise<string[]> {
  return withConnection(databaseUrl, async (dbClient) => {
    await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    return migrations.map(({ name }) => name);
  });
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await withConnection(databaseUrl, async (client) => {
    const { rowCount } = await client.query(`SELECT 1 WHERE to_regclass('migrations') IS NOT NULL`);
    if (rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
    return rows.map(({ name }) => name);
  });
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => basename(fileName, '.sql'));
  const pendingNames = names.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new OperatorError(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`);
  }
}
