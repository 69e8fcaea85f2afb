import type { Queryable, Transaction } from '../db/database.js';
import type { Follow, FollowUpdate, NotificationPrefs } from './schemas.js';

interface FollowRecord extends Omit<Follow, 'isPaused' | 'createdAt'> {
  createdAt: Date;
}

/** Oldest first. A follow of an inactive rest area is kept, but is not listed and does not count towards the free limit. */
export async function selectFollows(db: Queryable, userId: string): Promise<FollowRecord[]> {
  const { rows } = await db.query<FollowRecord>(
    `SELECT f.rest_area_id AS "restAreaId", f.notify_full AS "notifyFull", f.notify_open AS "notifyOpen",
       f.created_at AS "createdAt"
     FROM follows f JOIN rest_areas area ON area.id = f.rest_area_id
     WHERE f.user_id = $1 AND area.active
     ORDER BY f.sequence_number`,
    [userId],
  );
  return rows;
}

export async function upsertFollow(
  db: Queryable,
  userId: string,
  restAreaId: string,
  update: FollowUpdate,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO follows (user_id, rest_area_id, notify_full, notify_open, created_at)
     VALUES ($1, $2, coalesce($3, true), coalesce($4, true), $5)
     ON CONFLICT (user_id, rest_area_id) DO UPDATE
     SET notify_full = coalesce($3, follows.notify_full), notify_open = coalesce($4, follows.notify_open)`,
    [userId, restAreaId, update.notifyFull, update.notifyOpen, now],
  );
}

export async function deleteFollow(db: Queryable, userId: string, restAreaId: string): Promise<void> {
  await db.query('DELETE FROM follows WHERE user_id = $1 AND rest_area_id = $2', [userId, restAreaId]);
}

export async function findNotificationPrefs(db: Queryable, userId: string): Promise<NotificationPrefs | undefined> {
  const { rows } = await db.query<NotificationPrefs>(
    `SELECT enabled, to_char(quiet_start, 'HH24:MI') AS "quietStart", to_char(quiet_end, 'HH24:MI') AS "quietEnd"
     FROM notification_prefs WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

export async function upsertNotificationPrefs(db: Queryable, userId: string, prefs: NotificationPrefs): Promise<void> {
  await db.query(
    `INSERT INTO notification_prefs (user_id, enabled, quiet_start, quiet_end) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET enabled = $2, quiet_start = $3, quiet_end = $4`,
    [userId, prefs.enabled, prefs.quietStart, prefs.quietEnd],
  );
}

/** Reassigns `token` if another session has it. Does nothing if the session has been revoked in the meantime. */
export async function upsertPushToken(tx: Transaction, sessionId: string, token: string): Promise<void> {
  await tx.query(
    `INSERT INTO push_tokens (token, session_id) SELECT $2, id FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
    [sessionId, token],
  );
}

export async function deletePushTokenOfSession(db: Queryable, sessionId: string): Promise<void> {
  await db.query('DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
}

export async function deletePushTokens(db: Queryable, tokens: string[]): Promise<void> {
  await db.query('DELETE FROM push_tokens WHERE token = ANY($1)', [tokens]);
}
