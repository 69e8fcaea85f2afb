import { randomBytes, randomUUID } from 'node:crypto';
import { ApiError } from '../common/errors.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import { publishEvents } from '../realtime/events.js';
import type { Services } from '../services.js';
import { deleteExpiredSubjectHashes, restoreFromDeletedAccount } from '../users/deletion-queries.js';
import { upsertUser } from '../users/queries.js';
import { lockMember } from '../users/service.js';
import { generateNickname, toUser } from '../users/user.js';
import {
  deleteExpiredSessions,
  deleteSession,
  hashToken,
  insertSession,
  updateSessionExpiry,
  type SessionReference,
} from './queries.js';
import type { SignInRequest, SignInResult } from './schemas.js';
import type { Viewer } from './viewer.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry slides at most this often, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export async function signIn(services: Services, { idToken, language = 'en' }: SignInRequest): Promise<SignInResult> {
  const googleSubject = await services.idTokenVerifier.verify(idToken);
  const now = services.clock.now();
  const newUser = { id: randomUUID(), googleSubject, nickname: generateNickname(language), language, createdAt: now };
  const token = randomBytes(32).toString('base64url');

  return services.db.runTransaction(async (tx) => {
    const userId = await upsertUser(tx, newUser);
    const isNew = userId === newUser.id;
    if (isNew) await restoreFromDeletedAccount(tx, userId, now);
    await insertSession(tx, token, userId, addMilliseconds(now, SESSION_LIFETIME_MS));
    return { token, user: toUser(await lockMember(tx, userId), now), isNew };
  });
}

export async function authenticateToken({ db, clock, loadSession }: Services, token: unknown): Promise<Viewer> {
  const now = clock.now();
  const session = typeof token === 'string' ? await loadSession(hashToken(token)) : undefined;
  if (!session) throw new ApiError('UNAUTHENTICATED', 'the session token is missing, revoked or expired');

  const { expiresAt, ...viewer } = session;
  const renewedExpiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (renewedExpiresAt >= addMilliseconds(expiresAt, SESSION_RENEWAL_INTERVAL_MS)) {
    await updateSessionExpiry(db, viewer.sessionId, renewedExpiresAt);
  }
  return viewer;
}

/** Makes every process disconnect the sockets of sessions that this transaction has deleted. */
export function publishRevocations(tx: Transaction, sessions: SessionReference[]): Promise<void> {
  return publishEvents(
    tx,
    sessions.map(({ sessionId, userId }) => ({ type: 'sessionRevoked', sessionId, userId })),
  );
}

export function signOut({ db }: Services, member: Viewer): Promise<void> {
  return db.runTransaction(async (tx) => {
    await deleteSession(tx, member.sessionId);
    await publishRevocations(tx, [member]);
  });
}

export function deleteExpiredAccountRecords({ db, clock }: Services): Promise<void> {
  return db.runTransaction(async (tx) => {
    await publishRevocations(tx, await deleteExpiredSessions(tx, clock.now()));
    await deleteExpiredSubjectHashes(tx, clock.now());
  });
}
