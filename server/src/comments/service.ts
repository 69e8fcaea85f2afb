import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import type { Queryable, Transaction } from '../db/database.js';
import { recordCountChange, recordPostChanges } from '../posts/changes.js';
import { assertPostVisible } from '../posts/post.js';
import { getPostRecord } from '../posts/read-service.js';
import { canReadThread } from '../posts/visibility.js';
import { lockPost } from '../posts/write-service.js';
import { COMMENT_QUOTA } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import { publishEvents, publishUpdates } from '../realtime/events.js';
import type { Services } from '../services.js';
import { lockMember } from '../users/service.js';
import { assertNotRestricted } from '../users/user.js';
import { toComment, type CommentRecord, type CommentReference } from './comment.js';
import {
  findCommentByIdempotencyKey,
  insertComment,
  lockRestAreaOfComment,
  markCommentsDeleted,
  selectCommentPage,
  selectCommentsByIds,
} from './queries.js';
import type { Comment, CommentPage, NewComment } from './schemas.js';

async function getCommentRecord(db: Queryable, commentId: string): Promise<CommentRecord> {
  const [record] = await selectCommentsByIds(db, [commentId]);
  if (!record) throw createNotFoundError('comment', commentId);
  return record;
}

/** Takes the lock of the comment's rest area, and returns the comment as it is under that lock. */
export async function lockComment(tx: Transaction, commentId: string): Promise<CommentRecord> {
  await lockRestAreaOfComment(tx, commentId);
  return getCommentRecord(tx, commentId);
}

export function publishCommentUpdates(tx: Transaction, comments: CommentReference[]): Promise<void> {
  return publishUpdates(
    tx,
    comments.map(({ id, restAreaId }) => ({ type: 'commentUpdated', restAreaId, commentId: id })),
  );
}

/** Requires the locks of the comments' rest areas. */
export async function removeComments(services: Services, tx: Transaction, comments: CommentReference[]): Promise<void> {
  const posts = await markCommentsDeleted(
    tx,
    comments.map(({ id }) => id),
  );
  if (posts.length === 0) return;
  await recordPostChanges(services, tx, posts);
  await publishCommentUpdates(tx, comments);
}

export async function listComments(
  { db }: Services,
  viewer: Viewer | null,
  postId: string,
  before: Date | undefined,
): Promise<CommentPage> {
  if (!canReadThread(await getPostRecord(db, viewer, postId), viewer)) return { comments: [], hasMore: false };
  const { rows, hasMore } = await selectCommentPage(db, viewer?.userId, postId, before);
  return { comments: rows.toReversed().map(toComment), hasMore };
}

export function createComment(
  services: Services,
  member: Viewer,
  postId: string,
  newComment: NewComment,
): Promise<Comment> {
  const { userId } = member;
  return services.db.runTransaction(async (tx) => {
    const user = await lockMember(tx, userId);
    const original = await findCommentByIdempotencyKey(tx, userId, newComment.idempotencyKey);
    if (original) return toComment(original);

    const now = services.clock.now();
    assertNotRestricted(user, now);
    await consumeQuota(tx, userId, COMMENT_QUOTA, now);
    const post = await lockPost(tx, member, postId);
    assertPostVisible(post);

    const createdAt = await recordCountChange(services, tx, post);
    const commentId = await insertComment(tx, { ...newComment, postId, userId, createdAt });
    await publishEvents(tx, [{ type: 'commentCreated', restAreaId: post.restAreaId, commentId }]);
    return toComment(await getCommentRecord(tx, commentId));
  });
}

export function deleteComment(services: Services, member: Viewer, commentId: string): Promise<Comment> {
  return services.db.runTransaction(async (tx) => {
    const comment = await lockComment(tx, commentId);
    if (comment.userId !== member.userId) {
      throw new ApiError('FORBIDDEN', `comment ${commentId} belongs to another member`);
    }
    await removeComments(services, tx, [comment]);
    return toComment(await getCommentRecord(tx, commentId));
  });
}
