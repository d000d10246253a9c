import { FEATURE_VERSION } from '@akin/engine';
import { sql } from 'kysely';

import type { CatalogueDatabase, CatalogueState } from './schema';

/** Throws if another version of the engine analysed the songs, because their scores would be wrong. */
export async function getCatalogueState(
  database: CatalogueDatabase,
): Promise<CatalogueState> {
  const state = await database
    .selectFrom('catalogueState')
    .selectAll()
    .executeTakeFirstOrThrow();
  validateFeatureVersion(state);
  return state;
}

/** Excludes other writers until `transaction` ends, so it belongs at the end. */
export async function incrementSongCount(
  transaction: CatalogueDatabase,
): Promise<void> {
  await transaction
    .updateTable('catalogueState')
    .set({
      songCount: sql`song_count + 1`,
      featureVersion: sql`coalesce(feature_version, ${FEATURE_VERSION})`,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(validateFeatureVersion);
}

function validateFeatureVersion({ featureVersion }: CatalogueState): void {
  if (featureVersion !== null && featureVersion !== FEATURE_VERSION) {
    throw new Error(
      `The catalogue has feature version ${featureVersion} and the engine ${FEATURE_VERSION}. Import the songs into a new database and set CATALOGUE_DATABASE_URL.`,
    );
  }
}
