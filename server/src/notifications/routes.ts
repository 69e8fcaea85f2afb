import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import {
  followRestArea,
  getNotificationPrefs,
  listFollows,
  registerPushToken,
  unfollowRestArea,
  unregisterPushToken,
  updateNotificationPrefs,
} from './settings-service.js';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(contract.listFollowsRoute, async (c) => {
  return c.json({ follows: await listFollows(c.var.services, c.var.member) }, 200);
});

notificationRoutes.openapi(contract.followRestAreaRoute, async (c) => {
  const { restAreaId } = c.req.valid('param');
  return c.json(await followRestArea(c.var.services, c.var.member, restAreaId, c.req.valid('json')), 200);
});

notificationRoutes.openapi(contract.unfollowRestAreaRoute, async (c) => {
  await unfollowRestArea(c.var.services, c.var.member, c.req.valid('param').restAreaId);
  return c.body(null, 204);
});

notificationRoutes.openapi(contract.getNotificationPrefsRoute, async (c) => {
  return c.json(await getNotificationPrefs(c.var.services, c.var.member), 200);
});

notificationRoutes.openapi(contract.updateNotificationPrefsRoute, async (c) => {
  return c.json(await updateNotificationPrefs(c.var.services, c.var.member, c.req.valid('json')), 200);
});

notificationRoutes.openapi(contract.registerPushTokenRoute, async (c) => {
  await registerPushToken(c.var.services, c.var.member, c.req.valid('json').token);
  return c.body(null, 204);
});

notificationRoutes.openapi(contract.deletePushTokenRoute, async (c) => {
  await unregisterPushToken(c.var.services, c.var.member);
  return c.body(null, 204);
});
