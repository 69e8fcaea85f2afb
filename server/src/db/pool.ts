import pg from 'pg';
import type { Logger } from '../common/logger.js';
import type { DatabaseConfig } from '../config.js';

/** A pool on which no operation waits longer than DATABASE_TIMEOUT_MS, whatever happens to PostgreSQL or the network. */
export function createPool(config: DatabaseConfig, logger: Logger, overrides: pg.PoolConfig = {}): pg.Pool {
  const timeoutMs = config.DATABASE_TIMEOUT_MS;
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    // Also bounds the wait for a free connection of the pool.
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // query_timeout only stops the client from waiting. Without these two, the backend would keep its locks.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    keepAlive: true,
    ...overrides,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle clients.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'database connection lost'));
  });
  return pool;
}
