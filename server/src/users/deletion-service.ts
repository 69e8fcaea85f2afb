import { deleteSessionsOfUser } from '../auth/queries.js';
import { publishRevocations } from '../auth/service.js';
import type { Viewer } from '../auth/viewer.js';
import { anonymizeComments } from '../comments/queries.js';
import { publishCommentUpdates, removeComments } from '../comments/service.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { enqueueJob } from '../jobs/job.js';
import { selectMediaIdsOfOwner } from '../media/queries.js';
import { eraseMedia } from '../media/service.js';
import { recordPostChanges } from '../posts/changes.js';
import { anonymizePosts, markPostsDeleted } from '../posts/write-queries.js';
import { lockAllRestAreas } from '../rest-areas/change-queries.js';
import type { Services } from '../services.js';
import { eraseUser, insertDeletedAccount, selectDeletedUserIds, markUserDeleted } from './deletion-queries.js';
import { lockMember } from './service.js';

export const ERASE_DELETED_ACCOUNTS_JOB_NAME = 'erase-deleted-accounts';

const SUBJECT_HASH_RETENTION_MS = 30 * DAY_MS;

/** Applies every change that is visible through the API. The erasure of the remaining rows and files is left to a job. */
export function deleteAccount(
  services: Services,
  { userId }: Viewer,
  { deleteMessages = false }: { deleteMessages?: boolean },
): Promise<void> {
  return services.db.runTransaction(async (tx) => {
    await lockMember(tx, userId);
    await lockAllRestAreas(tx);

    const posts = await anonymizePosts(tx, userId);
    // A chat message without text has no content once its photo is detached.
    const postsToDelete = posts.filter((post) => deleteMessages || (post.kind === 'chat' && !post.hasText));
    await markPostsDeleted(
      tx,
      postsToDelete.map(({ id }) => id),
    );
    await recordPostChanges(services, tx, posts);

    const comments = await anonymizeComments(tx, userId);
    if (deleteMessages) await removeComments(services, tx, comments);
    await publishCommentUpdates(tx, comments);

    const now = services.clock.now();
    await insertDeletedAccount(tx, userId, addMilliseconds(now, SUBJECT_HASH_RETENTION_MS));
    await markUserDeleted(tx, userId, now);
    await publishRevocations(tx, await deleteSessionsOfUser(tx, userId));
    await enqueueJob(tx, ERASE_DELETED_ACCOUNTS_JOB_NAME);
  });
}

export async function eraseDeletedAccounts(services: Services): Promise<void> {
  for (const userId of await selectDeletedUserIds(services.db)) {
    await eraseMedia(services, await selectMediaIdsOfOwner(services.db, userId));
    await services.db.runTransaction((tx) => eraseUser(tx, userId));
  }
}
