import { publishEvents } from '../realtime/events.js';
import type { Services } from '../services.js';
import { lockUser } from '../users/queries.js';
import type { Role } from '../users/schemas.js';
import type { UserRecord } from '../users/user.js';
import { insertAuditEntry } from './audit-queries.js';
import { NO_RESTRICTION, updateRestriction, updateRole } from './user-queries.js';

/** Has no route: only an operator may do this. Returns the user as before the change, or undefined if there is none. */
export function changeRole(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  role: Role,
): Promise<UserRecord | undefined> {
  return db.runTransaction(async (tx) => {
    const user = await lockUser(tx, userId);
    if (!user) return undefined;

    await updateRole(tx, userId, role);
    if (role === 'admin') await updateRestriction(tx, userId, NO_RESTRICTION);
    await publishEvents(tx, [{ type: 'accountChanged', userId }]);
    await insertAuditEntry(tx, {
      actorId: null,
      action: 'changeRole',
      targetId: userId,
      details: { role },
      createdAt: clock.now(),
    });
    return user;
  });
}
