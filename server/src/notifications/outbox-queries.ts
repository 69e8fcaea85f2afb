import type { Queryable, Transaction } from '../db/database.js';
import { ALERT_COOLDOWN_MS, type KnownStatus } from './alert-rules.js';

interface UnknownPeriod {
  lastKnownStatus: KnownStatus;
  unknownSince: Date;
}

export async function upsertUnknownPeriod(tx: Transaction, restAreaId: string, period: UnknownPeriod): Promise<void> {
  await tx.query(
    `INSERT INTO unknown_periods (rest_area_id, last_known_status, unknown_since) VALUES ($1, $2, $3)
     ON CONFLICT (rest_area_id) DO UPDATE SET last_known_status = $2, unknown_since = $3`,
    [restAreaId, period.lastKnownStatus, period.unknownSince],
  );
}

export async function findUnknownPeriod(db: Queryable, restAreaId: string): Promise<UnknownPeriod | undefined> {
  const { rows } = await db.query<UnknownPeriod>(
    `SELECT last_known_status AS "lastKnownStatus", unknown_since AS "unknownSince"
     FROM unknown_periods WHERE rest_area_id = $1`,
    [restAreaId],
  );
  return rows[0];
}

export async function insertOutboxEntry(tx: Transaction, restAreaId: string, changedAt: Date): Promise<void> {
  await tx.query('INSERT INTO alert_outbox (rest_area_id, changed_at) VALUES ($1, $2)', [restAreaId, changedAt]);
}

/**
 * Empties the outbox into one pending alert per follower, due now or when that follower's cooldown ends.
 * Rows are written in key order, so that concurrent calls cannot deadlock.
 */
export async function fanOutOutbox(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `WITH entries AS (
       DELETE FROM alert_outbox WHERE id IN (SELECT id FROM alert_outbox FOR UPDATE SKIP LOCKED)
       RETURNING rest_area_id, changed_at
     ), changes AS (
       SELECT rest_area_id, max(changed_at) AS changed_at FROM entries GROUP BY rest_area_id
     )
     INSERT INTO alert_states AS state (user_id, rest_area_id, changed_at, due_at)
     SELECT f.user_id, f.rest_area_id, changes.changed_at, $1
     FROM changes JOIN follows f ON f.rest_area_id = changes.rest_area_id AND f.created_at <= changes.changed_at
     ORDER BY f.user_id, f.rest_area_id
     ON CONFLICT (user_id, rest_area_id) DO UPDATE
     SET changed_at = greatest(state.changed_at, excluded.changed_at),
       due_at = greatest($1, state.last_sent_at + $2 * interval '1 ms')`,
    [now, ALERT_COOLDOWN_MS],
  );
}
