import { trackProgress } from '@akin/engine-node';

import { createAnalysisPool } from '../analysisPool';
import { getCatalogueState } from '../database/catalogueState';
import type { CatalogueDatabase } from '../database/schema';
import { finishImport } from './finishImport';
import { importSongs } from './importSongs';
import { listSongSources } from './songSources';

/** Imports a directory or a CSV file on all cores, and prints progress, bad files and totals. */
export async function importPath(
  database: CatalogueDatabase,
  inputPath: string,
): Promise<void> {
  const sources = await listSongSources(inputPath);
  const counts = { imported: 0, duplicate: 0, rejected: 0 };
  const pool = createAnalysisPool();
  const tasks = importSongs(database, pool, sources).map(async task => {
    const outcome = await task;
    counts[outcome.status] += 1;
    if (outcome.status === 'rejected') {
      console.log(`Rejected ${outcome.message}`);
    }
  });
  await trackProgress('Importing', tasks).finally(pool.close);
  console.log('Indexing the fingerprints.');
  await finishImport(database);

  if (counts.rejected === sources.length) {
    throw new Error(`${inputPath} has no song that can be imported`);
  }
  const { songCount } = await getCatalogueState(database);
  console.log(
    `Imported: ${counts.imported}. Already in the catalogue: ${counts.duplicate}. Rejected: ${counts.rejected}. Catalogue size: ${songCount}.`,
  );
}
