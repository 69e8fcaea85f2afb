import type { RouteConfigToTypedResponse } from '@hono/zod-openapi';
import { createRouter } from '../http/router.js';
import { getRestAreaRoute, listRestAreasRoute } from './contract.js';
import { getRestArea } from './service.js';

export const restAreaRoutes = createRouter();

restAreaRoutes.openapi(listRestAreasRoute, async (c) => {
  const { listJson } = await c.get('services').restAreaCache.getSnapshot();
  const response = new Response(listJson, { headers: { 'Content-Type': 'application/json' } });
  // The body is serialized once per snapshot, so its type is no longer visible here.
  return response as unknown as RouteConfigToTypedResponse<typeof listRestAreasRoute>;
});

restAreaRoutes.openapi(getRestAreaRoute, async (c) => {
  return c.json(await getRestArea(c.var.services, c.req.valid('param').id), 200);
});
