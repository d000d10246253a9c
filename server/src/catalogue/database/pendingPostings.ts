import { sql } from 'kysely';

import { getCatalogueState } from './catalogueState';
import { ENCODED_POSTING, type IndexLandmark } from './postingLists';
import type { CatalogueDatabase } from './schema';

/** Bits 18 to 23 of a hash select its slice. Slices share no posting list, so they merge in parallel. */
export const SLICE_COUNT = 64;
export const SLICE_SHIFT = 18;

/** Stores the landmarks of a song without touching the posting lists, which every song shares. */
export async function insertPendingPostings(
  database: CatalogueDatabase,
  songId: number,
  landmarks: readonly IndexLandmark[],
): Promise<void> {
  await sql`
    insert into pending_postings
    select (hash >> ${SLICE_SHIFT}) & ${SLICE_COUNT - 1} as slice_index,
      ${songId}, array_agg(hash), array_agg(time_index)
    from unnest(
      ${landmarks.map(({ hash }) => hash)}::integer[],
      ${landmarks.map(({ timeIndex }) => timeIndex)}::smallint[]
    ) as landmarks (hash, time_index)
    group by slice_index
  `.execute(database);
}

/** In random order, so that concurrent imports seldom wait for the same slice. */
export async function listPendingSlices(
  database: CatalogueDatabase,
): Promise<number[]> {
  const rows = await database
    .selectFrom('pendingPostings')
    .select('sliceIndex')
    .groupBy('sliceIndex')
    .orderBy(sql`random()`)
    .execute();
  return rows.map(({ sliceIndex }) => sliceIndex);
}

/**
 * Moves the pending postings of a slice to their lists, and writes each list once.
 * A crash between the commits of two servers repeats postings, which does not change a match.
 */
export function mergeSlice(
  database: CatalogueDatabase,
  sliceIndex: number,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('akin.slice'), ${sliceIndex})`.execute(
      transaction,
    );
    const { bucketMask } = await getCatalogueState(transaction);
    await sql`
      with pending as (
        delete from pending_postings where slice_index = ${sliceIndex} returning *
      )
      insert into posting_additions
      select hash & ${bucketMask} as bucket, string_agg(${ENCODED_POSTING}, '')
      from pending, unnest(hashes, time_indices) as landmarks (hash, time_index)
      group by bucket
      order by bucket
    `.execute(transaction);
  });
}
