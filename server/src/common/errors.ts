import { z } from '@hono/zod-openapi';
import type { Logger } from './logger.js';
import { SECOND_MS } from './time.js';

const HTTP_STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  TEXT_TOO_LONG: 400,
  TEXT_BLANK: 400,
  INVALID_PHOTO: 400,
  UNAUTHENTICATED: 401,
  INVALID_ID_TOKEN: 401,
  FORBIDDEN: 403,
  RESTRICTED: 403,
  CANNOT_REPORT_OWN: 403,
  CANNOT_RESTRICT_ADMIN: 403,
  NOT_FOUND: 404,
  REST_AREA_INACTIVE: 409,
  POST_NOT_VISIBLE: 409,
  ALREADY_REPORTED: 409,
  REST_AREA_EXISTS: 409,
  RECEIPT_IN_USE: 409,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RECEIPT_INVALID: 422,
  REWARD_INVALID: 422,
  RATE_LIMITED: 429,
  REWARD_COOLDOWN: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  STORAGE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_CODE) as ErrorCode[]).openapi('ErrorCode');

export const errorFields = {
  code: errorCodeSchema,
  message: z.string().openapi({ description: 'Technical English. Clients map `code` to text for the user.' }),
  field: z.string().optional(),
  maxLength: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  restrictedUntil: z.iso.datetime().nullable().optional().openapi({ description: 'null means permanent.' }),
};

export const apiErrorSchema = z.object(errorFields).openapi('ApiError');

type ErrorBody = z.infer<typeof apiErrorSchema>;
type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** A failure that is reported to the client, as an HTTP response or as a socket acknowledgement. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get httpStatus(): (typeof HTTP_STATUS_BY_CODE)[ErrorCode] {
    return HTTP_STATUS_BY_CODE[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError('NOT_FOUND', `${resource} ${id} does not exist`);
}

/** Converts the first issue. A custom issue selects its error code and details through `params`. */
export function createValidationError({ issues: [issue] }: z.ZodError): ApiError {
  const field = issue?.path.join('.') || undefined;
  const params: ErrorDetails & { code?: ErrorCode } = issue?.code === 'custom' ? (issue.params ?? {}) : {};
  const { code = 'VALIDATION_FAILED', ...details } = params;
  return new ApiError(code, `${field ?? 'input'}: ${issue?.message}`, { field, ...details });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

export function createRateLimitError(limitDescription: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  return new ApiError('RATE_LIMITED', `exceeded the limit of ${limitDescription}`, { retryAfterSeconds });
}

/** Returns what the client may know about `error`, and logs it if the server is at fault. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  const apiError = error instanceof ApiError ? error : new ApiError('INTERNAL_ERROR', 'internal server error');
  if (apiError.httpStatus >= 500) logger.error({ err: error }, 'request failed');
  return apiError;
}
