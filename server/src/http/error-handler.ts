import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, toApiError } from '../common/errors.js';
import type { Logger } from '../common/logger.js';

/** Hono's validators throw an `HTTPException` for a malformed body or an undeclared content type. */
function convertHttpException({ status, message }: HTTPException): ApiError {
  return new ApiError(status === 415 ? 'UNSUPPORTED_MEDIA_TYPE' : 'VALIDATION_FAILED', message);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c: Context) => {
    const apiError = error instanceof HTTPException ? convertHttpException(error) : toApiError(error, logger);
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));
    // The rest of an oversize body is never read, so the connection cannot be reused.
    if (apiError.code === 'PAYLOAD_TOO_LARGE') c.header('Connection', 'close');
    return c.json(apiError.toBody(), apiError.httpStatus);
  };
}
