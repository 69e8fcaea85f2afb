import type { Queryable } from '../db/database.js';

/** An SQL expression for the hash of the Google subject of the user $1. */
const SUBJECT_HASH = `(SELECT sha256(convert_to(google_subject, 'UTF8')) FROM users WHERE id = $1)`;

/** Keeps what a new account must inherit, until `minimumExpiresAt` or the end of a restriction, whichever is later. */
export async function insertDeletedAccount(db: Queryable, userId: string, minimumExpiresAt: Date): Promise<void> {
  await db.query(
    `WITH detached_uses AS (
       UPDATE quota_uses SET user_id = NULL, subject_hash = ${SUBJECT_HASH} WHERE user_id = $1
     )
     INSERT INTO deleted_accounts (subject_hash, restricted_until, is_permanently_restricted, next_reward_at, expires_at)
     SELECT ${SUBJECT_HASH}, restricted_until, is_permanently_restricted, next_reward_at,
       CASE WHEN NOT is_permanently_restricted THEN greatest($2, restricted_until) END
     FROM users WHERE id = $1`,
    [userId, minimumExpiresAt],
  );
}

/** Moves the record of the subject's previous account, if there is one, to the new user. */
export async function restoreFromDeletedAccount(db: Queryable, userId: string, now: Date): Promise<void> {
  await db.query(
    `WITH previous AS (
       DELETE FROM deleted_accounts WHERE subject_hash = ${SUBJECT_HASH} RETURNING *
     ), inherited_uses AS (
       UPDATE quota_uses SET user_id = $1, subject_hash = NULL WHERE subject_hash = ${SUBJECT_HASH}
     )
     UPDATE users
     SET restricted_until = previous.restricted_until, is_permanently_restricted = previous.is_permanently_restricted,
       next_reward_at = previous.next_reward_at
     FROM previous WHERE id = $1 AND (previous.expires_at IS NULL OR previous.expires_at > $2)`,
    [userId, now],
  );
}

export async function deleteExpiredSubjectHashes(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM deleted_accounts WHERE expires_at <= $1', [now]);
}

export async function markUserDeleted(db: Queryable, userId: string, now: Date): Promise<void> {
  await db.query('UPDATE users SET deleted_at = $2, google_subject = NULL, avatar_id = NULL WHERE id = $1', [
    userId,
    now,
  ]);
}

export async function selectDeletedUserIds(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM users WHERE deleted_at IS NOT NULL');
  return rows.map(({ id }) => id);
}

/** The other tables that refer to the user follow through their foreign keys. */
export async function eraseUser(db: Queryable, userId: string): Promise<void> {
  await db.query('UPDATE reports SET reported_text = NULL WHERE author_id = $1', [userId]);
  await db.query(`UPDATE reports SET note = '' WHERE reporter_id = $1`, [userId]);
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
