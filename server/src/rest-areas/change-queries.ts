import { getOnlyRow, type Queryable, type Transaction } from '../db/database.js';
import type { Status } from './schemas.js';
import type { DerivedStatus } from './status.js';

interface LockedRestArea {
  active: boolean;
  nextWeightChangeAt: Date | null;
}

export async function lockRestArea(tx: Transaction, restAreaId: string): Promise<LockedRestArea | undefined> {
  const { rows } = await tx.query<LockedRestArea>(
    'SELECT active, next_weight_change_at AS "nextWeightChangeAt" FROM rest_areas WHERE id = $1 FOR NO KEY UPDATE',
    [restAreaId],
  );
  return rows[0];
}

export async function lockAllRestAreas(tx: Transaction): Promise<void> {
  await tx.query('SELECT 1 FROM rest_areas ORDER BY id FOR NO KEY UPDATE');
}

/**
 * Reserves `count` consecutive milliseconds and returns the first. The row stays locked until the commit, so change
 * timestamps become visible in ascending order, which is what lets a client sync with `updated_at > since`.
 */
export async function reserveChangeTimestamps(
  tx: Transaction,
  restAreaId: string,
  now: Date,
  count = 1,
): Promise<Date> {
  const result = await tx.query<{ firstTimestamp: Date }>(
    `UPDATE rest_areas SET last_changed_at = greatest($2, last_changed_at + interval '1 ms') + $3 * interval '1 ms'
     WHERE id = $1
     RETURNING last_changed_at - $3 * interval '1 ms' AS "firstTimestamp"`,
    [restAreaId, now, count - 1],
  );
  return getOnlyRow(result).firstTimestamp;
}

/** Returns the latest change timestamps by rest area id. */
export async function selectLastChangeTimes(db: Queryable, restAreaIds: string[]): Promise<Map<string, Date>> {
  const { rows } = await db.query<{ id: string; lastChangedAt: Date }>(
    'SELECT id, last_changed_at AS "lastChangedAt" FROM rest_areas WHERE id = ANY($1)',
    [restAreaIds],
  );
  return new Map(rows.map(({ id, lastChangedAt }) => [id, lastChangedAt]));
}

/** Requires the rest area's lock. Returns the status that was announced before. */
export async function updateAnnouncedStatus(
  tx: Transaction,
  restAreaId: string,
  derived: DerivedStatus,
): Promise<Status> {
  const result = await tx.query<{ previousStatus: Status }>(
    `UPDATE rest_areas area SET announced_status = $2, next_weight_change_at = $3
     FROM rest_areas previous WHERE area.id = $1 AND previous.id = $1
     RETURNING previous.announced_status AS "previousStatus"`,
    [restAreaId, derived.status, derived.nextWeightChangeAt],
  );
  return getOnlyRow(result).previousStatus;
}

export async function selectRestAreaIdsWithWeightChange(db: Queryable, now: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM rest_areas WHERE next_weight_change_at <= $1', [now]);
  return rows.map(({ id }) => id);
}
