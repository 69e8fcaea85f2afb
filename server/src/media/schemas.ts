import { z } from '@hono/zod-openapi';

export const photoUrlSchema = z
  .string()
  .openapi({ description: "The `url` of one of the member's own uploads that is not attached yet." });

export const mediaSizeSchema = z.enum(['full', 'thumbnail']).openapi('MediaSize');

export const mediaUploadSchema = z
  .object({ file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }) })
  .openapi('MediaUpload');

export const uploadedMediaSchema = z.object({ url: z.string() }).openapi('UploadedMedia');

export type MediaSize = z.infer<typeof mediaSizeSchema>;
