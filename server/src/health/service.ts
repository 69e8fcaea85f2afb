import type { Services } from '../services.js';

/** Rejects with SERVICE_UNAVAILABLE if the database does not answer. */
export async function checkHealth({ db }: Services): Promise<void> {
  await db.query('SELECT 1');
}
