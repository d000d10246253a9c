import { userInfo } from 'node:os';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Schema } from './schema';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Defaults the user as psql does. pg reads `$USER`, which containers leave unset. */
export function getConnectionString(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** Creates a connection pool. `destroy()` closes it. */
export function connectDatabase<Tables = Schema>(
  databaseUrl: string,
  logger: Logger,
): Kysely<Tables> {
  const pool = new Pool({
    connectionString: getConnectionString(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a database restart would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
