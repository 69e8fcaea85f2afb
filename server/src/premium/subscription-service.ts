import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';
import { SECOND_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import { enqueueJob } from '../jobs/job.js';
import { publishEvents } from '../realtime/events.js';
import type { Services } from '../services.js';
import { lockUser } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import { lockMember } from '../users/service.js';
import { toUser } from '../users/user.js';
import {
  lockSubscription,
  upsertSubscription,
  selectSubscriptionsToVerify,
  updateSubscriptionEnd,
  type StoredSubscription,
} from './queries.js';
import type { NewPurchase } from './schemas.js';
import { getNextVerificationTime, isSubscriptionActive } from './subscription.js';
import { verifyWithVendor } from './verifiers.js';

export const VERIFY_SUBSCRIPTIONS_JOB_NAME = 'verify-subscriptions';

/** The queue runs on the database's clock, and a job that starts before `endsAt` would find nothing due. */
const CLOCK_SKEW_MARGIN_MS = SECOND_MS;

interface Holders {
  userId: string;
  previousUserId?: string;
}

/** Requires the subscription's lock. Stores it for `userId`, and updates the entitlement of both holders. */
async function assignSubscription(
  tx: Transaction,
  subscription: StoredSubscription,
  { userId, previousUserId = userId }: Holders,
  now: Date,
): Promise<void> {
  const userIds = [...new Set([userId, previousUserId])].sort();
  for (const id of userIds) await lockUser(tx, id);

  await upsertSubscription(tx, userId, subscription, getNextVerificationTime(subscription, now));
  for (const id of userIds) {
    if (await updateSubscriptionEnd(tx, id, now)) await publishEvents(tx, [{ type: 'accountChanged', userId: id }]);
  }
  if (isSubscriptionActive(subscription, now)) {
    await enqueueJob(tx, VERIFY_SUBSCRIPTIONS_JOB_NAME, {
      delayMs: subscription.endsAt.getTime() - now.getTime() + CLOCK_SKEW_MARGIN_MS,
      jobKey: `subscription-end:${subscription.providerRef}`,
    });
  }
}

/** Stores the verified subscription for its current holder. Does nothing if it has none. */
function updateHeldSubscription({ db, clock }: Services, subscription: StoredSubscription): Promise<void> {
  return db.runTransaction(async (tx) => {
    const userId = await lockSubscription(tx, subscription.providerRef);
    if (userId) await assignSubscription(tx, subscription, { userId }, clock.now());
  });
}

export async function createPurchase(
  services: Services,
  { userId }: Pick<Viewer, 'userId'>,
  { receipt, isRestore }: NewPurchase,
): Promise<User> {
  const verified = await verifyWithVendor(services.receiptVerifier, receipt);
  if (!verified) throw new ApiError('RECEIPT_INVALID', 'receipt is unknown to the store');

  const subscription = { ...verified, receipt };
  const now = services.clock.now();
  if (!isSubscriptionActive(subscription, now)) {
    await updateHeldSubscription(services, subscription);
    throw new ApiError('RECEIPT_INVALID', 'receipt belongs to an expired or refunded subscription');
  }

  return services.db.runTransaction(async (tx) => {
    const previousUserId = await lockSubscription(tx, subscription.providerRef);
    if (previousUserId && previousUserId !== userId && !isRestore) {
      throw new ApiError('RECEIPT_IN_USE', 'receipt belongs to another account; set isRestore to move it');
    }
    await assignSubscription(tx, subscription, { userId, previousUserId }, now);
    return toUser(await lockMember(tx, userId), now);
  });
}

async function verifySubscription(services: Services, stored: StoredSubscription): Promise<void> {
  const verified = await services.receiptVerifier.verify(stored.receipt);
  // A receipt that the store has stopped recognising is revoked like a refunded one.
  await updateHeldSubscription(services, { ...stored, ...(verified ?? { isRefunded: true }) });
}

/** Picks up renewals, expiries and refunds. A subscription whose verification fails stays due; the others proceed. */
export async function verifyDueSubscriptions(services: Services): Promise<void> {
  const errors: unknown[] = [];
  for (const stored of await selectSubscriptionsToVerify(services.db, services.clock.now())) {
    await verifySubscription(services, stored).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new Error(`${errors.length} subscription verifications failed`, { cause: errors[0] });
}
