import { isApiError } from '../api/apiError';
import type { ErrorCode } from '../repositories/comparison';
import { classifyError } from './errors';

const API_ERROR_CODES = [
  'no_connection',
  'invalid_session',
  'insufficient_balance',
  'not_found',
  'rate_limited',
] as const;

export type RequestErrorCode = ErrorCode | (typeof API_ERROR_CODES)[number];

/** Like `classifyError`, for work that uses both the phone and the server. */
export function classifyRequestError(error: unknown): RequestErrorCode {
  return (
    API_ERROR_CODES.find(code => isApiError(error, code)) ??
    classifyError(error)
  );
}
