import { createRoute, z } from '@hono/zod-openapi';
import { memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses, noContentResponses } from '../http/contract.js';
import { restAreaIdSchema } from '../rest-areas/schemas.js';
import {
  followListSchema,
  followSchema,
  followUpdateSchema,
  notificationPrefsSchema,
  pushTokenSchema,
} from './schemas.js';

const followParamsSchema = z.object({ restAreaId: restAreaIdSchema });

export const listFollowsRoute = createRoute({
  operationId: 'listFollows',
  method: 'get',
  path: '/me/follows',
  summary: 'List the followed rest areas that are active',
  ...memberAccess,
  responses: { 200: describeJsonResponse(followListSchema, 'Oldest first'), ...errorResponses },
});

export const followRestAreaRoute = createRoute({
  operationId: 'followRestArea',
  method: 'put',
  path: '/me/follows/{restAreaId}',
  summary: 'Follow a rest area, or change the toggles of a follow',
  ...memberAccess,
  request: { params: followParamsSchema, body: describeJsonBody(followUpdateSchema) },
  responses: { 200: describeJsonResponse(followSchema, 'The follow'), ...errorResponses },
});

export const unfollowRestAreaRoute = createRoute({
  operationId: 'unfollowRestArea',
  method: 'delete',
  path: '/me/follows/{restAreaId}',
  summary: 'Stop following a rest area',
  ...memberAccess,
  request: { params: followParamsSchema },
  responses: noContentResponses,
});

export const getNotificationPrefsRoute = createRoute({
  operationId: 'getNotificationPrefs',
  method: 'get',
  path: '/me/notification-prefs',
  summary: 'Get the master switch and the quiet hours',
  ...memberAccess,
  responses: { 200: describeJsonResponse(notificationPrefsSchema, 'The preferences'), ...errorResponses },
});

export const updateNotificationPrefsRoute = createRoute({
  operationId: 'updateNotificationPrefs',
  method: 'put',
  path: '/me/notification-prefs',
  summary: 'Replace the master switch and the quiet hours',
  ...memberAccess,
  request: { body: describeJsonBody(notificationPrefsSchema) },
  responses: { 200: describeJsonResponse(notificationPrefsSchema, 'The saved preferences'), ...errorResponses },
});

export const registerPushTokenRoute = createRoute({
  operationId: 'registerPushToken',
  method: 'put',
  path: '/me/push-token',
  summary: "Bind the device's push token to this session",
  ...memberAccess,
  request: { body: describeJsonBody(pushTokenSchema) },
  responses: noContentResponses,
});

export const deletePushTokenRoute = createRoute({
  operationId: 'deletePushToken',
  method: 'delete',
  path: '/me/push-token',
  summary: "Remove this session's push token",
  ...memberAccess,
  responses: noContentResponses,
});
