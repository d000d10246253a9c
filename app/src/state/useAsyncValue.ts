import { useEffect, useState } from 'react';

import {
  classifyRequestError,
  type RequestErrorCode,
} from '../services/requestErrors';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  readonly value?: Value;
  /** It stays during a retry. */
  readonly errorCode?: RequestErrorCode;
}

export interface AsyncValue<Value> extends Outcome<Value> {
  readonly isLoading: boolean;
  readonly retry: () => void;
}

/** Calls the memoised `load` whenever it changes, and never returns the outcome of an earlier one. */
export function useAsyncValue<Value>(load: Loader<Value>): AsyncValue<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const [latest, setLatest] = useState<{
    load: Loader<Value>;
    retryCount: number;
    outcome: Outcome<Value>;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const setOutcome = (outcome: Outcome<Value>): void =>
      setLatest({ load, retryCount, outcome });
    load(signal).then(
      value => signal.aborted || setOutcome({ value }),
      error =>
        signal.aborted ||
        setOutcome({ errorCode: classifyRequestError(error) }),
    );
    return () => controller.abort();
  }, [load, retryCount]);

  const current = latest?.load === load ? latest : undefined;
  return {
    ...current?.outcome,
    isLoading: current?.retryCount !== retryCount,
    retry: () => setRetryCount(retryCount + 1),
  };
}
