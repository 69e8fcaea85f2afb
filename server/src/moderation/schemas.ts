import { z } from '@hono/zod-openapi';
import { allowNull, timestampSchema, uuidSchema } from '../common/schemas.js';
import { createTextSchema } from '../common/text.js';
import { postStateSchema } from '../posts/schemas.js';
import { congestionSchema, openStateSchema, restAreaIdSchema } from '../rest-areas/schemas.js';
import { authorSchema } from '../users/schemas.js';

export const reportReasonSchema = z
  .enum(['spam', 'offensive', 'falseInformation', 'personalInfo', 'other'])
  .openapi('ReportReason');
const reportTargetTypeSchema = z.enum(['post', 'comment']).openapi('ReportTargetType');
export const reportTargetSchema = z.object({ targetType: reportTargetTypeSchema, targetId: uuidSchema });

export const newReportSchema = z
  .object({ reason: reportReasonSchema, note: createTextSchema({ maxLength: 200 }).optional() })
  .openapi('NewReport');

export const queuedReportSchema = z
  .object({
    id: uuidSchema,
    reason: reportReasonSchema,
    note: z.string(),
    text: z.string().openapi({ description: 'The reported text at the time of this report.' }),
    reporter: allowNull(authorSchema),
    createdAt: timestampSchema,
  })
  .openapi('QueuedReport');

export const reportQueueItemSchema = z
  .object({
    ...reportTargetSchema.shape,
    postId: uuidSchema,
    restAreaId: restAreaIdSchema,
    author: allowNull(authorSchema),
    text: z.string().openapi({ description: 'The text at the time of the first open report.' }),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    congestion: allowNull(congestionSchema),
    openState: allowNull(openStateSchema),
    state: postStateSchema,
    createdAt: timestampSchema,
    reports: z.array(queuedReportSchema),
  })
  .openapi('ReportQueueItem');

export const reportQueueSchema = z
  .object({ items: z.array(reportQueueItemSchema), totalCount: z.int() })
  .openapi('ReportQueue');

export const newRestrictionSchema = z
  .object({
    durationDays: z
      .union([z.literal(1), z.literal(7), z.literal(30), z.null()])
      .openapi({ description: 'null means permanent.' }),
    removeRecentPosts: z.boolean().optional().openapi({ description: 'Also delete the posts of the last 24 hours.' }),
  })
  .openapi('NewRestriction');

export const restrictionSchema = z
  .object({
    user: authorSchema,
    restrictedUntil: timestampSchema.nullable().openapi({ description: 'null means permanent.' }),
  })
  .openapi('Restriction');

export const restrictionListSchema = z.object({ restrictions: z.array(restrictionSchema) }).openapi('RestrictionList');

export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;
export type ReportQueueItem = z.infer<typeof reportQueueItemSchema>;
export type ReportQueue = z.infer<typeof reportQueueSchema>;
export type NewRestriction = z.infer<typeof newRestrictionSchema>;
export type Restriction = z.infer<typeof restrictionSchema>;
