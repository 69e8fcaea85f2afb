import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { setPostHidden, setPostLiked } from './reaction-service.js';
import { getPost, listHiddenPosts, listOwnPosts, listPosts } from './read-service.js';
import { createPost, deletePost, updatePost } from './write-service.js';

export const postRoutes = createRouter();

postRoutes.openapi(contract.listPostsRoute, async (c) => {
  return c.json(await listPosts(c.var.services, c.var.viewer, c.req.valid('param').id, c.req.valid('query')), 200);
});

postRoutes.openapi(contract.createPostRoute, async (c) => {
  return c.json(await createPost(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json')), 201);
});

postRoutes.openapi(contract.listMyPostsRoute, async (c) => {
  return c.json(await listOwnPosts(c.var.services, c.var.member, c.req.valid('query').before), 200);
});

postRoutes.openapi(contract.listHiddenPostsRoute, async (c) => {
  return c.json(await listHiddenPosts(c.var.services, c.var.member, c.req.valid('query').before), 200);
});

postRoutes.openapi(contract.getPostRoute, async (c) => {
  return c.json(await getPost(c.var.services, c.var.viewer, c.req.valid('param').id), 200);
});

postRoutes.openapi(contract.updatePostRoute, async (c) => {
  return c.json(await updatePost(c.var.services, c.var.member, c.req.valid('param').id, c.req.valid('json').text), 200);
});

postRoutes.openapi(contract.deletePostRoute, async (c) => {
  return c.json(await deletePost(c.var.services, c.var.member, c.req.valid('param').id), 200);
});

postRoutes.openapi(contract.likePostRoute, async (c) => {
  return c.json(await setPostLiked(c.var.services, c.var.member, c.req.valid('param').id, true), 200);
});

postRoutes.openapi(contract.unlikePostRoute, async (c) => {
  return c.json(await setPostLiked(c.var.services, c.var.member, c.req.valid('param').id, false), 200);
});

postRoutes.openapi(contract.hidePostRoute, async (c) => {
  await setPostHidden(c.var.services, c.var.member, c.req.valid('param').id, true);
  return c.body(null, 204);
});

postRoutes.openapi(contract.unhidePostRoute, async (c) => {
  await setPostHidden(c.var.services, c.var.member, c.req.valid('param').id, false);
  return c.body(null, 204);
});
