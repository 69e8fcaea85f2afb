import { createRoute } from '@hono/zod-openapi';
import { memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses } from '../http/contract.js';
import { userSchema } from '../users/schemas.js';
import { newPurchaseSchema, rewardClaimSchema } from './schemas.js';

export const createPurchaseRoute = createRoute({
  operationId: 'createPurchase',
  method: 'post',
  path: '/purchases',
  summary: 'Verify a subscription receipt; safe to repeat',
  ...memberAccess,
  request: { body: describeJsonBody(newPurchaseSchema) },
  responses: { 201: describeJsonResponse(userSchema, 'The subscribed member'), ...errorResponses },
});

export const claimRewardRoute = createRoute({
  operationId: 'claimReward',
  method: 'post',
  path: '/purchases/reward',
  summary: 'Exchange a reward token for a 24-hour pass',
  ...memberAccess,
  request: { body: describeJsonBody(rewardClaimSchema) },
  responses: { 201: describeJsonResponse(userSchema, 'The member with the pass'), ...errorResponses },
});
