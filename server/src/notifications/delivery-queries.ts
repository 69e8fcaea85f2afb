import type { Queryable, Transaction } from '../db/database.js';
import type { Entitlement } from '../premium/entitlement.js';
import type { Status } from '../rest-areas/schemas.js';
import type { Language } from '../users/schemas.js';
import type { PendingAlert } from './alert-rules.js';

export interface DueAlert extends Omit<PendingAlert, 'isPremium'>, Entitlement {
  userId: string;
  language: Language;
  restAreaId: string;
  name: string;
  nameJa: string;
  status: Status;
}

type AlertState = Pick<DueAlert, 'userId' | 'restAreaId' | 'lastSentAt' | 'lastSentStatus'>;

function toColumnArrays(states: AlertState[]): unknown[][] {
  return [
    states.map((state) => state.userId),
    states.map((state) => state.restAreaId),
    states.map((state) => state.lastSentAt),
    states.map((state) => state.lastSentStatus),
  ];
}

/**
 * Locks up to `limit` due alerts that no other process holds, and loads everything that decides them.
 * Both toggles read as off if the member has unfollowed or the rest area is inactive.
 */
export async function lockDueAlerts(tx: Transaction, now: Date, limit: number): Promise<DueAlert[]> {
  const { rows } = await tx.query<DueAlert>(
    `WITH due AS (
       SELECT * FROM alert_states WHERE due_at <= $1 ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     SELECT due.user_id AS "userId", due.rest_area_id AS "restAreaId", due.changed_at AS "changedAt",
       due.last_sent_at AS "lastSentAt", due.last_sent_status AS "lastSentStatus",
       area.name, area.name_ja AS "nameJa", area.announced_status AS status,
       u.language, u.premium_until AS "premiumUntil", u.subscription_ends_at AS "subscriptionEndsAt",
       coalesce(f.notify_full, false) AS "notifyFull", coalesce(f.notify_open, false) AS "notifyOpen",
       coalesce(prefs.enabled, true) AS enabled,
       to_char(prefs.quiet_start, 'HH24:MI') AS "quietStart", to_char(prefs.quiet_end, 'HH24:MI') AS "quietEnd",
       (SELECT count(*)::int FROM follows older JOIN rest_areas older_area ON older_area.id = older.rest_area_id
        WHERE older.user_id = due.user_id AND older.sequence_number < f.sequence_number AND older_area.active
       ) AS "followIndex",
       ARRAY(SELECT t.token FROM sessions s JOIN push_tokens t ON t.session_id = s.id
             WHERE s.user_id = due.user_id AND s.expires_at > $1) AS "pushTokens"
     FROM due
     JOIN rest_areas area ON area.id = due.rest_area_id
     JOIN users u ON u.id = due.user_id
     LEFT JOIN follows f ON f.user_id = due.user_id AND f.rest_area_id = due.rest_area_id AND area.active
     LEFT JOIN notification_prefs prefs ON prefs.user_id = due.user_id`,
    [now, limit],
  );
  return rows;
}

/** Marks locked alerts as no longer pending, and stores their `lastSentAt` and `lastSentStatus`. */
export async function markAlertsProcessed(tx: Transaction, states: AlertState[]): Promise<void> {
  await tx.query(
    `UPDATE alert_states state SET due_at = NULL, last_sent_at = processed.sent_at, last_sent_status = processed.status
     FROM unnest($1::uuid[], $2::text[], $3::timestamptz[], $4::text[]) AS processed (user_id, rest_area_id, sent_at, status)
     WHERE state.user_id = processed.user_id AND state.rest_area_id = processed.rest_area_id`,
    toColumnArrays(states),
  );
}

/** Undoes the claim of alerts that were not delivered. Locks in the key order of the fan-out, to avoid a deadlock. */
export async function releaseAlerts(db: Queryable, previousStates: AlertState[], retryAt: Date): Promise<void> {
  await db.query(
    `WITH released AS (
       SELECT previous.*
       FROM unnest($1::uuid[], $2::text[], $3::timestamptz[], $4::text[]) AS previous (user_id, rest_area_id, sent_at, status)
       JOIN alert_states state USING (user_id, rest_area_id)
       ORDER BY user_id, rest_area_id FOR UPDATE OF state
     )
     UPDATE alert_states state SET due_at = $5, last_sent_at = released.sent_at, last_sent_status = released.status
     FROM released WHERE state.user_id = released.user_id AND state.rest_area_id = released.rest_area_id`,
    [...toColumnArrays(previousStates), retryAt],
  );
}
