import { z } from '@hono/zod-openapi';

export const uuidSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timestampParameterSchema = z.iso.datetime({ offset: true }).transform((value) => new Date(value));
export const idempotencyKeySchema = z
  .string()
  .regex(/^[\w.:-]{1,128}$/)
  .openapi({ description: 'Client-generated and unique per member. A replay returns the original resource.' });

export const uuidParamsSchema = z.object({ id: uuidSchema });
export const pageQuerySchema = z.object({ before: timestampParameterSchema.optional() });

/** Use for named components: `.nullable()` would make the shared component itself nullable in the OpenAPI file. */
export function allowNull<Schema extends z.ZodType>(schema: Schema): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
