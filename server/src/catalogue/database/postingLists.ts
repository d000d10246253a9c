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

/** A list stops growing at this size and is then ignored: so frequent a hash identifies nothing. */
const MAX_LIST_BYTES = 4096 * POSTING_BYTES;

/** Small, because `array_position` searches linearly. */
const BUCKETS_PER_WRITE = 250;
/** The batches of a lookup run concurrently. */
const BUCKETS_PER_READ = 2500;

type IndexLandmark = Pick<Landmark, 'hash' | 'timeIndex'>;
type ListHeader = [bucket: number, byteCount: number];

export function encodePosting(
  songId: number,
  { hash, timeIndex }: IndexLandmark,
): Buffer {
  const bytes = Buffer.allocUnsafe(POSTING_BYTES);
  bytes.writeInt8(hash >> TOP_BYTE_SHIFT);
  bytes.writeInt32BE(songId, SONG_ID_OFFSET);
  bytes.writeUInt16BE(timeIndex, TIME_INDEX_OFFSET);
  return bytes;
}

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

/** `transaction` must hold the lock of `lockCatalogueState`. */
export async function appendPostings(
  transaction: CatalogueDatabase,
  songId: number,
  landmarks: readonly IndexLandmark[],
): Promise<void> {
  for (const batch of chunk(
    [...(await groupByBucket(transaction, landmarks))],
    BUCKETS_PER_WRITE,
  )) {
    const postings = batch.map(([, group]) =>
      Buffer.concat(group.map(landmark => encodePosting(songId, landmark))),
    );
    const buckets = sql`${batch.map(([bucket]) => bucket)}::integer[]`;
    const additions = sql`${postings}::bytea[]`;
    // Foreign tables do not support `on conflict do update`.
    await sql`
      with updated as (
        update posting_lists
        set postings = substring(
          postings || (${additions})[array_position(${buckets}, bucket)]
          for ${MAX_LIST_BYTES}
        )
        where bucket = any(${buckets})
        returning bucket
      )
      insert into posting_lists
      select * from unnest(${buckets}, ${additions}) as additions (bucket, postings)
      where bucket not in (select bucket from updated)
    `.execute(transaction);
  }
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
