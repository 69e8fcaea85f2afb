import type { Queryable, Transaction } from '../db/database.js';
import type { Role } from '../users/schemas.js';
import type { AuthorRecord, UserRecord } from '../users/user.js';

type RestrictionState = Pick<UserRecord, 'restrictedUntil' | 'isPermanentlyRestricted'>;
type RestrictedUser = AuthorRecord & Pick<UserRecord, 'restrictedUntil'>;

export const NO_RESTRICTION: RestrictionState = { restrictedUntil: null, isPermanentlyRestricted: false };

export async function updateRestriction(tx: Transaction, userId: string, state: RestrictionState): Promise<void> {
  await tx.query('UPDATE users SET restricted_until = $2, is_permanently_restricted = $3 WHERE id = $1', [
    userId,
    state.restrictedUntil,
    state.isPermanentlyRestricted,
  ]);
}

export async function updateRole(tx: Transaction, userId: string, role: Role): Promise<void> {
  await tx.query('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
}

export async function selectRestrictedUsers(db: Queryable, now: Date): Promise<RestrictedUser[]> {
  const { rows } = await db.query<RestrictedUser>(
    `SELECT id, nickname, avatar_id AS "avatarId", restricted_until AS "restrictedUntil" FROM users
     WHERE (restricted_until > $1 OR is_permanently_restricted) AND deleted_at IS NULL
     ORDER BY restricted_until NULLS LAST, nickname`,
    [now],
  );
  return rows;
}
