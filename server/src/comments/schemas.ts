import { z } from '@hono/zod-openapi';
import { allowNull, idempotencyKeySchema, timestampSchema, uuidSchema } from '../common/schemas.js';
import { createTextSchema } from '../common/text.js';
import { authorSchema } from '../users/schemas.js';

export const commentStateSchema = z.enum(['visible', 'deleted']).openapi('CommentState');

export const commentSchema = z
  .object({
    id: uuidSchema,
    postId: uuidSchema,
    userId: uuidSchema.nullable(),
    author: allowNull(authorSchema).openapi({ description: 'null once the account is deleted.' }),
    text: z.string(),
    state: commentStateSchema,
    idempotencyKey: z.string(),
    createdAt: timestampSchema,
  })
  .openapi('Comment');

export const newCommentSchema = z
  .object({ text: createTextSchema({ minLength: 1, maxLength: 300 }), idempotencyKey: idempotencyKeySchema })
  .openapi('NewComment');

export const commentPageSchema = z
  .object({ comments: z.array(commentSchema), hasMore: z.boolean() })
  .openapi('CommentPage');

export type CommentState = z.infer<typeof commentStateSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type NewComment = z.infer<typeof newCommentSchema>;
export type CommentPage = z.infer<typeof commentPageSchema>;
