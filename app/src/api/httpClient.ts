import { errorResponseSchema } from '@akin/protocol';
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The body of a response with status 204. */
export const emptyResponseSchema = z.literal('').transform(() => undefined);

interface HttpRequest<Response> {
  readonly method: 'GET' | 'POST' | 'DELETE';
  readonly path: string;
  readonly body?: object;
  /** Sent as the bearer header. */
  readonly token?: string;
  readonly responseSchema: z.ZodType<Response>;
}

export interface HttpClient {
  /** Resolves to the validated response body. Rejects only with `ApiError`. */
  sendRequest<Response>(request: HttpRequest<Response>): Promise<Response>;
}

/** Anything but the server's own 4xx response, such as a Wi-Fi login page, is `no_connection`. */
function convertError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const { data: body } = errorResponseSchema.safeParse(response?.data);
  if (!response || !body || response.status >= 500) {
    return new ApiError('no_connection', String(error));
  }
  const retryAfterSeconds =
    Number(response.headers['retry-after']) || undefined;
  return new ApiError(body.code, body.message, retryAfterSeconds);
}

export function createHttpClient(
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): HttpClient {
  const instance = axios.create({ baseURL: baseUrl, timeout: timeoutMs });
  return {
    async sendRequest({ method, path, body, token, responseSchema }) {
      try {
        const response = await instance.request({
          method,
          url: path,
          data: body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
        });
        return responseSchema.parse(response.data);
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}
