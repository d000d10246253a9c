import { NEEDS_CONNECTION_TITLE } from '../../components/NeedsConnection';
import type { RequestErrorCode } from '../../services/requestErrors';
import { describeError } from './describeError';

/** `name` is the title of the track that the error is about. */
export function describeRequestError(
  errorCode: RequestErrorCode,
  name?: string,
): ReturnType<typeof describeError> {
  switch (errorCode) {
    case 'no_connection':
      return {
        title: NEEDS_CONNECTION_TITLE,
        message: 'Check that you are online, then try again.',
      };
    case 'invalid_session':
      return {
        title: 'Sign in to continue',
        message: 'Use the account that paid for this check.',
      };
    case 'insufficient_balance':
      return {
        title: 'No checks left',
        message: 'Get a pack or a plan to search the catalogue.',
      };
    case 'not_found':
      return {
        title: 'No longer available',
        message: 'This song has left the catalogue.',
      };
    case 'rate_limited':
      return {
        title: 'Too many requests',
        message: 'Wait a few minutes, then try again.',
      };
    default:
      return describeError(errorCode, name);
  }
}
