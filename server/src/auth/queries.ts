import { createHash } from 'node:crypto';
import type { Queryable } from '../db/database.js';
import type { Viewer } from './viewer.js';

export interface SessionReference {
  sessionId: string;
  userId: string;
}

export interface Session extends Viewer {
  expiresAt: Date;
}

export async function insertSession(db: Queryable, token: string, userId: string, expiresAt: Date): Promise<void> {
  await db.query(`INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (decode($1, 'hex'), $2, $3)`, [
    hashToken(token),
    userId,
    expiresAt,
  ]);
}

/** Returns the unexpired sessions by the result of `hashToken`. */
export async function selectSessions(db: Queryable, tokenHashes: string[], now: Date): Promise<Map<string, Session>> {
  const { rows } = await db.query<Session & { tokenHash: string }>(
    `SELECT encode(s.token_hash, 'hex') AS "tokenHash", s.id AS "sessionId", s.user_id AS "userId", u.role,
       s.expires_at AS "expiresAt"
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = ANY($1) AND s.expires_at > $2`,
    [tokenHashes.map((tokenHash) => Buffer.from(tokenHash, 'hex')), now],
  );
  return new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
}

export async function selectExistingSessionIds(db: Queryable, sessionIds: string[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM sessions WHERE id = ANY($1)', [sessionIds]);
  return rows.map(({ id }) => id);
}

export async function updateSessionExpiry(db: Queryable, sessionId: string, expiresAt: Date): Promise<void> {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSessionsOfUser(db: Queryable, userId: string): Promise<SessionReference[]> {
  const { rows } = await db.query<SessionReference>(
    'DELETE FROM sessions WHERE user_id = $1 RETURNING id AS "sessionId", user_id AS "userId"',
    [userId],
  );
  return rows;
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<SessionReference[]> {
  const { rows } = await db.query<SessionReference>(
    'DELETE FROM sessions WHERE expires_at <= $1 RETURNING id AS "sessionId", user_id AS "userId"',
    [now],
  );
  return rows;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
