import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { checkHealth } from './service.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(contract.getHealthRoute, async (c) => {
  await checkHealth(c.var.services);
  return c.json({ status: 'ok' as const }, 200);
});
