import { Hono } from 'hono';
import { apiRouter } from './api.js';
import { ApiError } from './common/errors.js';
import { limitBody } from './http/body-limit.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestContext } from './http/request-context.js';
import type { AppEnv } from './http/router.js';
import type { Services } from './services.js';

export type App = Hono<AppEnv>;

/** Mounts the API on `app`, after the middleware and routes that it already has. */
export function createApp(services: Services, app: App = new Hono()): App {
  return app
    .use(createRequestContext(services))
    .on(['POST', 'PUT', 'PATCH'], '*', limitBody)
    .route('/', apiRouter)
    .notFound((c) => {
      throw new ApiError('NOT_FOUND', `no route matches ${c.req.method} ${c.req.path}`);
    })
    .onError(createErrorHandler(services.logger));
}
