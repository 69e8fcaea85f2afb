import type { IdTokenVerifier } from './auth/id-token-verifier.js';
import type { Logger } from './common/logger.js';
import type { Clock } from './common/time.js';
import type { ServerConfig } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { createAddressLimiter, type AddressLimiter } from './http/address-limiter.js';
import type { MediaStore } from './media/media-store.js';
import type { PushGateway } from './notifications/push-gateway.js';
import type { Reward, Subscription, Verifier } from './premium/verifiers.js';
import { createRestAreaCache, type RestAreaCache } from './rest-areas/cache.js';

/** What each entry point chooses: real adapters in production, stand-ins in development and tests. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  idTokenVerifier: IdTokenVerifier;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  receiptVerifier: Verifier<Subscription>;
  rewardVerifier: Verifier<Reward>;
}

/** The dependencies of routes, socket handlers and jobs. A process has one instance. */
export interface Services extends Adapters {
  config: ServerConfig;
  db: Database;
  restAreaCache: RestAreaCache;
  addressLimiter: AddressLimiter;
}

export function createServices(config: ServerConfig, adapters: Adapters): Services {
  const db = createDatabase(config, adapters.logger);
  return {
    ...adapters,
    config,
    db,
    restAreaCache: createRestAreaCache(db, adapters.clock),
    addressLimiter: createAddressLimiter(config),
  };
}
