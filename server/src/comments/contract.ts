import { createRoute } from '@hono/zod-openapi';
import { pageQuerySchema, uuidParamsSchema } from '../common/schemas.js';
import { guestAccess, memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses } from '../http/contract.js';
import { commentPageSchema, commentSchema, newCommentSchema } from './schemas.js';

export const listCommentsRoute = createRoute({
  operationId: 'listComments',
  method: 'get',
  path: '/posts/{id}/comments',
  summary: 'List the newest comments, or the comments before a createdAt',
  ...guestAccess,
  request: { params: uuidParamsSchema, query: pageQuerySchema },
  responses: { 200: describeJsonResponse(commentPageSchema, 'In ascending createdAt'), ...errorResponses },
});

export const createCommentRoute = createRoute({
  operationId: 'createComment',
  method: 'post',
  path: '/posts/{id}/comments',
  summary: 'Comment on a visible post',
  ...memberAccess,
  request: { params: uuidParamsSchema, body: describeJsonBody(newCommentSchema) },
  responses: {
    201: describeJsonResponse(commentSchema, 'The new comment, or the original on a replay'),
    ...errorResponses,
  },
});

export const deleteCommentRoute = createRoute({
  operationId: 'deleteComment',
  method: 'delete',
  path: '/comments/{id}',
  summary: "Delete the member's own comment",
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: { 200: describeJsonResponse(commentSchema, 'The redacted comment'), ...errorResponses },
});
