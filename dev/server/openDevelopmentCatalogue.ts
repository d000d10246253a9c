import path from 'node:path';

import { getLocalDatabaseUrl, type Catalogue } from '@akin/server';
import { getCatalogueState } from '@akin/server/src/catalogue/database/catalogueState';
import { PgvectorMissingError } from '@akin/server/src/catalogue/database/migrateCatalogue';
import { openCatalogueDatabase } from '@akin/server/src/catalogue/database/openCatalogueDatabase';
import type { CatalogueDatabase } from '@akin/server/src/catalogue/database/schema';
import { importPath } from '@akin/server/src/catalogue/import/importPath';
import { createPostgresCatalogue } from '@akin/server/src/catalogue/postgresCatalogue';

import { createFixedCatalogue } from './fixedCatalogue';

const SAMPLE_CATALOGUE_PATH = path.join(__dirname, '../catalogue/songs.csv');

/**
 * Opens the real catalogue, and fills an empty one with the sample songs. Uses the fixed
 * catalogue without pgvector, or when `CATALOGUE_STAND_IN` is `fixed` or `failing`.
 */
export async function openDevelopmentCatalogue(): Promise<Catalogue> {
  const { CATALOGUE_DATABASE_URL, CATALOGUE_STAND_IN } = process.env;
  if (CATALOGUE_STAND_IN) {
    const isFailing = CATALOGUE_STAND_IN === 'failing';
    console.warn(
      `Catalogue: a stand-in that ${isFailing ? 'fails' : 'returns fixed results'}.`,
    );
    return createFixedCatalogue({ isFailing });
  }

  try {
    const database = await openCatalogueDatabase(
      CATALOGUE_DATABASE_URL || getLocalDatabaseUrl(),
    );
    await importSampleSongs(database).catch(error =>
      console.warn(`Catalogue: ${error.message}`),
    );
    return createPostgresCatalogue(database);
  } catch (error) {
    if (!(error instanceof PgvectorMissingError)) {
      throw error;
    }
    console.warn(
      'Catalogue: a stand-in that returns fixed results, because PostgreSQL lacks pgvector.',
    );
    return createFixedCatalogue();
  }
}

async function importSampleSongs(database: CatalogueDatabase): Promise<void> {
  if ((await getCatalogueState(database)).songCount === 0) {
    console.log('Catalogue: importing the sample songs.');
    await importPath(database, SAMPLE_CATALOGUE_PATH);
  }
}
