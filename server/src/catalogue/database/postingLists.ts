import type { Landmark, Posting } from '@akin/engine/src/fingerprint';
import { sql } from 'kysely';
import chunk from 'lodash.chunk';

import { getCatalogueState } from './catalogueState';
import type { CatalogueDatabase } from './schema';

/**
 * A posting is the top byte of its hash (int8), the song id (int32) and the time
 * index (uint16). The bucket gives the other bits. A row per posting would be eight times as large.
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

/** `transaction` must hold the lock of `lockCatalogueState`. */
export async function appendPostings(
  transaction: CatalogueDatabase,
  songId: number,
  landmarks: readonly IndexLandmark[],
): Promise<void> {
  const { bucketMask } = await getCatalogueState(transaction);
  const postingsByBucket = new Map<number, Buffer[]>();
  for (const landmark of landmarks) {
    const bucket = landmark.hash & bucketMask;
    postingsByBucket.set(bucket, [
      ...(postingsByBucket.get(bucket) ?? []),
      encodePosting(songId, landmark),
    ]);
  }

  for (const batch of chunk([...postingsByBucket], BUCKETS_PER_WRITE)) {
    const buckets = sql`${batch.map(([bucket]) => bucket)}::integer[]`;
    const additions = sql`${batch.map(([, postings]) => Buffer.concat(postings))}::bytea[]`;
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
  const { bucketMask } = await getCatalogueState(database);
  const hashes = new Set(landmarks.map(({ hash }) => hash));
  const buckets = new Set([...hashes].map(hash => hash & bucketMask));
  const batches = await Promise.all(
    chunk([...buckets], BUCKETS_PER_READ).map(async batch => {
      const rows = await database
        .selectFrom('postingLists')
        .selectAll()
        .where('bucket', '=', sql<number>`any(${batch}::integer[])`)
        .where(sql`length(postings)`, '<', MAX_LIST_BYTES)
        .execute();
      return rows.flatMap(({ bucket, postings }) =>
        decodePostings(bucket, postings, hashes),
      );
    }),
  );
  return batches.flat();
}

function decodePostings(
  bucket: number,
  bytes: Buffer,
  hashes: ReadonlySet<number>,
): Posting<number>[] {
  const postings: Posting<number>[] = [];
  for (let offset = 0; offset < bytes.length; offset += POSTING_BYTES) {
    const hash = (bytes[offset] << TOP_BYTE_SHIFT) | bucket;
    if (hashes.has(hash)) {
      postings.push({
        hash,
        recordingId: bytes.readInt32BE(offset + SONG_ID_OFFSET),
        timeIndex: bytes.readUInt16BE(offset + TIME_INDEX_OFFSET),
      });
    }
  }
  return postings;
}
