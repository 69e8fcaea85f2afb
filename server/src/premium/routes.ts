import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { claimReward } from './reward-service.js';
import { createPurchase } from './subscription-service.js';

export const premiumRoutes = createRouter();

premiumRoutes.openapi(contract.createPurchaseRoute, async (c) => {
  return c.json(await createPurchase(c.var.services, c.var.member, c.req.valid('json')), 201);
});

premiumRoutes.openapi(contract.claimRewardRoute, async (c) => {
  return c.json(await claimReward(c.var.services, c.var.member, c.req.valid('json').rewardToken), 201);
});
