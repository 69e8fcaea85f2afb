import { z } from '@hono/zod-openapi';
import { allowNull, timestampSchema, uuidSchema } from '../common/schemas.js';
import { createSingleLineTextSchema, storableStringSchema } from '../common/text.js';

export const restAreaIdSchema = z
  .string()
  .max(40)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const restAreaParamsSchema = z.object({ id: restAreaIdSchema });

export const statusSchema = z.enum(['open', 'crowded', 'full', 'closed', 'unknown']).openapi('Status');
export const congestionSchema = z.enum(['empty', 'normal', 'crowded', 'full']).openapi('Congestion');
export const openStateSchema = z.enum(['open', 'closed']).openapi('OpenState');

export const statusReportSchema = z
  .object({
    congestion: allowNull(congestionSchema),
    openState: allowNull(openStateSchema),
    createdAt: timestampSchema,
  })
  .openapi('StatusReport');

export const restAreaPhotoSchema = z
  .object({
    postId: uuidSchema,
    userId: uuidSchema,
    url: z.string(),
    thumbnailUrl: z.string(),
    createdAt: timestampSchema,
  })
  .openapi('RestAreaPhoto');

const nameSchema = createSingleLineTextSchema({ minLength: 1, maxLength: 60 });
const routeSchema = createSingleLineTextSchema({ maxLength: 60 });

const editableFields = {
  name: nameSchema,
  nameJa: nameSchema,
  nameKana: nameSchema,
  route: routeSchema,
  routeJa: routeSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  officialUrl: storableStringSchema
    .max(500)
    .pipe(z.url({ protocol: /^https?$/ }))
    .nullable(),
  active: z.boolean(),
  sortOrder: z.int32(),
};

export const restAreaUpdateSchema = z.object(editableFields).openapi('RestAreaUpdate');
export const restAreaRecordSchema = z.object({ id: restAreaIdSchema, ...editableFields }).openapi('RestAreaRecord');

export const restAreaSchema = z
  .object({
    ...restAreaRecordSchema.shape,
    status: statusSchema,
    reportCount: z.int().openapi({ description: 'Number of status reports of the last 60 minutes.' }),
    oldestReportAt: timestampSchema.nullable().openapi({ description: 'Oldest report of the last 60 minutes.' }),
    lastReportAt: timestampSchema.nullable().openapi({ description: 'Newest report of any age.' }),
    lastReport: allowNull(statusReportSchema),
    supportingReport: allowNull(statusReportSchema).openapi({ description: 'Newest report that supports `status`.' }),
    photos: z.array(restAreaPhotoSchema).openapi({ description: 'Newest first.' }),
    derivedAt: timestampSchema.openapi({ description: 'Clients ignore a copy older than the one that they hold.' }),
  })
  .openapi('RestArea');

export const restAreaListSchema = z.object({ restAreas: z.array(restAreaSchema) }).openapi('RestAreaList');
export const restAreaRecordListSchema = z
  .object({ restAreas: z.array(restAreaRecordSchema) })
  .openapi('RestAreaRecordList');

export type Status = z.infer<typeof statusSchema>;
export type Congestion = z.infer<typeof congestionSchema>;
export type OpenState = z.infer<typeof openStateSchema>;
export type StatusReport = z.infer<typeof statusReportSchema>;
export type RestAreaPhoto = z.infer<typeof restAreaPhotoSchema>;
export type RestAreaRecord = z.infer<typeof restAreaRecordSchema>;
export type RestArea = z.infer<typeof restAreaSchema>;
