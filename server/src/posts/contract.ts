import { createRoute } from '@hono/zod-openapi';
import { pageQuerySchema, uuidParamsSchema } from '../common/schemas.js';
import { guestAccess, memberAccess } from '../http/access.js';
import { describeJsonBody, describeJsonResponse, errorResponses, noContentResponses } from '../http/contract.js';
import { restAreaParamsSchema } from '../rest-areas/schemas.js';
import {
  newPostSchema,
  postListSchema,
  postPageQuerySchema,
  postPageSchema,
  postSchema,
  postUpdateSchema,
} from './schemas.js';

export const listPostsRoute = createRoute({
  operationId: 'listPosts',
  method: 'get',
  path: '/rest-areas/{id}/posts',
  summary: 'List the newest posts, the posts before a createdAt, or the changes since a timestamp',
  ...guestAccess,
  request: { params: restAreaParamsSchema, query: postPageQuerySchema },
  responses: {
    200: describeJsonResponse(postPageSchema, 'In ascending createdAt; with since, in ascending updatedAt'),
    ...errorResponses,
  },
});

export const createPostRoute = createRoute({
  operationId: 'createPost',
  method: 'post',
  path: '/rest-areas/{id}/posts',
  summary: 'Create a status post or a chat message',
  ...memberAccess,
  request: { params: restAreaParamsSchema, body: describeJsonBody(newPostSchema) },
  responses: { 201: describeJsonResponse(postSchema, 'The new post, or the original on a replay'), ...errorResponses },
});

export const listMyPostsRoute = createRoute({
  operationId: 'listMyPosts',
  method: 'get',
  path: '/me/posts',
  summary: "List the member's posts that are not deleted",
  ...memberAccess,
  request: { query: pageQuerySchema },
  responses: { 200: describeJsonResponse(postListSchema, 'In descending createdAt'), ...errorResponses },
});

export const listHiddenPostsRoute = createRoute({
  operationId: 'listHiddenPosts',
  method: 'get',
  path: '/me/hidden-posts',
  summary: 'List the posts that the member has hidden',
  ...memberAccess,
  request: { query: pageQuerySchema },
  responses: { 200: describeJsonResponse(postListSchema, 'In descending createdAt'), ...errorResponses },
});

export const getPostRoute = createRoute({
  operationId: 'getPost',
  method: 'get',
  path: '/posts/{id}',
  summary: 'Get a post',
  ...guestAccess,
  request: { params: uuidParamsSchema },
  responses: {
    200: describeJsonResponse(postSchema, 'The post, redacted if the viewer may not read it'),
    ...errorResponses,
  },
});

export const updatePostRoute = createRoute({
  operationId: 'updatePost',
  method: 'patch',
  path: '/posts/{id}',
  summary: "Edit the text of the member's own visible post",
  ...memberAccess,
  request: { params: uuidParamsSchema, body: describeJsonBody(postUpdateSchema) },
  responses: { 200: describeJsonResponse(postSchema, 'The edited post'), ...errorResponses },
});

export const deletePostRoute = createRoute({
  operationId: 'deletePost',
  method: 'delete',
  path: '/posts/{id}',
  summary: "Delete the member's own post",
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: { 200: describeJsonResponse(postSchema, 'The redacted post'), ...errorResponses },
});

export const likePostRoute = createRoute({
  operationId: 'likePost',
  method: 'put',
  path: '/posts/{id}/like',
  summary: 'Like a post',
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: { 200: describeJsonResponse(postSchema, 'The post'), ...errorResponses },
});

export const unlikePostRoute = createRoute({
  operationId: 'unlikePost',
  method: 'delete',
  path: '/posts/{id}/like',
  summary: 'Remove a like',
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: { 200: describeJsonResponse(postSchema, 'The post'), ...errorResponses },
});

export const hidePostRoute = createRoute({
  operationId: 'hidePost',
  method: 'put',
  path: '/posts/{id}/hide',
  summary: 'Hide a post for the member',
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: noContentResponses,
});

export const unhidePostRoute = createRoute({
  operationId: 'unhidePost',
  method: 'delete',
  path: '/posts/{id}/hide',
  summary: 'Unhide a post',
  ...memberAccess,
  request: { params: uuidParamsSchema },
  responses: noContentResponses,
});
