import { createRateLimitError } from '../common/errors.js';
import { addMilliseconds, MINUTE_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import type { Services } from '../services.js';
import { deleteQuotaUsesBefore, findBlockingUse, insertQuotaUse } from './queries.js';
import { LONGEST_QUOTA_WINDOW_MS, type Quota } from './quotas.js';

/** Requires the user's lock. A rollback removes the use, so a failed transaction consumes no quota. */
export async function consumeQuota(tx: Transaction, userId: string, quota: Quota, now: Date): Promise<void> {
  const windowStart = addMilliseconds(now, -quota.windowMs);
  const blockingUseAt = await findBlockingUse(tx, userId, quota, windowStart);
  if (blockingUseAt) {
    const description = `${quota.limit} in ${quota.windowMs / MINUTE_MS} min for ${quota.name}`;
    throw createRateLimitError(description, blockingUseAt.getTime() - windowStart.getTime());
  }
  await insertQuotaUse(tx, userId, quota, now);
}

export function deleteExpiredQuotaUses({ db, clock }: Services): Promise<void> {
  return deleteQuotaUsesBefore(db, addMilliseconds(clock.now(), -LONGEST_QUOTA_WINDOW_MS));
}
