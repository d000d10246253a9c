import { useState } from 'react';

import {
  classifyRequestError,
  type RequestErrorCode,
} from '../services/requestErrors';
import { useAsyncAction } from './useAsyncAction';

export interface RequestAction {
  /** Does nothing while an earlier call is running, so a double tap acts once. */
  readonly runAction: () => void;
  readonly isRunning: boolean;
  /** Why the latest finished call failed. It stays during a retry. */
  readonly errorCode: RequestErrorCode | null;
}

/** Tracks an operation that a control starts and that needs the server. */
export function useRequestAction(action: () => Promise<void>): RequestAction {
  const [errorCode, setErrorCode] = useState<RequestErrorCode | null>(null);
  const { runAction, isRunning } = useAsyncAction(() =>
    action().then(
      () => setErrorCode(null),
      error => setErrorCode(classifyRequestError(error)),
    ),
  );
  return { runAction, isRunning, errorCode };
}
