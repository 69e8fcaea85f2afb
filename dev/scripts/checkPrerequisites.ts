import { existsSync } from 'node:fs';
import path from 'node:path';

import { runMaintenanceQuery } from './postgres';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/** Rejects with instructions when the dev server could not start. */
export async function checkPrerequisites(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  try {
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    // A refused connection to `localhost` is an AggregateError, whose message is empty.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it on localhost:5432 with the user and password ` +
        '"postgres", or set DATABASE_URL, for example to postgres://user:password@localhost:5432/aiteru_dev.',
    );
  }
}
