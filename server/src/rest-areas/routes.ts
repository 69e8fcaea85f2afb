import type { RouteConfigToTypedResponse } from '@hono/zod-openapi';
import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { getRestArea, getRestAreaListJson } from './service.js';

export const restAreaRoutes = createRouter();

restAreaRoutes.openapi(contract.listRestAreasRoute, async (c) => {
  const listJson = await getRestAreaListJson(c.var.services);
  const response = new Response(listJson, { headers: { 'Content-Type': 'application/json' } });
  // The body is serialized once per snapshot, so its type is no longer visible here.
  return response as unknown as RouteConfigToTypedResponse<typeof contract.listRestAreasRoute>;
});

restAreaRoutes.openapi(contract.getRestAreaRoute, async (c) => {
  return c.json(await getRestArea(c.var.services, c.req.valid('param').id), 200);
});
