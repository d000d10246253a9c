import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { CONNECTION_TIMEOUT_MS, getConnectionString } from './connection';

/** Its message is one line that tells a developer what to do. */
export class DatabaseUnavailableError extends Error {}

/** The database for local commands. The production entry points have no default. */
export function getLocalDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost:5432/akin';
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement in the `postgres` database of the server and returns its row count. */
async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: getConnectionString(
      replaceDatabaseName(databaseUrl, 'postgres'),
    ),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows.length;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseUnavailableError(
      `PostgreSQL is not available at ${client.host}:${client.port} (${message || code}). Start it or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const matchCount = await runMaintenanceQuery(
    databaseUrl,
    'select 1 from pg_database where datname = $1',
    [name],
  );
  if (matchCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${escapeIdentifier(name)}`,
    );
  }
}

/** Creates an empty database with a random name on the server of `serverUrl`. */
export async function createTemporaryDatabase(
  serverUrl = getLocalDatabaseUrl(),
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `akin_temporary_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `create database ${name}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: async () => {
      await runMaintenanceQuery(
        serverUrl,
        `drop database ${name} with (force)`,
      );
    },
  };
}
