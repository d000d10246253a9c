import type { ErrorCode } from '@akin/protocol';

/** `no_connection` covers a slow, unreachable or failing server. */
export type ApiErrorCode = ErrorCode | 'no_connection';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set for `rate_limited`. */
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
