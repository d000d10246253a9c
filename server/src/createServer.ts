import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { accountRoutes } from './account/accountRoutes';
import { authRoutes } from './auth/authRoutes';
import { catalogueRoutes } from './catalogue/catalogueRoutes';
import { checkRoutes, uploadRoutes } from './checks/checkRoutes';
import type { Dependencies } from './dependencies';
import { closeConnectionsOnShutdown } from './http/closeConnectionsOnShutdown';
import { handleError, handleUnknownRoute } from './http/errors';
import { healthRoutes } from './http/healthRoutes';
import { registerOpenApi } from './http/openApi';
import { deletionPageRoutes } from './pages/deletionPageRoutes';
import { legalPageRoutes } from './pages/legalPageRoutes';
import { notificationRoutes } from './purchases/notificationRoutes';
import { purchaseRoutes } from './purchases/purchaseRoutes';

const BODY_LIMIT_BYTES = 64 * 1024;
const IDLE_CONNECTION_TIMEOUT_MS = 75_000;

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  purchaseRoutes,
  notificationRoutes,
  catalogueRoutes,
  checkRoutes,
  uploadRoutes,
  deletionPageRoutes,
  legalPageRoutes,
];

/** Creates the HTTP server. The caller migrates the database, listens and closes. */
export async function createServer(
  dependencies: Dependencies,
): Promise<FastifyInstance> {
  const { config } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  closeConnectionsOnShutdown(server);

  await server.register(helmet);
  await server.register(rateLimit, {
    max: config.CLIENT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
  });
  await registerOpenApi(server);
  for (const routePlugin of ROUTE_PLUGINS) {
    await server.register(routePlugin, dependencies);
  }
  return server;
}
