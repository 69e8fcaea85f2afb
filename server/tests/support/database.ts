import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { replaceDatabaseName } from '../../dev/database.js';
import { withConnection } from '../../src/db/connection.js';

/** Returns the URL of a database that does not exist yet, and that is dropped at the end of the run. */
export function createDatabaseUrl() {
  return replaceDatabaseName(inject('maintenanceUrl'), `${inject('templateName')}_${randomBytes(4).toString('hex')}`);
}

export function getDatabaseName(databaseUrl: string) {
  return new URL(databaseUrl).pathname.slice(1);
}

export function runMaintenanceQuery(sql: string, values?: unknown[]) {
  return withConnection(inject('maintenanceUrl'), (client) => client.query(sql, values));
}

/** Returns the URL of a new, migrated database. */
export async function createTestDatabase() {
  const databaseUrl = createDatabaseUrl();
  await runMaintenanceQuery(`CREATE DATABASE ${getDatabaseName(databaseUrl)} TEMPLATE ${inject('templateName')}`);
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string) {
  await runMaintenanceQuery(`DROP DATABASE ${getDatabaseName(databaseUrl)} WITH (FORCE)`);
}
