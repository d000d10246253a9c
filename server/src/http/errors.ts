import type { ErrorCode, ErrorResponse } from '@akin/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  undeliverable_email: 400,
  invalid_code: 401,
  too_many_attempts: 401,
  invalid_session: 401,
  insufficient_balance: 402,
  not_found: 404,
  upload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An error whose code and message are sent to the client. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly headers: Record<string, string>;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { headers?: Record<string, string> } = {},
  ) {
    super(message, options);
    this.name = 'HttpError';
    this.code = code;
    this.statusCode = STATUS_CODES[code];
    this.headers = options.headers ?? {};
  }
}

function createErrorResponse(error: Error, statusCode: number): ErrorResponse {
  if (error instanceof HttpError) {
    return { code: error.code, message: error.message };
  }
  if (statusCode >= 500) {
    return { code: 'internal_error', message: 'Internal server error' };
  }
  return {
    code: statusCode === 429 ? 'rate_limited' : 'invalid_request',
    message: error.message,
  };
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return reply
    .code(statusCode)
    .headers(error instanceof HttpError ? error.headers : {})
    .send(createErrorResponse(error, statusCode));
}

export function handleUnknownRoute(): never {
  throw new HttpError('not_found', 'No route matches the method and path');
}
