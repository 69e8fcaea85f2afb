import { createRoute } from '@hono/zod-openapi';
import { guestAccess } from '../http/access.js';
import { describeJsonResponse, errorResponses } from '../http/contract.js';
import { restAreaParamsSchema } from '../rest-areas/schemas.js';
import { predictionCalendarSchema } from './schemas.js';

export const getPredictionsRoute = createRoute({
  operationId: 'getPredictions',
  method: 'get',
  path: '/rest-areas/{id}/predictions',
  summary: 'Get the prediction calendar and the closure history',
  ...guestAccess,
  request: { params: restAreaParamsSchema },
  responses: { 200: describeJsonResponse(predictionCalendarSchema, 'The unlocked days'), ...errorResponses },
});
