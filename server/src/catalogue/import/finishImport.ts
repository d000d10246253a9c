import pLimit from 'p-limit';

import { updateSongCount } from '../database/catalogueState';
import { listPendingSlices, mergeSlice } from '../database/pendingPostings';
import type { CatalogueDatabase } from '../database/schema';

/** Below the 10 connections of the pool, where waiting has a timeout. */
export const WRITE_CONCURRENCY = 8;

/** Merges the postings of all stored songs and counts them, including those of an interrupted import. */
export async function finishImport(database: CatalogueDatabase): Promise<void> {
  const limitWrites = pLimit(WRITE_CONCURRENCY);
  const sliceIndices = await listPendingSlices(database);
  await Promise.all(
    sliceIndices.map(sliceIndex =>
      limitWrites(mergeSlice, database, sliceIndex),
    ),
  );
  await updateSongCount(database);
}
