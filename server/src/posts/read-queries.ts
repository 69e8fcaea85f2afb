import type { Viewer } from '../auth/viewer.js';
import { PAGE_SIZE, toPage, type Page } from '../common/pagination.js';
import type { Queryable } from '../db/database.js';
import { buildAuthorSql } from '../users/queries.js';
import type { PostRecord } from './post.js';

const SYNC_PAGE_SIZE = 100;

/** In every query of this file, $1 is the viewer's user id, or NULL for a guest. */
const SELECT_POSTS = `
  SELECT p.id, p.rest_area_id AS "restAreaId", p.user_id AS "userId", ${buildAuthorSql('p.user_id')} AS author, p.kind,
    p.congestion, p.open_state AS "openState", p.text, p.photo_id AS "photoId", p.like_count AS "likeCount",
    p.comment_count AS "commentCount", p.state, p.is_edited AS "isEdited", p.idempotency_key AS "idempotencyKey",
    p.created_at AS "createdAt", p.updated_at AS "updatedAt",
    EXISTS (SELECT FROM likes WHERE user_id = $1 AND post_id = p.id) AS "isLiked"
  FROM posts p`;

const IS_NOT_FILTERED = `
  NOT EXISTS (SELECT FROM hides WHERE user_id = $1 AND post_id = p.id)
  AND NOT EXISTS (SELECT FROM blocks WHERE user_id = $1 AND blocked_user_id = p.user_id)`;

export async function selectPostsByIds(
  db: Queryable,
  viewerId: string | undefined,
  postIds: string[],
): Promise<PostRecord[]> {
  const { rows } = await db.query<PostRecord>(`${SELECT_POSTS} WHERE p.id = ANY($2)`, [viewerId, postIds]);
  return rows;
}

export async function findPostByIdempotencyKey(
  db: Queryable,
  userId: string,
  idempotencyKey: string,
): Promise<PostRecord | undefined> {
  const { rows } = await db.query<PostRecord>(`${SELECT_POSTS} WHERE p.user_id = $1 AND p.idempotency_key = $2`, [
    userId,
    idempotencyKey,
  ]);
  return rows[0];
}

/** Newest first. Excludes the posts under review that the viewer may not read, so that pages stay full. */
export async function selectChatPage(
  db: Queryable,
  viewer: Viewer | null,
  restAreaId: string,
  before: Date | undefined,
): Promise<Page<PostRecord>> {
  const { rows } = await db.query<PostRecord>(
    `${SELECT_POSTS}
     WHERE p.rest_area_id = $2 AND p.created_at < $3 AND ${IS_NOT_FILTERED}
       AND (p.state <> 'underReview' OR p.user_id = $1 OR $5)
     ORDER BY p.created_at DESC LIMIT $4`,
    [viewer?.userId, restAreaId, before ?? 'infinity', PAGE_SIZE + 1, viewer?.role === 'admin'],
  );
  return toPage(rows);
}

/** Oldest change first. */
export async function selectChangesSince(
  db: Queryable,
  viewerId: string | undefined,
  restAreaId: string,
  since: Date,
): Promise<Page<PostRecord>> {
  const { rows } = await db.query<PostRecord>(
    `${SELECT_POSTS}
     WHERE p.rest_area_id = $2 AND p.updated_at > $3 AND ${IS_NOT_FILTERED}
     ORDER BY p.updated_at LIMIT $4`,
    [viewerId, restAreaId, since, SYNC_PAGE_SIZE + 1],
  );
  return toPage(rows, SYNC_PAGE_SIZE);
}

/** Posts of different rest areas can share a `created_at`, and a page must not end between two of them. */
async function selectProfilePage(
  db: Queryable,
  condition: string,
  userId: string,
  before: Date | undefined,
): Promise<Page<PostRecord>> {
  const { rows } = await db.query<PostRecord>(
    `${SELECT_POSTS}
     WHERE ${condition} AND p.state <> 'deleted' AND p.created_at < $2
     ORDER BY p.created_at DESC FETCH FIRST ($3::int) ROWS WITH TIES`,
    [userId, before ?? 'infinity', PAGE_SIZE + 1],
  );
  const oldestCreatedAt = rows[PAGE_SIZE - 1]?.createdAt;
  return {
    rows: oldestCreatedAt ? rows.filter(({ createdAt }) => createdAt >= oldestCreatedAt) : rows,
    hasMore: rows.length > PAGE_SIZE,
  };
}

export function selectOwnPosts(db: Queryable, userId: string, before: Date | undefined): Promise<Page<PostRecord>> {
  return selectProfilePage(db, 'p.user_id = $1', userId, before);
}

export function selectHiddenPosts(db: Queryable, userId: string, before: Date | undefined): Promise<Page<PostRecord>> {
  return selectProfilePage(db, 'p.id IN (SELECT post_id FROM hides WHERE user_id = $1)', userId, before);
}
