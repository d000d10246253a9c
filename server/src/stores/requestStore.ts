import { HttpError } from '../http/errors';

const TIMEOUT_MS = 10_000;

/**
 * Returns the JSON body of a store's response, or null for an empty body and for
 * one of `expectedErrorStatuses`. Errors name the host only: paths hold tokens.
 */
export async function requestStore(
  url: string,
  options: RequestInit,
  expectedErrorStatuses: readonly number[] = [],
): Promise<unknown> {
  const { host } = new URL(url);
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok && !expectedErrorStatuses.includes(response.status)) {
      throw new Error(`Unexpected status ${response.status}`);
    }
    return response.ok && text ? JSON.parse(text) : null;
  } catch (cause) {
    throw new HttpError('unavailable', `The request to ${host} failed`, {
      cause,
    });
  }
}
