import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import type { Services } from '../services.js';
import { deleteBlock, insertBlock, selectBlockedUsers } from './block-queries.js';
import { findUser } from './queries.js';
import type { Author } from './schemas.js';
import { lockMember } from './service.js';
import { toAuthor } from './user.js';

export async function listBlockedUsers({ db }: Services, member: Viewer): Promise<Author[]> {
  return (await selectBlockedUsers(db, member.userId)).map(toAuthor);
}

export async function blockUser({ db, clock }: Services, member: Viewer, userId: string): Promise<void> {
  if (userId === member.userId) throw new ApiError('FORBIDDEN', 'a member cannot block their own account');
  await db.runTransaction(async (tx) => {
    await lockMember(tx, member.userId);
    if (!(await findUser(tx, userId))) throw createNotFoundError('user', userId);
    await insertBlock(tx, member.userId, userId, clock.now());
  });
}

export function unblockUser({ db }: Services, member: Viewer, userId: string): Promise<void> {
  return deleteBlock(db, member.userId, userId);
}
