import { FEATURE_VERSION } from '@akin/engine';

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

/** Excludes other writers until `transaction` ends. */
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
