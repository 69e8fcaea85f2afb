import { createRoute, z } from '@hono/zod-openapi';
import { guestAccess } from '../http/access.js';
import { describeJsonResponse, errorResponses } from '../http/contract.js';

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check the server and its database',
  ...guestAccess,
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }).openapi('Health'), 'The server is ready'),
    ...errorResponses,
  },
});
