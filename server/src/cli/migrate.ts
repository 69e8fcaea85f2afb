import { createLogger } from '../common/logger.js';
import { runEntryPoint } from '../common/process.js';
import { databaseConfigSchema, parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const names = await migrateDatabase(DATABASE_URL, createLogger('warn'));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No pending migrations.');
});
