import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/database.js';
import { createLogger } from '../../src/common/logger.js';
import { withConnection } from '../../src/db/connection.js';
import { migrateDatabase } from '../../src/db/migrations.js';

declare module 'vitest' {
  export interface ProvidedContext {
    maintenanceUrl: string;
    templateName: string;
  }
}

/** Migrates one template database, which each test clones. The database named in DATABASE_URL is never touched. */
export async function setup(project: TestProject) {
  const maintenanceUrl = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, 'postgres');
  const templateName = `aiteru_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(maintenanceUrl, templateName);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, createLogger('error'));
  project.provide('maintenanceUrl', maintenanceUrl);
  project.provide('templateName', templateName);

  // Drops the template and every clone that still exists.
  return () =>
    withConnection(maintenanceUrl, async (client) => {
      const { rows } = await client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
        templateName,
      ]);
      for (const { datname } of rows) await client.query(`DROP DATABASE ${datname} WITH (FORCE)`);
    });
}
