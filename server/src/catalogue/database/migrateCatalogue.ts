import { Migrator, sql, type Migration } from 'kysely';

import * as songs from './migrations/001_songs';
import type { CatalogueDatabase } from './schema';

/** Applied in the order of their keys. Never edit a released migration; add one. */
const MIGRATIONS: Record<string, Migration> = { '001_songs': songs };

export class PgvectorMissingError extends Error {
  constructor() {
    super(
      'The catalogue needs the pgvector extension. Install it or set CATALOGUE_DATABASE_URL.',
    );
  }
}

/** Brings the catalogue's tables up to date. Throws a `PgvectorMissingError`. */
export async function migrateCatalogue(
  database: CatalogueDatabase,
): Promise<void> {
  const { rows } =
    await sql`select from pg_available_extensions where name = 'vector'`.execute(
      database,
    );
  if (rows.length === 0) {
    throw new PgvectorMissingError();
  }
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableName: 'catalogue_migration',
    migrationLockTableName: 'catalogue_migration_lock',
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
