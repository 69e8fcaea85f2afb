import pg from 'pg';
import { ApiError } from '../common/errors.js';
import type { Logger } from '../common/logger.js';
import { SECOND_MS } from '../common/time.js';

/** Also bounds the wait for a free connection of the pool. */
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const QUERY_TIMEOUT_MS = 30 * SECOND_MS;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

export interface Queryable {
  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
}

/** Lock order: the user, then rest areas by ascending id. A rest area's lock also guards its posts and comments. */
export interface Transaction extends Queryable {
  afterCommit(callback: () => void): void;
}

export interface Database extends Queryable {
  runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unavailable', {}, { cause });
}

function throwQueryError(error: unknown): never {
  const isStatementError = error instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code ?? '');
  if (isStatementError) throw error;
  throwUnavailable(error);
}

/** Every method rejects with SERVICE_UNAVAILABLE while PostgreSQL cannot be reached. */
export function createDatabase(connectionString: string, logger: Logger, poolSize = 1): Database {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a process that stopped responding in the middle of a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle clients.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'database connection lost'));
  });

  async function withClient<Result>(work: (client: Queryable) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;
    const query: Queryable['query'] = async (sql, values) => {
      if (isBroken) throwUnavailable(new Error('the connection failed earlier in this transaction'));
      try {
        return await client.query(sql, values).catch(throwQueryError);
      } catch (error) {
        isBroken = error instanceof ApiError;
        throw error;
      }
    };
    try {
      return await work({ query });
    } finally {
      client.release(isBroken);
    }
  }

  return {
    query: (sql, values) => withClient((client) => client.query(sql, values)),

    runTransaction: (work) =>
      withClient(async (client) => {
        const commitCallbacks: (() => void)[] = [];
        await client.query('BEGIN');
        try {
          const result = await work({ ...client, afterCommit: (callback) => commitCallbacks.push(callback) });
          await client.query('COMMIT');
          for (const callback of commitCallbacks) callback();
          return result;
        } catch (error) {
          // A broken connection is closed instead, which also rolls back.
          await client.query('ROLLBACK').catch(() => logger.debug('ROLLBACK skipped on a broken connection'));
          throw error;
        }
      }),

    close: () => pool.end(),
  };
}

/** For statements that always return a row, such as INSERT ... RETURNING and aggregates. */
export function getOnlyRow<Row extends pg.QueryResultRow>({ rows: [row], command }: pg.QueryResult<Row>): Row {
  if (!row) throw new Error(`${command} returned no row`);
  return row;
}
