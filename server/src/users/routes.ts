import { createRouter } from '../http/router.js';
import { blockUser, listBlockedUsers, unblockUser } from './block-service.js';
import * as contract from './contract.js';
import { deleteAccount } from './deletion-service.js';
import { getContentFilters, getProfile, getProfileCounts, updateProfile } from './service.js';

export const userRoutes = createRouter();

userRoutes.openapi(contract.getMeRoute, async (c) => {
  return c.json(await getProfile(c.var.services, c.var.member), 200);
});

userRoutes.openapi(contract.updateMeRoute, async (c) => {
  return c.json(await updateProfile(c.var.services, c.var.member, c.req.valid('json')), 200);
});

userRoutes.openapi(contract.deleteMeRoute, async (c) => {
  await deleteAccount(c.var.services, c.var.member, c.req.valid('query'));
  return c.body(null, 204);
});

userRoutes.openapi(contract.getMyFiltersRoute, async (c) => {
  return c.json(await getContentFilters(c.var.services, c.var.member), 200);
});

userRoutes.openapi(contract.getMyCountsRoute, async (c) => {
  return c.json(await getProfileCounts(c.var.services, c.var.member), 200);
});

userRoutes.openapi(contract.listBlockedUsersRoute, async (c) => {
  return c.json({ users: await listBlockedUsers(c.var.services, c.var.member) }, 200);
});

userRoutes.openapi(contract.blockUserRoute, async (c) => {
  await blockUser(c.var.services, c.var.member, c.req.valid('param').userId);
  return c.body(null, 204);
});

userRoutes.openapi(contract.unblockUserRoute, async (c) => {
  await unblockUser(c.var.services, c.var.member, c.req.valid('param').userId);
  return c.body(null, 204);
});
