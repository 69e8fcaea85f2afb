import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';
import type { Transaction } from '../db/database.js';
import { attachUpload } from '../media/attachment.js';
import { recordAuthorChange } from '../posts/changes.js';
import { PROFILE_QUOTA } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import type { Services } from '../services.js';
import { findUser, lockUser, updateUserProfile, selectContentFilters, selectProfileCounts } from './queries.js';
import type { ContentFilters, ProfileCounts, ProfileUpdate, User } from './schemas.js';
import { assertNotRestricted, toAuthor, toUser, type UserRecord } from './user.js';

/** The account can be deleted between the authentication of a request and its queries. */
function requireAccount(user: UserRecord | undefined): UserRecord {
  if (!user) throw new ApiError('UNAUTHENTICATED', 'the account has been deleted');
  return user;
}

/** Serializes the writes of the acting member. Take this lock first. */
export async function lockMember(tx: Transaction, userId: string): Promise<UserRecord> {
  return requireAccount(await lockUser(tx, userId));
}

export async function lockUnrestrictedMember(tx: Transaction, userId: string, now: Date): Promise<void> {
  assertNotRestricted(await lockMember(tx, userId), now);
}

export async function getProfile({ db, clock }: Services, member: Viewer): Promise<User> {
  return toUser(requireAccount(await findUser(db, member.userId)), clock.now());
}

export function updateProfile(services: Services, member: Viewer, update: ProfileUpdate): Promise<User> {
  return services.db.runTransaction(async (tx) => {
    const now = services.clock.now();
    const user = await lockMember(tx, member.userId);
    const { nickname = user.nickname, language = user.language, avatarUrl } = update;

    // A nickname is shown on the member's posts, so changing it publishes text.
    if (nickname !== user.nickname) assertNotRestricted(user, now);

    let { avatarId } = user;
    if (avatarUrl === null) {
      avatarId = null;
    } else if (avatarUrl !== undefined && avatarUrl !== toAuthor(user).avatarUrl) {
      assertNotRestricted(user, now);
      avatarId = await attachUpload(tx, { url: avatarUrl, ownerId: user.id, field: 'avatarUrl', now });
    }

    const updatedUser = { ...user, nickname, language, avatarId };
    await updateUserProfile(tx, updatedUser);
    if (nickname !== user.nickname || avatarId !== user.avatarId) {
      await consumeQuota(tx, user.id, PROFILE_QUOTA, now);
      await recordAuthorChange(services, tx, user.id);
    }
    return toUser(updatedUser, now);
  });
}

export function getContentFilters({ db }: Services, member: Viewer): Promise<ContentFilters> {
  return selectContentFilters(db, member.userId);
}

export function getProfileCounts({ db }: Services, member: Viewer): Promise<ProfileCounts> {
  return selectProfileCounts(db, member.userId, member.role === 'admin');
}
