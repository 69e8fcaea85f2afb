import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../common/errors.js';
import { MAX_PHOTO_BYTES } from '../media/image.js';

export const MAX_PAYLOAD_BYTES = 32 * 1024;

function createBodyLimit(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('PAYLOAD_TOO_LARGE', `the request body exceeds ${maxSize} bytes`);
    },
  });
}

const limitJsonBody = createBodyLimit(MAX_PAYLOAD_BYTES);
// Allows for the multipart framing. The size of the file itself is checked after parsing.
const limitUploadBody = createBodyLimit(MAX_PHOTO_BYTES + MAX_PAYLOAD_BYTES);

export const limitBody: MiddlewareHandler = (c, next) =>
  c.req.path === '/media' ? limitUploadBody(c, next) : limitJsonBody(c, next);
