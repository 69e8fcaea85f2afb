import { z } from '@hono/zod-openapi';
import { timeOfDaySchema, timestampSchema } from '../common/schemas.js';
import { storableStringSchema } from '../common/text.js';
import { restAreaIdSchema } from '../rest-areas/schemas.js';

const toggleFields = {
  notifyFull: z.boolean().openapi({ description: 'Alert when the status changes to Full or Closed.' }),
  notifyOpen: z.boolean().openapi({ description: 'Alert when the status returns to Open or Crowded.' }),
};

export const followSchema = z
  .object({
    restAreaId: restAreaIdSchema,
    ...toggleFields,
    isPaused: z.boolean().openapi({ description: 'Without premium, all but the two oldest follows are paused.' }),
    createdAt: timestampSchema,
  })
  .openapi('Follow');

export const followListSchema = z.object({ follows: z.array(followSchema) }).openapi('FollowList');

export const followUpdateSchema = z
  .object(toggleFields)
  .partial()
  .openapi('FollowUpdate', { description: 'An omitted toggle keeps its value, and is on for a new follow.' });

export const notificationPrefsSchema = z
  .object({ enabled: z.boolean(), quietStart: timeOfDaySchema.nullable(), quietEnd: timeOfDaySchema.nullable() })
  .refine(({ quietStart, quietEnd }) => (quietStart === null) === (quietEnd === null), {
    message: 'quietStart and quietEnd must both be set or both be null',
  })
  .openapi('NotificationPrefs', { description: 'Quiet hours are [quietStart, quietEnd) in Japan time.' });

export const pushTokenSchema = z.object({ token: storableStringSchema.min(1).max(512) }).openapi('PushToken');

export type Follow = z.infer<typeof followSchema>;
export type FollowUpdate = z.infer<typeof followUpdateSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
