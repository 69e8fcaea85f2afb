import { randomUUID } from 'node:crypto';
import { updateRole } from '../src/moderation/user-queries.js';
import { createPurchase } from '../src/premium/subscription-service.js';
import type { Services } from '../src/services.js';
import { restoreFromDeletedAccount } from '../src/users/deletion-queries.js';
import { upsertUser } from '../src/users/queries.js';
import { AUTO_RENEWING_RECEIPT } from './fake-purchase-verifiers.js';

async function ensureAccount({ db, clock }: Services, googleSubject: string, nickname: string): Promise<string> {
  const userId = await upsertUser(db, {
    id: randomUUID(),
    googleSubject,
    nickname,
    language: 'en',
    createdAt: clock.now(),
  });
  await restoreFromDeletedAccount(db, userId, clock.now());
  return userId;
}

/** Creates the test accounts that differ from a new member. Any other `dev:<name>` signs up at its first sign-in. */
export async function ensureDevAccounts(services: Services): Promise<void> {
  const adminId = await ensureAccount(services, 'dev:admin', 'Admin');
  await services.db.runTransaction((tx) => updateRole(tx, adminId, 'admin'));

  const subscriberId = await ensureAccount(services, 'dev:premium', 'Premium');
  await createPurchase(services, { userId: subscriberId }, { receipt: AUTO_RENEWING_RECEIPT, isRestore: true });
}
