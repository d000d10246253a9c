import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from '@akin/protocol';
import { z } from 'zod';

import { findOrCreateAccountId, getAccount } from '../account/accounts';
import type { RoutePlugin } from '../http/routePlugin';
import { consumeCode, sendCode } from './oneTimeCodes';
import { getBearerToken } from './requireSession';
import { createSession, revokeSession } from './sessions';

export const authRoutes: RoutePlugin = async (server, dependencies) => {
  const { database } = dependencies;

  server.post(
    '/auth/request',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body, ip }, reply) => {
      await sendCode(dependencies, {
        email: body.email,
        purpose: 'sign_in',
        clientIp: ip,
      });
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a session, creating the account if new',
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code }, ip }, reply) => {
      await consumeCode(
        dependencies,
        { email, purpose: 'sign_in', clientIp: ip },
        code,
      );
      const accountId = await findOrCreateAccountId(database, email);
      return reply.header('cache-control', 'no-store').send({
        token: await createSession(database, accountId),
        account: await getAccount(database, accountId),
      });
    },
  );

  server.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Sign out, revoking the bearer token',
        security: [{ session: [] }],
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await revokeSession(database, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};
