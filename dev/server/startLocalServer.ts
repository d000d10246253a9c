import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  connectDatabase,
  createLogger,
  createServer,
  migrateDatabase,
  parseConfig,
  type Dependencies,
} from '@akin/server';

import { createFakeStoreGateway } from './fakeStoreGateway';
import { createFixedCatalogue } from './fixedCatalogue';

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
 * Starts the real server on loopback with the fake store and the fixed catalogue.
 * `variables` are environment variables and must include `DATABASE_URL`.
 */
export async function startLocalServer(
  variables: Record<string, string>,
  overrides: Partial<Dependencies> & Pick<Dependencies, 'mailSender'>,
): Promise<LocalServer> {
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'akin-uploads-'));
  const config = parseConfig({
    ...LOCAL_VARIABLES,
    UPLOAD_DIRECTORY: uploadDirectory,
    ...variables,
  });
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    config,
    logger,
    database: connectDatabase(config.DATABASE_URL, logger),
    catalogue: createFixedCatalogue(),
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
      await dependencies.catalogue.close();
      await dependencies.database.destroy();
      await rm(uploadDirectory, { recursive: true });
    },
  };
}
