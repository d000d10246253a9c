import { sql } from 'kysely';
import { z } from 'zod';

import { HttpError } from './errors';
import type { RoutePlugin } from './routePlugin';

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      try {
        await sql`select 1`.execute(database);
      } catch (cause) {
        throw new HttpError('unavailable', 'The database is unreachable', {
          cause,
        });
      }
      return { status: 'ok' as const };
    },
  );
};
