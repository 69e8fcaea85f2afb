import { z } from '@hono/zod-openapi';
import {
  allowNull,
  idempotencyKeySchema,
  timestampParameterSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas.js';
import { createTextSchema } from '../common/text.js';
import { photoUrlSchema } from '../media/schemas.js';
import { congestionSchema, openStateSchema, restAreaIdSchema } from '../rest-areas/schemas.js';
import { authorSchema } from '../users/schemas.js';

export const postKindSchema = z.enum(['status', 'chat']).openapi('PostKind');
export const postStateSchema = z.enum(['visible', 'underReview', 'deleted']).openapi('PostState');

export const messageTextSchema = createTextSchema({ maxLength: 500 });
export const statusNoteSchema = createTextSchema({ maxLength: 200 });

export const postSchema = z
  .object({
    id: uuidSchema,
    restAreaId: restAreaIdSchema,
    userId: uuidSchema.nullable(),
    author: allowNull(authorSchema).openapi({ description: 'null once the account is deleted.' }),
    kind: postKindSchema,
    congestion: allowNull(congestionSchema),
    openState: allowNull(openStateSchema),
    text: z.string(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    state: postStateSchema,
    isEdited: z.boolean(),
    idempotencyKey: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    isLiked: z.boolean().optional().openapi({ description: 'Absent for guests and in broadcasts.' }),
  })
  .openapi('Post');

export const newPostSchema = z
  .object({
    kind: postKindSchema,
    congestion: allowNull(congestionSchema).optional(),
    openState: allowNull(openStateSchema).optional(),
    text: messageTextSchema.optional(),
    photoUrl: photoUrlSchema.nullable().optional(),
    idempotencyKey: idempotencyKeySchema,
  })
  .refine(
    ({ kind, congestion, openState }) => kind !== 'status' || [congestion, openState].filter(Boolean).length === 1,
    {
      message: 'a status post requires exactly one of congestion and openState',
    },
  )
  .refine(({ kind, congestion, openState }) => kind !== 'chat' || (!congestion && !openState), {
    message: 'a chat post takes neither congestion nor openState',
  })
  .openapi('NewPost', { description: 'The text of a status post is limited to 200 characters.' });

export const postUpdateSchema = z.object({ text: messageTextSchema }).openapi('PostUpdate');

export const postPageQuerySchema = z
  .object({ since: timestampParameterSchema.optional(), before: timestampParameterSchema.optional() })
  .refine(({ since, before }) => !since || !before, 'since and before are mutually exclusive');

export const postListSchema = z.object({ posts: z.array(postSchema), hasMore: z.boolean() }).openapi('PostList');

export const postPageSchema = z
  .object({
    ...postListSchema.shape,
    nextSince: timestampSchema.openapi({ description: 'The `since` of the next sync. Ignore it on `before` pages.' }),
  })
  .openapi('PostPage');

export type PostKind = z.infer<typeof postKindSchema>;
export type PostState = z.infer<typeof postStateSchema>;
export type Post = z.infer<typeof postSchema>;
export type NewPost = z.infer<typeof newPostSchema>;
export type PostPageQuery = z.infer<typeof postPageQuerySchema>;
export type PostList = z.infer<typeof postListSchema>;
export type PostPage = z.infer<typeof postPageSchema>;
