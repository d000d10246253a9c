import { useRef, useState } from 'react';

import type { ErrorCode } from '../repositories/comparison';
import { classifyError } from '../services/errors';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is running, so a double tap acts once. */
  readonly runAction: (...actionArguments: Arguments) => void;
  readonly isRunning: boolean;
  /** Why the latest call failed. */
  readonly errorCode: ErrorCode | null;
}

/** Tracks a local operation that a control starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  // A second tap can arrive before the render that disables the control.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    action(...actionArguments)
      .catch(error => setErrorCode(classifyError(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, errorCode };
}
