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
  if (
    state.featureVersion !== null &&
    state.featureVersion !== FEATURE_VERSION
  ) {
    throw new Error(
      `The catalogue has feature version ${state.featureVersion} and the engine ${FEATURE_VERSION}. Import the songs into a new database and set CATALOGUE_DATABASE_URL.`,
    );
  }
  return state;
}

/** Excludes other writers of the state until `transaction` ends. */
export async function lockCatalogueState(
  transaction: CatalogueDatabase,
): Promise<CatalogueState> {
  await transaction
    .selectFrom('catalogueState')
    .selectAll()
    .forUpdate()
    .execute();
  return getCatalogueState(transaction);
}

/** Binds a new catalogue to this version of the engine. Throws if it has another. */
export async function recordFeatureVersion(
  database: CatalogueDatabase,
): Promise<void> {
  await database
    .updateTable('catalogueState')
    .set({ featureVersion: FEATURE_VERSION })
    .where('featureVersion', 'is', null)
    .execute();
  await getCatalogueState(database);
}

export function updateSongCount(database: CatalogueDatabase): Promise<void> {
  return database.transaction().execute(async transaction => {
    // Locked before counting, so that an earlier count cannot replace a later one.
    await lockCatalogueState(transaction);
    await transaction
      .updateTable('catalogueState')
      .set({ songCount: sql`(select count(*) from songs)` })
      .execute();
  });
}
