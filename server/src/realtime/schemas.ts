import { z } from '@hono/zod-openapi';
import { errorFields } from '../common/errors.js';
import { idempotencyKeySchema } from '../common/schemas.js';
import { photoUrlSchema } from '../media/schemas.js';
import { messageTextSchema, postSchema } from '../posts/schemas.js';
import { restAreaIdSchema } from '../rest-areas/schemas.js';

export const roomRequestSchema = z.object({ restAreaId: restAreaIdSchema });

export const sendMessageRequestSchema = z.object({
  restAreaId: restAreaIdSchema,
  text: messageTextSchema.optional(),
  photoUrl: photoUrlSchema.nullable().optional(),
  idempotencyKey: idempotencyKeySchema,
});

const ackFailureSchema = z.object({ ok: z.literal(false), ...errorFields }).openapi('AckFailure');
const roomAckSchema = z.union([z.object({ ok: z.literal(true) }), ackFailureSchema]);
const sendMessageAckSchema = z.union([z.object({ ok: z.literal(true), post: postSchema }), ackFailureSchema]);

/** Published as OpenAPI components, from which clients generate their socket event types. */
export const socketPayloadSchemas = {
  RoomRequest: roomRequestSchema,
  RoomAck: roomAckSchema,
  SendMessageRequest: sendMessageRequestSchema,
  SendMessageAck: sendMessageAckSchema,
};
