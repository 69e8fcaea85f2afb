import { createRouter } from '../http/router.js';
import * as contract from './contract.js';
import { readPhoto, uploadPhoto } from './service.js';

export const mediaRoutes = createRouter();

mediaRoutes.openapi(contract.uploadMediaRoute, async (c) => {
  return c.json({ url: await uploadPhoto(c.var.services, c.var.member, c.req.valid('form').file) }, 201);
});

mediaRoutes.openapi(contract.getMediaRoute, async (c) => {
  const { size = 'full' } = c.req.valid('query');
  const bytes = await readPhoto(c.var.services, c.var.viewer, c.req.valid('param').id, size);
  // A shared cache would continue to serve a photo after its post is removed.
  return c.body(bytes, 200, {
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'private, max-age=3600',
    Vary: 'Authorization',
  });
});
