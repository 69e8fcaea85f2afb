import pg from 'pg';
import { ApiError } from '../common/errors.js';
import type { Logger } from '../common/logger.js';
import type { DatabaseConfig } from '../config.js';
import { createPool } from './pool.js';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;
const DEADLOCK_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export interface Queryable {
  query<Row extends pg.QueryResultRow>(sql: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
}

/** Lock order: the user, then rest areas by ascending id. A rest area's lock also guards its posts and comments. */
export interface Transaction extends Queryable {
  afterCommit(callback: () => void): void;
}

export interface Database extends Queryable {
  /** `work` runs again after a deadlock, so any effect outside the database belongs in `afterCommit`. */
  runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const statementNamesBySql = new Map<string, string>();

/** A connection parses and plans a named statement once. Values are never part of `sql`, so the map stays small. */
function getStatementName(sql: string): string {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unavailable', {}, { cause });
}

/** Whether PostgreSQL rejected the statement itself, which leaves the connection usable. */
function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code ?? '');
}

/** Every method rejects with SERVICE_UNAVAILABLE while PostgreSQL cannot be reached. */
export function createDatabase(config: DatabaseConfig, logger: Logger): Database {
  const pool = createPool(config, logger);

  async function withPooledClient<Result>(work: (client: Queryable) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;
    const query: Queryable['query'] = async (sql, values) => {
      if (isBroken) throwUnavailable(new Error('the connection failed earlier in this transaction'));
      try {
        return await client.query({ name: getStatementName(sql), text: sql, values });
      } catch (error) {
        if (isStatementError(error)) throw error;
        isBroken = true;
        throwUnavailable(error);
      }
    };
    try {
      return await work({ query });
    } finally {
      client.release(isBroken);
    }
  }

  function attemptTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return withPooledClient(async (client) => {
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
    });
  }

  /** The lock order does not reach the rows that foreign keys lock, as when a session or an account is erased. */
  async function runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await attemptTransaction(work);
      } catch (error) {
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_CODE;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
        logger.warn({ err: error, attempt }, 'transaction retried');
      }
    }
  }

  return {
    query: (sql, values) => withPooledClient((client) => client.query(sql, values)),
    runTransaction,
    close: () => pool.end(),
  };
}

/** For statements that always return a row, such as INSERT ... RETURNING and aggregates. */
export function getOnlyRow<Row extends pg.QueryResultRow>({ rows: [row], command }: pg.QueryResult<Row>): Row {
  if (!row) throw new Error(`${command} returned no row`);
  return row;
}
