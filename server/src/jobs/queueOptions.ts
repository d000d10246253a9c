import { Logger, type SharedOptions } from 'graphile-worker';

import { getConnectionString } from '../database/connection';
import type { Dependencies } from '../dependencies';

const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'info',
  debug: 'debug',
} as const;

/** Connects graphile-worker to the server's database and logger. */
export function getQueueOptions({
  config,
  logger,
}: Pick<Dependencies, 'config' | 'logger'>): SharedOptions {
  return {
    connectionString: getConnectionString(config.DATABASE_URL),
    logger: new Logger(
      () => (level, message) => logger[LOG_METHODS[level]](message),
    ),
  };
}
