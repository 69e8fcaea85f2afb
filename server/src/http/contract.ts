import type { z } from '@hono/zod-openapi';
import { apiErrorSchema } from '../common/errors.js';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export const errorResponses = {
  '4XX': describeJsonResponse(apiErrorSchema, 'The request was refused'),
  '5XX': describeJsonResponse(apiErrorSchema, 'The server or one of its dependencies failed'),
};

export const noContentResponses = { 204: { description: 'Done' }, ...errorResponses };
