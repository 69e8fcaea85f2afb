import { PAGE_SIZE } from '../common/pagination.js';
import { getOnlyRow, type Queryable, type Transaction } from '../db/database.js';
import type { PostReference } from './post.js';
import type { NewPost } from './schemas.js';

export const POST_REFERENCE_COLUMNS = 'p.id, p.rest_area_id AS "restAreaId", p.kind, p.photo_id AS "photoId"';

interface PostToInsert extends Omit<NewPost, 'photoUrl'> {
  restAreaId: string;
  userId: string;
  photoId: string | null;
  createdAt: Date;
}

export async function lockRestAreaOfPost(tx: Transaction, postId: string): Promise<void> {
  await tx.query(
    'SELECT 1 FROM rest_areas WHERE id = (SELECT rest_area_id FROM posts WHERE id = $1) FOR NO KEY UPDATE',
    [postId],
  );
}

export async function insertPost(tx: Transaction, post: PostToInsert): Promise<PostReference> {
  const { restAreaId, userId, kind, congestion, openState, text = '', photoId, idempotencyKey, createdAt } = post;
  const result = await tx.query<PostReference>(
    `INSERT INTO posts AS p
       (rest_area_id, user_id, kind, congestion, open_state, text, photo_id, idempotency_key, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9)
     RETURNING ${POST_REFERENCE_COLUMNS}`,
    [restAreaId, userId, kind, congestion, openState, text, photoId, idempotencyKey, createdAt],
  );
  return getOnlyRow(result);
}

/** Gives the posts consecutive milliseconds, starting at `firstTimestamp`. */
export async function updateChangeTimestamps(tx: Transaction, postIds: string[], firstTimestamp: Date): Promise<void> {
  await tx.query(
    `UPDATE posts p SET updated_at = $2::timestamptz + (changed.position - 1) * interval '1 ms'
     FROM unnest($1::uuid[]) WITH ORDINALITY AS changed (id, position) WHERE p.id = changed.id`,
    [postIds, firstTimestamp],
  );
}

export async function updatePostText(tx: Transaction, postId: string, text: string): Promise<void> {
  await tx.query('UPDATE posts SET text = $2, is_edited = true WHERE id = $1', [postId, text]);
}

export async function updateReviewState(
  tx: Transaction,
  postId: string,
  state: 'visible' | 'underReview',
): Promise<void> {
  await tx.query('UPDATE posts SET state = $2 WHERE id = $1', [postId, state]);
}

/** Erases the text, and returns the posts that were not deleted before. The photo stays for open reports. */
export async function markPostsDeleted(tx: Transaction, postIds: string[]): Promise<PostReference[]> {
  const { rows } = await tx.query<PostReference>(
    `UPDATE posts p SET state = 'deleted', text = '' WHERE id = ANY($1) AND state <> 'deleted'
     RETURNING ${POST_REFERENCE_COLUMNS}`,
    [postIds],
  );
  return rows;
}

export async function selectPostIdsCreatedAfter(db: Queryable, userId: string, time: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM posts WHERE user_id = $1 AND created_at > $2', [
    userId,
    time,
  ]);
  return rows.map(({ id }) => id);
}

/** The user's posts among the newest `PAGE_SIZE` of each rest area, in the rest areas' lock order. */
export async function selectPostsOnNewestPages(db: Queryable, userId: string): Promise<PostReference[]> {
  const { rows } = await db.query<PostReference>(
    `SELECT ${POST_REFERENCE_COLUMNS}
     FROM rest_areas area,
       LATERAL (SELECT * FROM posts WHERE rest_area_id = area.id ORDER BY created_at DESC LIMIT $2) p
     WHERE p.user_id = $1
     ORDER BY area.id, p.created_at`,
    [userId, PAGE_SIZE],
  );
  return rows;
}

/** Detaches the author and the photos. Returns the posts as they were, oldest first. */
export async function anonymizePosts(
  tx: Transaction,
  userId: string,
): Promise<(PostReference & { hasText: boolean })[]> {
  const { rows } = await tx.query<PostReference & { hasText: boolean }>(
    `SELECT ${POST_REFERENCE_COLUMNS}, p.text <> '' AS "hasText" FROM posts p WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  await tx.query('UPDATE posts SET user_id = NULL, photo_id = NULL WHERE user_id = $1', [userId]);
  return rows;
}
