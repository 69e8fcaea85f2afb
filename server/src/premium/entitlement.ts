import type { Viewer } from '../auth/viewer.js';
import { isInFuture } from '../common/time.js';
import type { Queryable } from '../db/database.js';
import { findUser } from '../users/queries.js';
import type { UserRecord } from '../users/user.js';

export type Entitlement = Pick<UserRecord, 'premiumUntil' | 'subscriptionEndsAt'>;

export function hasPremium({ premiumUntil, subscriptionEndsAt }: Entitlement, now: Date): boolean {
  return isInFuture(premiumUntil, now) || isInFuture(subscriptionEndsAt, now);
}

export async function isViewerPremium(db: Queryable, viewer: Viewer | null, now: Date): Promise<boolean> {
  const user = viewer && (await findUser(db, viewer.userId));
  return user ? hasPremium(user, now) : false;
}
