import { getOnlyRow, type Queryable, type Transaction } from '../db/database.js';
import type { ContentFilters, Language, ProfileCounts } from './schemas.js';
import type { UserRecord } from './user.js';

interface NewUser {
  id: string;
  googleSubject: string;
  nickname: string;
  language: Language;
  createdAt: Date;
}

const SELECT_USER = `
  SELECT id, nickname, avatar_id AS "avatarId", role, language, restricted_until AS "restrictedUntil",
    is_permanently_restricted AS "isPermanentlyRestricted", premium_until AS "premiumUntil",
    subscription_ends_at AS "subscriptionEndsAt", next_reward_at AS "nextRewardAt", created_at AS "createdAt"
  FROM users WHERE id = $1 AND deleted_at IS NULL`;

/** An SQL expression for the `AuthorRecord` of the user in `idColumn`; NULL for a deleted account. */
export function buildAuthorSql(idColumn: string): string {
  return `(SELECT json_build_object('id', author.id, 'nickname', author.nickname, 'avatarId', author.avatar_id)
           FROM users author WHERE author.id = ${idColumn} AND author.deleted_at IS NULL)`;
}

export async function findUser(db: Queryable, userId: string): Promise<UserRecord | undefined> {
  const { rows } = await db.query<UserRecord>(SELECT_USER, [userId]);
  return rows[0];
}

export async function lockUser(tx: Transaction, userId: string): Promise<UserRecord | undefined> {
  const { rows } = await tx.query<UserRecord>(`${SELECT_USER} FOR NO KEY UPDATE`, [userId]);
  return rows[0];
}

/** Returns the id of the subject's account, which is `user.id` if the account is new. Locks the row either way. */
export async function upsertUser(db: Queryable, user: NewUser): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO users (id, google_subject, nickname, language, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (google_subject) WHERE google_subject IS NOT NULL DO UPDATE SET nickname = users.nickname
     RETURNING id`,
    [user.id, user.googleSubject, user.nickname, user.language, user.createdAt],
  );
  return getOnlyRow(result).id;
}

export async function updateUserProfile(db: Queryable, user: UserRecord): Promise<void> {
  await db.query('UPDATE users SET nickname = $2, avatar_id = $3, language = $4 WHERE id = $1', [
    user.id,
    user.nickname,
    user.avatarId,
    user.language,
  ]);
}

export async function selectContentFilters(db: Queryable, userId: string): Promise<ContentFilters> {
  const result = await db.query<ContentFilters>(
    `SELECT
       ARRAY(SELECT post_id FROM hides WHERE user_id = $1) AS "hiddenPostIds",
       ARRAY(SELECT comment_id FROM reports WHERE reporter_id = $1 AND comment_id IS NOT NULL) AS "hiddenCommentIds",
       ARRAY(SELECT blocked_user_id FROM blocks WHERE user_id = $1) AS "blockedUserIds"`,
    [userId],
  );
  return getOnlyRow(result);
}

export async function selectProfileCounts(db: Queryable, userId: string, isAdmin: boolean): Promise<ProfileCounts> {
  const result = await db.query<ProfileCounts>(
    `SELECT
       (SELECT count(*)::int FROM posts WHERE user_id = $1 AND state <> 'deleted') AS "postCount",
       (SELECT count(*)::int FROM hides h JOIN posts p ON p.id = h.post_id
        WHERE h.user_id = $1 AND p.state <> 'deleted') AS "hiddenPostCount",
       (SELECT count(*)::int FROM blocks WHERE user_id = $1) AS "blockedUserCount",
       CASE WHEN $2 THEN (SELECT count(DISTINCT target_id)::int FROM reports WHERE status = 'open')
       END AS "reportQueueCount"`,
    [userId, isAdmin],
  );
  return getOnlyRow(result);
}
