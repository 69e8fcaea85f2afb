import { z } from '@hono/zod-openapi';
import { timestampSchema, uuidSchema } from '../common/schemas.js';
import { createSingleLineTextSchema } from '../common/text.js';
import { photoUrlSchema } from '../media/schemas.js';

export const languageSchema = z.enum(['en', 'ja']).openapi('Language');
export const roleSchema = z.enum(['member', 'admin']).openapi('Role');

export const authorSchema = z
  .object({ id: uuidSchema, nickname: z.string(), avatarUrl: z.string().nullable() })
  .openapi('Author');

export const userSchema = z
  .object({
    ...authorSchema.shape,
    role: roleSchema,
    language: languageSchema,
    restrictedUntil: timestampSchema.nullable().openapi({ description: 'End of a temporary restriction in force.' }),
    isPermanentlyRestricted: z.boolean(),
    premiumUntil: timestampSchema.nullable(),
    subscriptionActive: z.boolean(),
    nextRewardAt: timestampSchema.nullable().openapi({ description: 'End of the reward cooldown in force.' }),
    createdAt: timestampSchema,
  })
  .openapi('User');

export const profileUpdateSchema = z
  .object({
    nickname: createSingleLineTextSchema({ minLength: 2, maxLength: 20 }).optional(),
    avatarUrl: photoUrlSchema.nullable().optional(),
    language: languageSchema.optional(),
  })
  .openapi('ProfileUpdate');

export const contentFiltersSchema = z
  .object({
    hiddenPostIds: z.array(uuidSchema),
    hiddenCommentIds: z.array(uuidSchema),
    blockedUserIds: z.array(uuidSchema),
  })
  .openapi('ContentFilters');

export const profileCountsSchema = z
  .object({
    postCount: z.int(),
    hiddenPostCount: z.int(),
    blockedUserCount: z.int(),
    reportQueueCount: z.int().nullable().openapi({ description: 'null unless the member is an administrator.' }),
  })
  .openapi('ProfileCounts');

export const blockedUserListSchema = z.object({ users: z.array(authorSchema) }).openapi('BlockedUserList');

export type Language = z.infer<typeof languageSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Author = z.infer<typeof authorSchema>;
export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type ContentFilters = z.infer<typeof contentFiltersSchema>;
export type ProfileCounts = z.infer<typeof profileCountsSchema>;
