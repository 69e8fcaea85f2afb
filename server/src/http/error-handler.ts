import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, toApiError } from '../common/errors.js';
import type { Logger } from '../common/logger.js';
import { SECOND_MS } from '../common/time.js';
import type { AppEnv } from './router.js';

const DISCARD_TIMEOUT_MS = SECOND_MS;

/** Hono's validators throw an `HTTPException` for a malformed body or an undeclared content type. */
function convertHttpException({ status, message }: HTTPException): ApiError {
  return new ApiError(status === 415 ? 'UNSUPPORTED_MEDIA_TYPE' : 'VALIDATION_FAILED', message);
}

/** Returns whether the body has ended. If the connection closes during its write, a client gets EPIPE and no response. */
async function discardUnreadBody(request: IncomingMessage): Promise<boolean> {
  request.removeAllListeners('data').resume();
  const [result] = await Promise.allSettled([finished(request, { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) })]);
  return result.status === 'fulfilled';
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnv> {
  return async (error, c) => {
    const apiError = error instanceof HTTPException ? convertHttpException(error) : toApiError(error, logger);
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));

    const { incoming } = c.env;
    const hasBodyEnded = incoming.readableEnded || (await discardUnreadBody(incoming));
    if (!hasBodyEnded) c.header('Connection', 'close');
    return c.json(apiError.toBody(), apiError.httpStatus);
  };
}
