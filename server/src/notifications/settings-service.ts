import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';
import type { Queryable } from '../db/database.js';
import { isViewerPremium } from '../premium/entitlement-service.js';
import { assertRestAreaExists } from '../rest-areas/service.js';
import type { Services } from '../services.js';
import { lockMember } from '../users/service.js';
import { isFollowPaused } from './alert-rules.js';
import type { Follow, FollowUpdate, NotificationPrefs } from './schemas.js';
import {
  deleteFollow,
  deletePushTokenOfSession,
  findNotificationPrefs,
  upsertNotificationPrefs,
  selectFollows,
  upsertFollow,
  upsertPushToken,
} from './settings-queries.js';

const DEFAULT_PREFS: NotificationPrefs = { enabled: true, quietStart: null, quietEnd: null };

async function loadFollows(db: Queryable, member: Viewer, now: Date): Promise<Follow[]> {
  const isPremium = await isViewerPremium(db, member, now);
  const records = await selectFollows(db, member.userId);
  return records.map((record, index) => ({
    ...record,
    isPaused: isFollowPaused(index, isPremium),
    createdAt: record.createdAt.toISOString(),
  }));
}

export function listFollows({ db, clock }: Services, member: Viewer): Promise<Follow[]> {
  return loadFollows(db, member, clock.now());
}

export async function followRestArea(
  services: Services,
  member: Viewer,
  restAreaId: string,
  update: FollowUpdate,
): Promise<Follow> {
  await assertRestAreaExists(services, restAreaId);
  return services.db.runTransaction(async (tx) => {
    const now = services.clock.now();
    await lockMember(tx, member.userId);
    await upsertFollow(tx, member.userId, restAreaId, update, now);
    const follow = (await loadFollows(tx, member, now)).find((candidate) => candidate.restAreaId === restAreaId);
    if (!follow) throw new ApiError('REST_AREA_INACTIVE', `rest area ${restAreaId} is inactive`);
    return follow;
  });
}

export function unfollowRestArea({ db }: Services, { userId }: Viewer, restAreaId: string): Promise<void> {
  return deleteFollow(db, userId, restAreaId);
}

export async function getNotificationPrefs({ db }: Services, { userId }: Viewer): Promise<NotificationPrefs> {
  return (await findNotificationPrefs(db, userId)) ?? DEFAULT_PREFS;
}

export function updateNotificationPrefs(
  { db }: Services,
  { userId }: Viewer,
  prefs: NotificationPrefs,
): Promise<NotificationPrefs> {
  return db.runTransaction(async (tx) => {
    await lockMember(tx, userId);
    await upsertNotificationPrefs(tx, userId, prefs);
    return prefs;
  });
}

export function registerPushToken({ db }: Services, { userId, sessionId }: Viewer, token: string): Promise<void> {
  return db.runTransaction(async (tx) => {
    await lockMember(tx, userId);
    await deletePushTokenOfSession(tx, sessionId);
    await upsertPushToken(tx, sessionId, token);
  });
}

export function unregisterPushToken({ db }: Services, { sessionId }: Viewer): Promise<void> {
  return deletePushTokenOfSession(db, sessionId);
}
