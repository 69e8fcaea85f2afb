import { createRoute } from '@hono/zod-openapi';
import { guestAccess } from '../http/access.js';
import { describeJsonResponse, errorResponses } from '../http/contract.js';
import { restAreaListSchema, restAreaParamsSchema, restAreaSchema } from './schemas.js';

export const listRestAreasRoute = createRoute({
  operationId: 'listRestAreas',
  method: 'get',
  path: '/rest-areas',
  summary: 'List the active rest areas with their status',
  ...guestAccess,
  responses: { 200: describeJsonResponse(restAreaListSchema, 'In sortOrder'), ...errorResponses },
});

export const getRestAreaRoute = createRoute({
  operationId: 'getRestArea',
  method: 'get',
  path: '/rest-areas/{id}',
  summary: 'Get a rest area, active or not, with its status',
  ...guestAccess,
  request: { params: restAreaParamsSchema },
  responses: { 200: describeJsonResponse(restAreaSchema, 'The rest area'), ...errorResponses },
});
