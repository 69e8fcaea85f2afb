import { isInFuture } from '../common/time.js';
import type { UserRecord } from '../users/user.js';

export type Entitlement = Pick<UserRecord, 'premiumUntil' | 'subscriptionEndsAt'>;

export function hasPremium({ premiumUntil, subscriptionEndsAt }: Entitlement, now: Date): boolean {
  return isInFuture(premiumUntil, now) || isInFuture(subscriptionEndsAt, now);
}
