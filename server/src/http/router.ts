import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Viewer } from '../auth/viewer.js';
import { createValidationError } from '../common/errors.js';
import type { Services } from '../services.js';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { services: Services; viewer: Viewer | null };
}

type Router = OpenAPIHono<AppEnv>;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}
