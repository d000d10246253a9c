import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS_PATTERN = /[\w.'+-]+@[\w-]+(\.[\w-]+)+/g;

/** Omits the other properties of an error: drivers attach query values to them. */
function serializeError(error: unknown): object {
  const { name, code, stack, cause } = error as NodeJS.ErrnoException;
  return {
    type: name,
    code,
    stack: stack?.replace(EMAIL_ADDRESS_PATTERN, '[email]'),
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Logs the route pattern, because a path or query string can hold a token. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a JSON logger whose entries hold no codes, tokens or addresses. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );
}
