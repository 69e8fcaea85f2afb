import { randomUUID } from 'node:crypto';
import { saveRole } from '../src/moderation/user-queries.js';
import type { Services } from '../src/services.js';
import { upsertUser } from '../src/users/queries.js';

/** Creates the test accounts that differ from a new member. Any other `dev:<name>` signs up at its first sign-in. */
export async function ensureDevAccounts({ db, clock }: Services): Promise<void> {
  await db.runTransaction(async (tx) => {
    const adminId = await upsertUser(tx, {
      id: randomUUID(),
      googleSubject: 'dev:admin',
      nickname: 'Admin',
      language: 'en',
      createdAt: clock.now(),
    });
    await saveRole(tx, adminId, 'admin');
  });
}
