import { createRouter } from '../http/router.js';
import { getHealthRoute } from './contract.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(getHealthRoute, async (c) => {
  await c.get('services').db.query('SELECT 1');
  return c.json({ status: 'ok' as const }, 200);
});
