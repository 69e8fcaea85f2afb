import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { getPredictionCalendar } from './service.js';

export const predictionRoutes = createRouter();

predictionRoutes.openapi(contract.getPredictionsRoute, async (c) => {
  return c.json(await getPredictionCalendar(c.var.services, c.var.viewer, c.req.valid('param').id), 200);
});
