import closeWithGrace from 'close-with-grace';

import { migrateCatalogue } from './catalogue/database/migrateCatalogue';
import type { CatalogueSchema } from './catalogue/database/schema';
import { createPostgresCatalogue } from './catalogue/postgresCatalogue';
import {
  ConfigError,
  loadEnvironmentFile,
  parseConfig,
  type Config,
} from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';
import { createSmtpMailSender } from './mail/smtpMailSender';
import { createStoreGateway } from './stores/createStoreGateway';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function loadConfigOrExit(): Config {
  loadEnvironmentFile();
  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    console.error(error.message);
    return process.exit(1);
  }
}

/**
 * Runs a service with the production dependencies until the process receives a
 * termination signal. `startService` resolves to the function that stops it.
 */
export async function runProcess(
  startService: (dependencies: Dependencies) => Promise<() => Promise<void>>,
): Promise<void> {
  const config = loadConfigOrExit();
  const logger = createLogger(config.LOG_LEVEL);
  try {
    const catalogueDatabase = connectDatabase<CatalogueSchema>(
      config.CATALOGUE_DATABASE_URL ?? config.DATABASE_URL,
      logger,
    );
    const dependencies: Dependencies = {
      config,
      logger,
      database: connectDatabase(config.DATABASE_URL, logger),
      catalogue: createPostgresCatalogue(catalogueDatabase),
      mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
      storeGateway: createStoreGateway(config),
    };
    await migrateDatabase(dependencies);
    // Accounts and purchases work without the catalogue.
    await migrateCatalogue(catalogueDatabase).catch(error =>
      logger.error({ err: error }, 'The catalogue is unavailable'),
    );
    const stopService = await startService(dependencies);

    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
      if (err) {
        logger.fatal({ err }, 'Unhandled error');
      }
      await stopService();
      await dependencies.catalogue.close();
      await dependencies.database.destroy();
    });
  } catch (error) {
    logger.fatal({ err: error }, 'Startup failed');
    process.exit(1);
  }
}
