import type { Queryable } from '../db/database.js';
import type { AuthorRecord } from './user.js';

export async function selectBlockedUsers(db: Queryable, userId: string): Promise<AuthorRecord[]> {
  const { rows } = await db.query<AuthorRecord>(
    `SELECT u.id, u.nickname, u.avatar_id AS "avatarId"
     FROM blocks b JOIN users u ON u.id = b.blocked_user_id
     WHERE b.user_id = $1 AND u.deleted_at IS NULL
     ORDER BY b.created_at DESC`,
    [userId],
  );
  return rows;
}

export async function insertBlock(db: Queryable, userId: string, blockedUserId: string, now: Date): Promise<void> {
  await db.query(
    'INSERT INTO blocks (user_id, blocked_user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, blockedUserId, now],
  );
}

export async function deleteBlock(db: Queryable, userId: string, blockedUserId: string): Promise<void> {
  await db.query('DELETE FROM blocks WHERE user_id = $1 AND blocked_user_id = $2', [userId, blockedUserId]);
}
