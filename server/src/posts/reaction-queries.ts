import type { Queryable, Transaction } from '../db/database.js';

export async function insertLike(tx: Transaction, userId: string, postId: string, createdAt: Date): Promise<void> {
  await tx.query(
    `WITH inserted AS (INSERT INTO likes (user_id, post_id, created_at) VALUES ($1, $2, $3) RETURNING post_id)
     UPDATE posts SET like_count = like_count + 1 FROM inserted WHERE id = inserted.post_id`,
    [userId, postId, createdAt],
  );
}

export async function deleteLike(tx: Transaction, userId: string, postId: string): Promise<void> {
  await tx.query(
    `WITH deleted AS (DELETE FROM likes WHERE user_id = $1 AND post_id = $2 RETURNING post_id)
     UPDATE posts SET like_count = like_count - 1 FROM deleted WHERE id = deleted.post_id`,
    [userId, postId],
  );
}

export async function insertHide(db: Queryable, userId: string, postId: string): Promise<void> {
  await db.query('INSERT INTO hides (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [userId, postId]);
}

export async function deleteHide(db: Queryable, userId: string, postId: string): Promise<void> {
  await db.query('DELETE FROM hides WHERE user_id = $1 AND post_id = $2', [userId, postId]);
}
