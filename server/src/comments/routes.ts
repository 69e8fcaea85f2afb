import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { createComment, deleteComment, listComments } from './service.js';

export const commentRoutes = createRouter();

commentRoutes.openapi(contract.listCommentsRoute, async (c) => {
  const { before } = c.req.valid('query');
  return c.json(await listComments(c.var.services, c.var.viewer, c.req.valid('param').id, before), 200);
});

commentRoutes.openapi(contract.createCommentRoute, async (c) => {
  return c.json(await createComment(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json')), 201);
});

commentRoutes.openapi(contract.deleteCommentRoute, async (c) => {
  return c.json(await deleteComment(c.var.services, c.var.member, c.req.valid('param').id), 200);
});
