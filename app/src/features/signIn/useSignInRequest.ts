import moment from 'moment';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ApiError, isApiError } from '../../api/apiError';
import { classifyError } from '../../services/errors';
import { useAsyncAction } from '../../state/useAsyncAction';
import { describeError } from '../errors/describeError';

interface SignInFailure {
  readonly isOffline: boolean;
  /** True when the code has had too many attempts. */
  readonly isLocked: boolean;
  readonly message: string;
}

export interface SignInRequest {
  readonly sendRequest: () => void;
  readonly isRunning: boolean;
  /** The latest failure. It stays during a retry. */
  readonly failure: SignInFailure | null;
  readonly clearFailure: () => void;
}

function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    const { title, message } = describeError(classifyError(error));
    return `${title}. ${message}`;
  }
  switch (error.code) {
    case 'invalid_code':
      return 'That code is wrong or has expired.';
    case 'too_many_attempts':
      return 'Too many attempts. Send a new code.';
    case 'rate_limited':
      return `Too many attempts. Try again in ${moment.duration(error.retryAfterSeconds, 'seconds').humanize()}.`;
    case 'undeliverable_email':
      return 'We could not send email to that address. Check its spelling.';
    default:
      return 'Something went wrong. Please try again.';
  }
}

/** Tracks one request of the sign-in form and puts its failure into words. */
export function useSignInRequest(request: () => Promise<void>): SignInRequest {
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const { runAction, isRunning } = useAsyncAction(async () => {
    try {
      await request();
      setFailure(null);
    } catch (error) {
      // On a small phone the keyboard would cover the message.
      Keyboard.dismiss();
      setFailure({
        isOffline: isApiError(error, 'no_connection'),
        isLocked: isApiError(error, 'too_many_attempts'),
        message: describeSignInError(error),
      });
    }
  });
  return {
    sendRequest: runAction,
    isRunning,
    failure,
    clearFailure: () => setFailure(null),
  };
}
