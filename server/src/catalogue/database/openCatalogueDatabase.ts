import { loadEnvironmentFile } from '../../config';
import { connectDatabase } from '../../database/connection';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
} from '../../database/provisioning';
import { createLogger } from '../../logger';
import { migrateCatalogue } from './migrateCatalogue';
import type { CatalogueDatabase, CatalogueSchema } from './schema';

/** The catalogue of the command-line tools, from the same variables as the server's. */
export function getCatalogueUrl(): string {
  loadEnvironmentFile();
  return process.env.CATALOGUE_DATABASE_URL || getLocalDatabaseUrl();
}

/** Connects to a catalogue, which it creates and migrates if need be. `destroy()` closes it. */
export async function openCatalogueDatabase(
  url: string,
): Promise<CatalogueDatabase> {
  await createDatabaseIfMissing(url);
  const database = connectDatabase<CatalogueSchema>(url, createLogger('error'));
  try {
    await migrateCatalogue(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
