import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/aiteru_dev';
const CONNECT_TIMEOUT_MS = 5000;

/** The URL of the database `name` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runMaintenanceQuery(sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}
