import type { Viewer } from '../auth/viewer.js';
import type { Queryable } from '../db/database.js';
import { findUser } from '../users/queries.js';
import { hasPremium } from './entitlement.js';

export async function isViewerPremium(db: Queryable, viewer: Viewer | null, now: Date): Promise<boolean> {
  if (!viewer) return false;
  const user = await findUser(db, viewer.userId);
  return user !== undefined && hasPremium(user, now);
}
