import path from 'node:path';

import { createTemporaryDatabase } from '@akin/server';
import { createAnalysisPool } from '@akin/server/src/catalogue/analysisPool';
import { openCatalogueDatabase } from '@akin/server/src/catalogue/database/openCatalogueDatabase';
import type { CatalogueDatabase } from '@akin/server/src/catalogue/database/schema';
import { importSongs } from '@akin/server/src/catalogue/import/importSongs';
import { listSongSources } from '@akin/server/src/catalogue/import/songSources';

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

/** Imports a directory or a CSV file, and returns the outcome for each song. */
export async function importFrom(
  database: CatalogueDatabase,
  inputPath: string,
) {
  return Promise.all(
    importSongs(database, analysisPool, await listSongSources(inputPath)),
  );
}
