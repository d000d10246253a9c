import type { FastifyInstance } from 'fastify';

/**
 * `server.close()` ends only idle connections. This ends the others after their
 * response, so that shutdown does not wait for the keep-alive timeout.
 */
export function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onResponse', async () => {
    if (isClosing) {
      server.server.closeIdleConnections();
    }
  });
}
