import { fileURLToPath } from 'node:url';
import pinoPretty from 'pino-pretty';
import { z } from 'zod';
import { createLogger } from '../src/common/logger.js';
import { runEntryPoint } from '../src/common/process.js';
import { systemClock } from '../src/common/time.js';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createFileMediaStore } from '../src/media/media-store.js';
import { runServer } from '../src/server.js';
import { createServices } from '../src/services.js';
import { ensureDevAccounts } from './accounts.js';
import { createAdjustableClock } from './adjustable-clock.js';
import { createDevApp } from './app.js';
import {
  assertNoRealAccounts,
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  selectLatestChangeTime,
} from './database.js';
import { createFakeIdTokenVerifier } from './fake-id-token-verifier.js';
import { createFakeReceiptVerifier, createFakeRewardVerifier } from './fake-purchase-verifiers.js';
import { createFakePushGateway } from './fake-push-gateway.js';
import { seedSampleData } from './sample-data/seed.js';

const devConfigSchema = serverConfigSchema.extend({
  MEDIA_DIRECTORY: z.string().default(fileURLToPath(new URL('../.media', import.meta.url))),
  SEED_SAMPLE_DATA: z.stringbool().default(true),
});

await runEntryPoint(async () => {
  const config = parseConfig(devConfigSchema, { DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
  const logger = createLogger(config.LOG_LEVEL, pinoPretty({ ignore: 'pid,hostname', singleLine: true, sync: true }));

  await createDatabaseIfMissing(config.DATABASE_URL);
  await assertNoRealAccounts(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);

  const clock = createAdjustableClock(systemClock);
  const pushGateway = createFakePushGateway(clock);
  const services = createServices(config, {
    clock,
    logger,
    idTokenVerifier: createFakeIdTokenVerifier(),
    mediaStore: createFileMediaStore(config.MEDIA_DIRECTORY),
    pushGateway,
    receiptVerifier: createFakeReceiptVerifier(clock),
    rewardVerifier: createFakeRewardVerifier(),
  });
  // An earlier run may have advanced its clock, and the stored posts must not lie in the future.
  clock.advance(Math.max(0, (await selectLatestChangeTime(services.db)).getTime() - Date.now()));
  await ensureDevAccounts(services);
  if (config.SEED_SAMPLE_DATA) await seedSampleData(services);

  await runServer(services, createDevApp(services, { clock, pushGateway }));
});
