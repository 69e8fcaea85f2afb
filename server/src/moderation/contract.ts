import { createRoute } from '@hono/zod-openapi';
import { uuidParamsSchema } from '../common/schemas.js';
import { adminAccess, memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses, noContentResponses } from '../http/contract.js';
import {
  restAreaParamsSchema,
  restAreaRecordListSchema,
  restAreaRecordSchema,
  restAreaUpdateSchema,
} from '../rest-areas/schemas.js';
import {
  newReportSchema,
  newRestrictionSchema,
  reportQueueSchema,
  reportTargetSchema,
  restrictionListSchema,
} from './schemas.js';

export const reportPostRoute = createRoute({
  operationId: 'reportPost',
  method: 'post',
  path: '/posts/{id}/reports',
  summary: 'Report a post and hide it for the reporter',
  ...memberAccess,
  request: { params: uuidParamsSchema, body: describeJsonBody(newReportSchema) },
  responses: noContentResponses,
});

export const reportCommentRoute = createRoute({
  operationId: 'reportComment',
  method: 'post',
  path: '/comments/{id}/reports',
  summary: 'Report a comment and hide it for the reporter',
  ...memberAccess,
  request: { params: uuidParamsSchema, body: describeJsonBody(newReportSchema) },
  responses: noContentResponses,
});

export const listReportQueueRoute = createRoute({
  operationId: 'listReportQueue',
  method: 'get',
  path: '/admin/reports',
  summary: 'List the content that has open reports',
  ...adminAccess,
  responses: {
    200: describeJsonResponse(reportQueueSchema, 'At most 100 items, most reported first'),
    ...errorResponses,
  },
});

export const dismissReportsRoute = createRoute({
  operationId: 'dismissReports',
  method: 'post',
  path: '/admin/reports/{targetType}/{targetId}/dismiss',
  summary: 'Close the open reports and restore an auto-hidden post',
  ...adminAccess,
  request: { params: reportTargetSchema },
  responses: noContentResponses,
});

export const removeReportedContentRoute = createRoute({
  operationId: 'removeReportedContent',
  method: 'post',
  path: '/admin/reports/{targetType}/{targetId}/remove',
  summary: 'Delete the content and mark its reports as actioned',
  ...adminAccess,
  request: { params: reportTargetSchema },
  responses: noContentResponses,
});

export const restrictUserRoute = createRoute({
  operationId: 'restrictUser',
  method: 'put',
  path: '/admin/users/{id}/restriction',
  summary: 'Restrict a member',
  ...adminAccess,
  request: { params: uuidParamsSchema, body: describeJsonBody(newRestrictionSchema) },
  responses: noContentResponses,
});

export const liftRestrictionRoute = createRoute({
  operationId: 'liftRestriction',
  method: 'delete',
  path: '/admin/users/{id}/restriction',
  summary: 'Lift a restriction',
  ...adminAccess,
  request: { params: uuidParamsSchema },
  responses: noContentResponses,
});

export const listRestrictionsRoute = createRoute({
  operationId: 'listRestrictions',
  method: 'get',
  path: '/admin/restrictions',
  summary: 'List the restrictions in force',
  ...adminAccess,
  responses: { 200: describeJsonResponse(restrictionListSchema, 'Earliest end first'), ...errorResponses },
});

export const listAllRestAreasRoute = createRoute({
  operationId: 'listAllRestAreas',
  method: 'get',
  path: '/admin/rest-areas',
  summary: 'List all rest areas, inactive ones included',
  ...adminAccess,
  responses: { 200: describeJsonResponse(restAreaRecordListSchema, 'In sortOrder'), ...errorResponses },
});

export const createRestAreaRoute = createRoute({
  operationId: 'createRestArea',
  method: 'post',
  path: '/admin/rest-areas',
  summary: 'Add a rest area',
  ...adminAccess,
  request: { body: describeJsonBody(restAreaRecordSchema) },
  responses: { 201: describeJsonResponse(restAreaRecordSchema, 'The new rest area'), ...errorResponses },
});

export const updateRestAreaRoute = createRoute({
  operationId: 'updateRestArea',
  method: 'put',
  path: '/admin/rest-areas/{id}',
  summary: 'Edit or deactivate a rest area',
  ...adminAccess,
  request: { params: restAreaParamsSchema, body: describeJsonBody(restAreaUpdateSchema) },
  responses: { 200: describeJsonResponse(restAreaRecordSchema, 'The updated rest area'), ...errorResponses },
});
