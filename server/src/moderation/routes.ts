import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { dismissReports, getReportQueue, removeReportedContent } from './queue-service.js';
import { reportComment, reportPost } from './report-service.js';
import { createRestArea, listAllRestAreas, updateRestArea } from './rest-area-service.js';
import { liftRestriction, listRestrictions, restrictUser } from './restriction-service.js';

export const moderationRoutes = createRouter();

moderationRoutes.openapi(contract.reportPostRoute, async (c) => {
  await reportPost(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json'));
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.reportCommentRoute, async (c) => {
  await reportComment(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json'));
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.listReportQueueRoute, async (c) => {
  return c.json(await getReportQueue(c.var.services), 200);
});

moderationRoutes.openapi(contract.dismissReportsRoute, async (c) => {
  await dismissReports(c.var.services, c.var.member, c.req.valid('param'));
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.removeReportedContentRoute, async (c) => {
  await removeReportedContent(c.var.services, c.var.member, c.req.valid('param'));
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.restrictUserRoute, async (c) => {
  await restrictUser(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json'));
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.liftRestrictionRoute, async (c) => {
  await liftRestriction(c.var.services, c.var.member, c.req.valid('param').id);
  return c.body(null, 204);
});

moderationRoutes.openapi(contract.listRestrictionsRoute, async (c) => {
  return c.json({ restrictions: await listRestrictions(c.var.services) }, 200);
});

moderationRoutes.openapi(contract.listAllRestAreasRoute, async (c) => {
  return c.json({ restAreas: await listAllRestAreas(c.var.services) }, 200);
});

moderationRoutes.openapi(contract.createRestAreaRoute, async (c) => {
  return c.json(await createRestArea(c.var.services, c.var.member, c.req.valid('json')), 201);
});

moderationRoutes.openapi(contract.updateRestAreaRoute, async (c) => {
  const record = { id: c.req.valid('param').id, ...c.req.valid('json') };
  return c.json(await updateRestArea(c.var.services, c.var.member, record), 200);
});
