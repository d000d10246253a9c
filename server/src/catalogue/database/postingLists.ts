import type { Landmark, Posting } from '@akin/engine/src/fingerprint';
import { sql } from 'kysely';
import chunk from 'lodash.chunk';

import { getCatalogueState } from './catalogueState';
import type { CatalogueDatabase } from './schema';

/**
 * A posting is the top byte of its hash (int8), the song id (int32) and the time
 * index (uint16). The bucket gives the other bits. A row per posting would be several times as large.
 */
export const POSTING_BYTES = 7;
const SONG_ID_OFFSET = 1;
const TIME_INDEX_OFFSET = 5;
const TOP_BYTE_SHIFT = 24;
/** Encodes the columns `hash`, `song_id` and `time_index`. */
export const ENCODED_POSTING = sql`substring(int4send(hash) for 1) || int4send(song_id) || int2send(time_index)`;

/** A list stops growing at this size and is then ignored: so frequent a hash identifies nothing. */
const MAX_LIST_BYTES = 4096 * POSTING_BYTES;

/** The batches of a lookup run concurrently. */
const BUCKETS_PER_READ = 2500;

export type IndexLandmark = Pick<Landmark, 'hash' | 'timeIndex'>;
type ListHeader = [bucket: number, byteCount: number];

async function groupByBucket(
  database: CatalogueDatabase,
  landmarks: readonly IndexLandmark[],
): Promise<Map<number, IndexLandmark[]>> {
  const { bucketMask } = await getCatalogueState(database);
  const groups = new Map<number, IndexLandmark[]>();
  for (const landmark of landmarks) {
    const bucket = landmark.hash & bucketMask;
    const group = groups.get(bucket);
    if (group) {
      group.push(landmark);
    } else {
      groups.set(bucket, [landmark]);
    }
  }
  return groups;
}

/** Returns the postings of every song for the hashes of `landmarks`. */
export async function findPostings(
  database: CatalogueDatabase,
  landmarks: readonly IndexLandmark[],
): Promise<Posting<number>[]> {
  const groups = await groupByBucket(database, landmarks);
  const postings: Posting<number>[] = [];

  async function readBatch(buckets: readonly number[]): Promise<void> {
    const { lists, bytes } = await readPostingLists(database, buckets);
    let start = 0;
    for (const [bucket, byteCount] of lists) {
      for (const hash of new Set(
        groups.get(bucket)?.map(landmark => landmark.hash),
      )) {
        for (
          let offset = start;
          offset < start + byteCount;
          offset += POSTING_BYTES
        ) {
          if (bytes[offset] === hash >>> TOP_BYTE_SHIFT) {
            postings.push(decodePosting(hash, bytes, offset));
          }
        }
      }
      start += byteCount;
    }
  }

  await Promise.all(chunk([...groups.keys()], BUCKETS_PER_READ).map(readBatch));
  return postings;
}

/** Returns the lists concatenated, because a row for each would cost more than the lookup. */
function readPostingLists(
  database: CatalogueDatabase,
  buckets: readonly number[],
): Promise<{ lists: ListHeader[]; bytes: Buffer }> {
  return database
    .selectFrom('postingLists')
    .select([
      sql<
        ListHeader[]
      >`coalesce(json_agg(array[bucket, length(postings)]), '[]')`.as('lists'),
      sql<Buffer>`coalesce(string_agg(postings, ''), '')`.as('bytes'),
    ])
    .where('bucket', '=', sql<number>`any(${buckets})`)
    .where(sql`length(postings)`, '<', MAX_LIST_BYTES)
    .executeTakeFirstOrThrow();
}

function decodePosting(
  hash: number,
  bytes: Buffer,
  offset: number,
): Posting<number> {
  return {
    hash,
    recordingId: bytes.readInt32BE(offset + SONG_ID_OFFSET),
    timeIndex: bytes.readUInt16BE(offset + TIME_INDEX_OFFSET),
  };
}
