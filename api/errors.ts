import type { ApiError, ErrorCode } from './generated';

/** The server answered an HTTP request or a socket event with an error. */
export class RequestError extends Error {
  constructor(readonly body: ApiError) {
    super(`${body.code}: ${body.message}`);
    this.name = 'RequestError';
  }
}

/** No answer came from the server, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is RequestError {
  return error instanceof RequestError && error.body.code === code;
}

/** False for a defect in the app, which belongs in the crash reports. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof RequestError || error instanceof NetworkError;
}
