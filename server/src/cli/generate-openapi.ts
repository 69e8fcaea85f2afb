import { writeFile } from 'node:fs/promises';
import { OpenAPIHono } from '@hono/zod-openapi';
import * as auth from '../auth/contract.js';
import * as comments from '../comments/contract.js';
import * as health from '../health/contract.js';
import * as media from '../media/contract.js';
import * as moderation from '../moderation/contract.js';
import * as notifications from '../notifications/contract.js';
import * as posts from '../posts/contract.js';
import * as predictions from '../predictions/contract.js';
import * as premium from '../premium/contract.js';
import { socketPayloadSchemas } from '../realtime/schemas.js';
import * as restAreas from '../rest-areas/contract.js';
import * as users from '../users/contract.js';

const app = new OpenAPIHono();
for (const contract of [
  health,
  auth,
  users,
  restAreas,
  posts,
  comments,
  media,
  moderation,
  predictions,
  notifications,
  premium,
]) {
  for (const route of Object.values(contract)) app.openAPIRegistry.registerPath(route);
}
for (const [name, schema] of Object.entries(socketPayloadSchemas)) app.openAPIRegistry.register(name, schema);
app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
const document = app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Aiteru API', version: '1.0.0' } });
await writeFile(new URL('../../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
