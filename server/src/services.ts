import type { IdTokenVerifier } from './auth/id-token-verifier.js';
import { selectSessions, type Session } from './auth/queries.js';
import type { Logger } from './common/logger.js';
import type { Clock } from './common/time.js';
import type { ServerConfig } from './config.js';
import { createBatchLoader, type BatchLoader } from './db/batch-loader.js';
import { createDatabase, type Database } from './db/database.js';
import { createAddressLimiter, type AddressLimiter } from './http/address-limiter.js';
import type { MediaStore } from './media/media-store.js';
import type { PushGateway } from './notifications/push-gateway.js';
import type { Reward, Subscription, Verifier } from './premium/verifiers.js';
import { createRestAreaCache, type RestAreaCache } from './rest-areas/cache.js';
import { selectLastChangeTimes } from './rest-areas/change-queries.js';

/** Supplied by each entry point: real adapters in production, fakes in development and tests. */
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
  /** By token hash. */
  loadSession: BatchLoader<Session>;
  /** By rest area id. */
  loadLastChangedAt: BatchLoader<Date>;
  restAreaCache: RestAreaCache;
  addressLimiter: AddressLimiter;
}

export function createServices(config: ServerConfig, adapters: Adapters): Services {
  const db = createDatabase(config, adapters.logger);
  return {
    ...adapters,
    config,
    db,
    loadSession: createBatchLoader((tokenHashes) => selectSessions(db, tokenHashes, adapters.clock.now())),
    loadLastChangedAt: createBatchLoader((restAreaIds) => selectLastChangeTimes(db, restAreaIds)),
    restAreaCache: createRestAreaCache(db, adapters.clock),
    addressLimiter: createAddressLimiter(config),
  };
}
