import { getOnlyRow, type Queryable, type Transaction } from '../../src/db/database.js';
import type { Congestion, OpenState } from '../../src/rest-areas/schemas.js';

export interface SamplePost {
  restAreaId: string;
  userId: string;
  status?: Congestion | OpenState;
  text?: string;
  /** Identifies the post across runs. */
  idempotencyKey: string;
  createdAt: Date;
}

/** Skips the posts that an earlier run has inserted, and returns the ids of the others. */
export async function insertSamplePosts(tx: Transaction, posts: SamplePost[]): Promise<string[]> {
  const { rows } = await tx.query<{ id: string }>(
    `INSERT INTO posts (rest_area_id, user_id, kind, congestion, open_state, text, idempotency_key, created_at, updated_at)
     SELECT "restAreaId", "userId", CASE WHEN status IS NULL THEN 'chat' ELSE 'status' END,
       CASE WHEN status NOT IN ('open', 'closed') THEN status END, CASE WHEN status IN ('open', 'closed') THEN status END,
       coalesce(text, ''), "idempotencyKey", "createdAt", "createdAt"
     FROM json_to_recordset($1) AS sample
       ("restAreaId" text, "userId" uuid, status text, text text, "idempotencyKey" text, "createdAt" timestamptz)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [JSON.stringify(posts)],
  );
  return rows.map(({ id }) => id);
}

/** Moves an existing post to `post.createdAt`, with its comments and reports, and returns its id. */
export async function moveSamplePost(tx: Transaction, post: SamplePost, now: Date): Promise<string> {
  const result = await tx.query<{ id: string }>(
    `WITH target AS (
       SELECT id, $3 - created_at AS shift FROM posts WHERE user_id = $1 AND idempotency_key = $2
     ), moved_comments AS (
       UPDATE comments SET created_at = least(created_at + shift, $4) FROM target WHERE post_id = target.id
     ), moved_reports AS (
       UPDATE reports SET created_at = least(created_at + shift, $4) FROM target WHERE post_id = target.id
     )
     UPDATE posts SET created_at = $3 FROM target WHERE posts.id = target.id
     RETURNING posts.id`,
    [post.userId, post.idempotencyKey, post.createdAt, now],
  );
  return getOnlyRow(result).id;
}

/** A photo that this replaces is left to the job that deletes unused media. */
export async function attachSamplePhoto(db: Queryable, postId: string, mediaId: string): Promise<void> {
  await db.query(
    `WITH attached AS (UPDATE media SET was_attached = true WHERE id = $2)
     UPDATE posts SET photo_id = $2 WHERE id = $1`,
    [postId, mediaId],
  );
}
