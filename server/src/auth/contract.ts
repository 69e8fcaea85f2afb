import { createRoute } from '@hono/zod-openapi';
import { guestAccess, memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses, noContentResponses } from '../http/contract.js';
import { signInRequestSchema, signInResultSchema } from './schemas.js';

export const signInWithGoogleRoute = createRoute({
  operationId: 'signInWithGoogle',
  method: 'post',
  path: '/auth/google',
  summary: 'Exchange a Google ID token for a session token',
  ...guestAccess,
  request: { body: describeJsonBody(signInRequestSchema) },
  responses: { 200: describeJsonResponse(signInResultSchema, 'The new session'), ...errorResponses },
});

export const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Revoke the current session',
  ...memberAccess,
  responses: noContentResponses,
});
