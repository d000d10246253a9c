import path from 'node:path';

import { createTemporaryDatabase } from '@akin/server';
import { createAnalysisPool } from '@akin/server/src/catalogue/analysisPool';
import { openCatalogueDatabase } from '@akin/server/src/catalogue/database/openCatalogueDatabase';
import type { CatalogueDatabase } from '@akin/server/src/catalogue/database/schema';
import { finishImport } from '@akin/server/src/catalogue/import/finishImport';
import { importSongs } from '@akin/server/src/catalogue/import/importSongs';
import { listSongSources } from '@akin/server/src/catalogue/import/songSources';
import { shardCatalogue } from '@akin/server/src/catalogue/sharding/shardCatalogue';

export const EXAMPLE_A_PATH = path.join(
  __dirname,
  '../../app/assets/examples/a.mp3',
);

export const analysisPool = createAnalysisPool(2);
const cleanUpSteps: (() => Promise<void>)[] = [analysisPool.close];

/** Pass it to `afterAll`, after the hooks that stop whatever uses a catalogue. */
export async function closeCatalogues() {
  for (const cleanUp of cleanUpSteps.reverse()) {
    await cleanUp();
  }
}

export function getSamplePath(fileName: string) {
  return path.join(__dirname, '../../dev/catalogue', fileName);
}

/** Creates an empty catalogue, by default on the server at `DATABASE_URL`. */
export async function createEmptyCatalogue(serverUrl?: string) {
  const { url, drop } = await createTemporaryDatabase(serverUrl);
  cleanUpSteps.push(drop);
  const database = await openCatalogueDatabase(url);
  cleanUpSteps.push(() => database.destroy());
  return { url, database };
}

/** Without `SHARD_DATABASE_URL`, both shards are on the server at `DATABASE_URL`. */
export async function createShardedCatalogue() {
  const shards = [
    await createEmptyCatalogue(),
    await createEmptyCatalogue(process.env.SHARD_DATABASE_URL),
  ];
  const { database } = await createEmptyCatalogue();
  await shardCatalogue(
    database,
    shards.map(({ url }) => url),
  );
  return { database, shards };
}

/** Imports a directory or a CSV file, and returns the outcome for each song. */
export async function importFrom(
  database: CatalogueDatabase,
  inputPath: string,
) {
  const outcomes = await Promise.all(
    importSongs(database, analysisPool, await listSongSources(inputPath)),
  );
  await finishImport(database);
  return outcomes;
}
