import pg from 'pg';
import { OperatorError } from '../common/process.js';
import { SECOND_MS } from '../common/time.js';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

/** Runs `work` on a connection of its own. For start-up and commands, where a failure to connect is fatal. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to the address of a running server.',
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
