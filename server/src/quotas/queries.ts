import type { Queryable } from '../db/database.js';
import type { Quota } from './quotas.js';

/** Returns the time of the use that must leave the window before the next one is allowed, if the quota is used up. */
export async function findBlockingUse(
  db: Queryable,
  userId: string,
  quota: Quota,
  windowStart: Date,
): Promise<Date | undefined> {
  const { rows } = await db.query<{ usedAt: Date }>(
    `SELECT used_at AS "usedAt" FROM quota_uses
     WHERE user_id = $1 AND quota_name = $2 AND used_at > $3
     ORDER BY used_at DESC OFFSET $4 LIMIT 1`,
    [userId, quota.name, windowStart, quota.limit - 1],
  );
  return rows[0]?.usedAt;
}

export async function insertQuotaUse(db: Queryable, userId: string, quota: Quota, usedAt: Date): Promise<void> {
  await db.query('INSERT INTO quota_uses (user_id, quota_name, used_at) VALUES ($1, $2, $3)', [
    userId,
    quota.name,
    usedAt,
  ]);
}

export async function deleteQuotaUsesBefore(db: Queryable, time: Date): Promise<void> {
  await db.query('DELETE FROM quota_uses WHERE used_at < $1', [time]);
}
