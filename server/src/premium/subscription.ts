import { addMilliseconds, DAY_MS, findEarliest, HOUR_MS } from '../common/time.js';
import type { Subscription } from './verifiers.js';

const REFUND_CHECK_INTERVAL_MS = DAY_MS;
const RENEWAL_CHECK_INTERVAL_MS = HOUR_MS;
/** A store may record a renewal some time after `endsAt`, for example after retrying the payment. */
const LATE_RENEWAL_PERIOD_MS = 3 * DAY_MS;

export function isSubscriptionActive({ endsAt, isRefunded }: Subscription, now: Date): boolean {
  return !isRefunded && endsAt > now;
}

/** Returns the time of the next verification, or null if none is needed. */
export function getNextVerificationTime({ endsAt, isRefunded }: Subscription, now: Date): Date | null {
  if (isRefunded) return null;
  if (endsAt > now) return findEarliest([endsAt, addMilliseconds(now, REFUND_CHECK_INTERVAL_MS)]);
  return now < addMilliseconds(endsAt, LATE_RENEWAL_PERIOD_MS) ? addMilliseconds(now, RENEWAL_CHECK_INTERVAL_MS) : null;
}
