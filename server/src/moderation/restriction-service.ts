import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import { removePosts } from '../posts/changes.js';
import { selectPostIdsCreatedAfter } from '../posts/write-queries.js';
import { publishEvents } from '../realtime/events.js';
import { lockAllRestAreas } from '../rest-areas/change-queries.js';
import type { Services } from '../services.js';
import { lockUser } from '../users/queries.js';
import { toAuthor, type UserRecord } from '../users/user.js';
import { insertAuditEntry } from './audit-queries.js';
import { closeReports } from './report-queries.js';
import type { NewRestriction, Restriction } from './schemas.js';
import { NO_RESTRICTION, updateRestriction, selectRestrictedUsers } from './user-queries.js';

const RECENT_POSTS_WINDOW_MS = DAY_MS;

async function lockTargetUser(tx: Transaction, userId: string): Promise<UserRecord> {
  const user = await lockUser(tx, userId);
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

export function restrictUser(
  services: Services,
  admin: Viewer,
  userId: string,
  restriction: NewRestriction,
): Promise<void> {
  const { durationDays, removeRecentPosts } = restriction;
  return services.db.runTransaction(async (tx) => {
    const user = await lockTargetUser(tx, userId);
    if (user.role === 'admin') throw new ApiError('CANNOT_RESTRICT_ADMIN', `user ${userId} is an administrator`);

    const now = services.clock.now();
    await updateRestriction(tx, userId, {
      restrictedUntil: durationDays === null ? null : addMilliseconds(now, durationDays * DAY_MS),
      isPermanentlyRestricted: durationDays === null,
    });
    if (removeRecentPosts) {
      await lockAllRestAreas(tx);
      const postIds = await selectPostIdsCreatedAfter(tx, userId, addMilliseconds(now, -RECENT_POSTS_WINDOW_MS));
      await removePosts(services, tx, postIds);
      await closeReports(tx, postIds, 'actioned');
    }
    await publishEvents(tx, [{ type: 'accountChanged', userId }]);
    await insertAuditEntry(tx, {
      actorId: admin.userId,
      action: 'restrictUser',
      targetId: userId,
      details: restriction,
      createdAt: now,
    });
  });
}

export function liftRestriction({ db, clock }: Services, admin: Viewer, userId: string): Promise<void> {
  return db.runTransaction(async (tx) => {
    await lockTargetUser(tx, userId);
    await updateRestriction(tx, userId, NO_RESTRICTION);
    await publishEvents(tx, [{ type: 'accountChanged', userId }]);
    await insertAuditEntry(tx, {
      actorId: admin.userId,
      action: 'liftRestriction',
      targetId: userId,
      createdAt: clock.now(),
    });
  });
}

export async function listRestrictions({ db, clock }: Services): Promise<Restriction[]> {
  const users = await selectRestrictedUsers(db, clock.now());
  return users.map((user) => ({ user: toAuthor(user), restrictedUntil: user.restrictedUntil?.toISOString() ?? null }));
}
