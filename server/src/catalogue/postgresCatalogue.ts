import {
  createAnalysisPool,
  extractFileFeatures,
  type AnalysisPool,
} from './analysisPool';
import type { Catalogue } from './catalogue';
import { getCatalogueState } from './database/catalogueState';
import type { CatalogueDatabase } from './database/schema';
import { readPreview } from './database/songs';
import { identifySong } from './search/identifySong';
import { searchSongs } from './search/searchSongs';

/** The catalogue in `database`, which `close` also closes. */
export function createPostgresCatalogue(
  database: CatalogueDatabase,
  threadCount?: number,
): Catalogue {
  // Started by the first search, because an API process never searches.
  let pool: AnalysisPool | undefined;

  return {
    countSongs: async () => (await getCatalogueState(database)).songCount,
    identifySong: landmarks => identifySong(database, landmarks),
    async searchSongs(audioPath) {
      pool ??= createAnalysisPool(threadCount);
      return searchSongs(
        database,
        pool,
        await extractFileFeatures(pool, audioPath),
      );
    },
    readPreview: match => readPreview(database, match),
    async close() {
      await pool?.close();
      await database.destroy();
    },
  };
}
