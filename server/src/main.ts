import { createGoogleIdTokenVerifier } from './auth/id-token-verifier.js';
import { createLogger } from './common/logger.js';
import { runEntryPoint } from './common/process.js';
import { systemClock } from './common/time.js';
import { parseConfig, productionConfigSchema } from './config.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createFileMediaStore } from './media/media-store.js';
import { createLoggingPushGateway } from './notifications/push-gateway.js';
import { refusingVerifier } from './premium/verifiers.js';
import { runServer } from './server.js';
import { createServices } from './services.js';

await runEntryPoint(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const services = createServices(config, {
    clock: systemClock,
    logger,
    idTokenVerifier: createGoogleIdTokenVerifier(config.GOOGLE_CLIENT_IDS),
    mediaStore: createFileMediaStore(config.MEDIA_DIRECTORY),
    pushGateway: createLoggingPushGateway(logger),
    receiptVerifier: refusingVerifier,
    rewardVerifier: refusingVerifier,
  });
  await runServer(services);
});
