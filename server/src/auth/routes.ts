import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { signIn, signOut } from './service.js';

export const authRoutes = createRouter();

authRoutes.openapi(contract.signInWithGoogleRoute, async (c) => {
  return c.json(await signIn(c.var.services, c.req.valid('json')), 200);
});

authRoutes.openapi(contract.signOutRoute, async (c) => {
  await signOut(c.var.services, c.var.member);
  return c.body(null, 204);
});
