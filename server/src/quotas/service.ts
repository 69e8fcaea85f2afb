import { createRateLimitError } from '../common/errors.js';
import { addMilliseconds, MINUTE_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import { findBlockingUse, insertQuotaUse } from './queries.js';
import type { Quota } from './quotas.js';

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
