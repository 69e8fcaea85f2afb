import { createLogger } from '../common/logger.js';
import { OperatorError, runEntryPoint } from '../common/process.js';
import { uuidSchema } from '../common/schemas.js';
import { systemClock } from '../common/time.js';
import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { assertDatabaseMigrated } from '../db/migrations.js';
import { changeRole } from '../moderation/role-service.js';

const USAGE = `Usage: npm run grant-admin -- <member id> [--revoke]
The app shows a signed-in member their id.`;

await runEntryPoint(async () => {
  const [idArgument, flag] = process.argv.slice(2);
  const userId = uuidSchema.safeParse(idArgument).data;
  if (!userId || (flag !== undefined && flag !== '--revoke')) throw new OperatorError(USAGE);

  const config = parseConfig(databaseConfigSchema, process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const db = createDatabase(config, createLogger('warn'));
  const role = flag ? 'member' : 'admin';
  const user = await changeRole({ db, clock: systemClock }, userId, role).finally(() => db.close());
  if (!user) throw new OperatorError(`No member has the id ${userId}.`);
  console.log(`${user.nickname} (${userId}) now has the role "${role}".`);
});
