import { authRoutes } from './auth/routes.js';
import { commentRoutes } from './comments/routes.js';
import { healthRoutes } from './health/routes.js';
import { createRouter } from './http/router.js';
import { mediaRoutes } from './media/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import * as notifications from './notifications/contract.js';
import { postRoutes } from './posts/routes.js';
import * as predictions from './predictions/contract.js';
import * as premium from './premium/contract.js';
import { socketPayloadSchemas } from './realtime/schemas.js';
import { restAreaRoutes } from './rest-areas/routes.js';
import { userRoutes } from './users/routes.js';

const featureRouters = [
  healthRoutes,
  authRoutes,
  userRoutes,
  restAreaRoutes,
  postRoutes,
  commentRoutes,
  mediaRoutes,
  moderationRoutes,
];

/** Every route of the API. Handlers take the services from the request context, so this needs no database. */
export const apiRouter = createRouter();

for (const router of featureRouters) apiRouter.route('/', router);
// Documented, but without handlers yet: remove each contract from here when its router joins featureRouters.
for (const contract of [predictions, notifications, premium]) {
  for (const route of Object.values(contract))
    apiRouter.openAPIRegistry.registerPath({ ...route, middleware: undefined });
}
for (const [name, schema] of Object.entries(socketPayloadSchemas)) apiRouter.openAPIRegistry.register(name, schema);
apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });

export function createOpenApiDocument(): ReturnType<typeof apiRouter.getOpenAPI31Document> {
  return apiRouter.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Aiteru API', version: '1.0.0' } });
}
