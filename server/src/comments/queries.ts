import { PAGE_SIZE, toPage, type Page } from '../common/pagination.js';
import { getOnlyRow, type Queryable, type Transaction } from '../db/database.js';
import type { PostReference } from '../posts/post.js';
import { POST_REFERENCE_COLUMNS } from '../posts/write-queries.js';
import { buildAuthorSql } from '../users/queries.js';
import type { CommentRecord, CommentReference } from './comment.js';
import type { NewComment } from './schemas.js';

const SELECT_COMMENTS = `
  SELECT c.id, c.post_id AS "postId", p.rest_area_id AS "restAreaId",
    json_build_object('state', p.state, 'userId', p.user_id) AS post,
    c.user_id AS "userId", ${buildAuthorSql('c.user_id')} AS author, c.text, c.state,
    c.idempotency_key AS "idempotencyKey", c.created_at AS "createdAt"
  FROM comments c JOIN posts p ON p.id = c.post_id`;

export async function selectCommentsByIds(db: Queryable, commentIds: string[]): Promise<CommentRecord[]> {
  const { rows } = await db.query<CommentRecord>(`${SELECT_COMMENTS} WHERE c.id = ANY($1)`, [commentIds]);
  return rows;
}

export async function findCommentByIdempotencyKey(
  db: Queryable,
  userId: string,
  idempotencyKey: string,
): Promise<CommentRecord | undefined> {
  const { rows } = await db.query<CommentRecord>(`${SELECT_COMMENTS} WHERE c.user_id = $1 AND c.idempotency_key = $2`, [
    userId,
    idempotencyKey,
  ]);
  return rows[0];
}

/** Newest first, without the comments that the viewer has reported or whose authors the viewer has blocked. */
export async function selectCommentPage(
  db: Queryable,
  viewerId: string | undefined,
  postId: string,
  before: Date | undefined,
): Promise<Page<CommentRecord>> {
  const { rows } = await db.query<CommentRecord>(
    `${SELECT_COMMENTS}
     WHERE c.post_id = $2 AND c.created_at < $3
       AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = $1 AND target_id = c.id)
       AND NOT EXISTS (SELECT FROM blocks WHERE user_id = $1 AND blocked_user_id = c.user_id)
     ORDER BY c.created_at DESC LIMIT $4`,
    [viewerId, postId, before ?? 'infinity', PAGE_SIZE + 1],
  );
  return toPage(rows);
}

export async function lockRestAreaOfComment(tx: Transaction, commentId: string): Promise<void> {
  await tx.query(
    `SELECT 1 FROM rest_areas
     WHERE id = (SELECT p.rest_area_id FROM comments c JOIN posts p ON p.id = c.post_id WHERE c.id = $1)
     FOR NO KEY UPDATE`,
    [commentId],
  );
}

/** Also increments the post's comment count. Returns the id of the comment. */
export async function insertComment(
  tx: Transaction,
  comment: NewComment & { postId: string; userId: string; createdAt: Date },
): Promise<string> {
  const result = await tx.query<{ id: string }>(
    `WITH counted AS (UPDATE posts SET comment_count = comment_count + 1 WHERE id = $1)
     INSERT INTO comments (post_id, user_id, text, idempotency_key, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id`,
    [comment.postId, comment.userId, comment.text, comment.idempotencyKey, comment.createdAt],
  );
  return getOnlyRow(result).id;
}

/** Erases the text, and returns the posts whose comment count has decreased. */
export async function markCommentsDeleted(tx: Transaction, commentIds: string[]): Promise<PostReference[]> {
  const { rows } = await tx.query<PostReference>(
    `WITH deleted AS (
       UPDATE comments SET state = 'deleted', text = '' WHERE id = ANY($1) AND state = 'visible' RETURNING post_id
     )
     UPDATE posts p SET comment_count = comment_count - counts.deleted_count
     FROM (SELECT post_id, count(*) AS deleted_count FROM deleted GROUP BY post_id) counts
     WHERE p.id = counts.post_id
     RETURNING ${POST_REFERENCE_COLUMNS}`,
    [commentIds],
  );
  return rows;
}

export async function anonymizeComments(tx: Transaction, userId: string): Promise<CommentReference[]> {
  const { rows } = await tx.query<CommentReference>(
    `UPDATE comments c SET user_id = NULL FROM posts p WHERE c.user_id = $1 AND p.id = c.post_id
     RETURNING c.id, p.rest_area_id AS "restAreaId"`,
    [userId],
  );
  return rows;
}
