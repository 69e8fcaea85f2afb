import { authRoutes } from './auth/routes.js';
import { commentRoutes } from './comments/routes.js';
import { healthRoutes } from './health/routes.js';
import { createRouter } from './http/router.js';
import { mediaRoutes } from './media/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { postRoutes } from './posts/routes.js';
import { predictionRoutes } from './predictions/routes.js';
import { premiumRoutes } from './premium/routes.js';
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
  predictionRoutes,
  notificationRoutes,
  premiumRoutes,
];

/** Every route of the API. Handlers take the services from the request context, so this needs no database. */
export const apiRouter = createRouter();

for (const router of featureRouters) apiRouter.route('/', router);
for (const [name, schema] of Object.entries(socketPayloadSchemas)) apiRouter.openAPIRegistry.register(name, schema);
apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });

export function createOpenApiDocument(): ReturnType<typeof apiRouter.getOpenAPI31Document> {
  return apiRouter.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Aiteru API', version: '1.0.0' } });
}
