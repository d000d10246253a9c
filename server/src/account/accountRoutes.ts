import { accountSchema } from '@akin/protocol';
import { z } from 'zod';

import { requireSession } from '../auth/requireSession';
import type { RoutePlugin } from '../http/routePlugin';
import { deleteAccount, getAccount } from './accounts';

export const accountRoutes: RoutePlugin = async (server, dependencies) => {
  const { database } = dependencies;
  requireSession(server, database);

  server.get(
    '/account',
    {
      schema: {
        summary: 'Get the plan and balance',
        response: { 200: accountSchema },
      },
    },
    request => getAccount(database, request.accountId),
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with its sessions and history',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, { id: request.accountId });
      return reply.code(204).send();
    },
  );
};
