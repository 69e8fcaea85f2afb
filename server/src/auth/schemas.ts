import { z } from '@hono/zod-openapi';
import { languageSchema, userSchema } from '../users/schemas.js';

export const signInRequestSchema = z
  .object({ idToken: z.string().min(1).max(8192), language: languageSchema.optional() })
  .openapi('SignInRequest');

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema, isNew: z.boolean() })
  .openapi('SignInResult');

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
