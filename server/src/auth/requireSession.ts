import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/schema';
import { HttpError } from '../http/errors';
import { findSessionAccountId } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account. Set only in plugins that call `requireSession`. */
    accountId: string;
  }
}

/** Returns an empty string when the request has no bearer header. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

export function createInvalidSessionError(): HttpError {
  return new HttpError(
    'invalid_session',
    'The bearer token is missing, expired or revoked',
    { headers: { 'www-authenticate': 'Bearer' } },
  );
}

/** Makes every route of the calling plugin require a session. */
export function requireSession(
  server: FastifyInstance,
  database: Database,
): void {
  server.decorateRequest('accountId', '');
  server.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  // preParsing runs after the rate limiter and before the body is read.
  server.addHook('preParsing', async (request, reply) => {
    const token = getBearerToken(request);
    const accountId = await findSessionAccountId(database, token);
    if (accountId === null) {
      throw createInvalidSessionError();
    }
    request.accountId = accountId;
    reply.header('cache-control', 'no-store');
  });
}
