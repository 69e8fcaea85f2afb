import { createRoute, z } from '@hono/zod-openapi';
import { uuidParamsSchema } from '../common/schemas.js';
import { guestAccess, memberAccess } from '../http/access.js';
import { describeJsonResponse, errorResponses } from '../http/contract.js';
import { mediaSizeSchema, mediaUploadSchema, uploadedMediaSchema } from './schemas.js';

export const uploadMediaRoute = createRoute({
  operationId: 'uploadMedia',
  method: 'post',
  path: '/media',
  summary: 'Upload a JPEG, PNG or WebP photo of at most 2 MB',
  ...memberAccess,
  request: { body: { required: true, content: { 'multipart/form-data': { schema: mediaUploadSchema } } } },
  responses: { 201: describeJsonResponse(uploadedMediaSchema, 'The server-relative URL to attach'), ...errorResponses },
});

export const getMediaRoute = createRoute({
  operationId: 'getMedia',
  method: 'get',
  path: '/media/{id}',
  summary: 'Download a photo',
  ...guestAccess,
  request: { params: uuidParamsSchema, query: z.object({ size: mediaSizeSchema.optional() }) },
  responses: {
    200: { description: 'The photo', content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } },
    ...errorResponses,
  },
});
