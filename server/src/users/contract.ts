import { createRoute, z } from '@hono/zod-openapi';
import { uuidSchema } from '../common/schemas.js';
import { memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses, noContentResponses } from '../http/contract.js';
import {
  blockedUserListSchema,
  contentFiltersSchema,
  profileCountsSchema,
  profileUpdateSchema,
  userSchema,
} from './schemas.js';

const blockParamsSchema = z.object({ userId: uuidSchema });

export const getMeRoute = createRoute({
  operationId: 'getMe',
  method: 'get',
  path: '/me',
  summary: 'Get the signed-in member',
  ...memberAccess,
  responses: { 200: describeJsonResponse(userSchema, 'The member'), ...errorResponses },
});

export const updateMeRoute = createRoute({
  operationId: 'updateMe',
  method: 'patch',
  path: '/me',
  summary: 'Update the profile',
  ...memberAccess,
  request: { body: describeJsonBody(profileUpdateSchema) },
  responses: { 200: describeJsonResponse(userSchema, 'The updated member'), ...errorResponses },
});

export const deleteMeRoute = createRoute({
  operationId: 'deleteMe',
  method: 'delete',
  path: '/me',
  summary: 'Delete the account',
  ...memberAccess,
  request: { query: z.object({ deleteMessages: z.stringbool().optional().openapi({ type: 'boolean' }) }) },
  responses: noContentResponses,
});

export const getMyFiltersRoute = createRoute({
  operationId: 'getMyFilters',
  method: 'get',
  path: '/me/filters',
  summary: 'Get the ids to filter out of shared responses and broadcasts',
  ...memberAccess,
  responses: { 200: describeJsonResponse(contentFiltersSchema, 'The hides and blocks'), ...errorResponses },
});

export const getMyCountsRoute = createRoute({
  operationId: 'getMyCounts',
  method: 'get',
  path: '/me/counts',
  summary: 'Get the counts of the profile screen',
  ...memberAccess,
  responses: { 200: describeJsonResponse(profileCountsSchema, 'The counts'), ...errorResponses },
});

export const listBlockedUsersRoute = createRoute({
  operationId: 'listBlockedUsers',
  method: 'get',
  path: '/me/blocks',
  summary: 'List blocked members',
  ...memberAccess,
  responses: { 200: describeJsonResponse(blockedUserListSchema, 'Most recently blocked first'), ...errorResponses },
});

export const blockUserRoute = createRoute({
  operationId: 'blockUser',
  method: 'put',
  path: '/me/blocks/{userId}',
  summary: 'Block a member',
  ...memberAccess,
  request: { params: blockParamsSchema },
  responses: noContentResponses,
});

export const unblockUserRoute = createRoute({
  operationId: 'unblockUser',
  method: 'delete',
  path: '/me/blocks/{userId}',
  summary: 'Unblock a member',
  ...memberAccess,
  request: { params: blockParamsSchema },
  responses: noContentResponses,
});
