import {
  connectDatabase,
  createLogger,
  createServer,
  migrateDatabase,
  parseConfig,
  type Dependencies,
} from '@akin/server';

import { createFakeStoreGateway } from './fakeStoreGateway';

/** Values of the required variables. `SMTP_URL` is never contacted. */
export const LOCAL_VARIABLES = {
  HASH_SECRET: 'secret-for-local-development-only',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sign-in@example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

export interface LocalServer {
  readonly url: string;
  readonly dependencies: Dependencies;
  close(): Promise<void>;
}

/**
 * Starts the real server on loopback with the fake store. `variables` are
 * environment variables and must include `DATABASE_URL`.
 */
export async function startLocalServer(
  variables: Record<string, string>,
  overrides: Partial<Dependencies> & Pick<Dependencies, 'mailSender'>,
): Promise<LocalServer> {
  const config = parseConfig({ ...LOCAL_VARIABLES, ...variables });
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    config,
    logger,
    database: connectDatabase(config.DATABASE_URL, logger),
    storeGateway: createFakeStoreGateway(),
    ...overrides,
  };
  await migrateDatabase(dependencies);
  const server = await createServer(dependencies);
  return {
    url: await server.listen({ host: config.HOST, port: config.PORT }),
    dependencies,
    async close() {
      await server.close();
      await dependencies.database.destroy();
    },
  };
}
