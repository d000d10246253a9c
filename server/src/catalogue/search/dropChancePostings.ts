import type { Landmark, Posting } from '@akin/engine/src/fingerprint';

/** Exceeds twice the largest time offset, so that the keys of two songs never meet. */
const KEYS_PER_SONG = 2 ** 17;
/** In time indices. Looser than the engine's tolerance, so that the engine decides. */
const OFFSET_TOLERANCE = 4;

/**
 * Keeps the songs that have two postings at one time offset from the query. A large catalogue
 * shares single hashes with most queries, and this is far cheaper than ranking those songs.
 */
export function dropChancePostings(
  landmarks: readonly Pick<Landmark, 'hash' | 'timeIndex'>[],
  postings: readonly Posting<number>[],
): Posting<number>[] {
  const queryTimes = new Map(
    landmarks.map(({ hash, timeIndex }) => [hash, timeIndex]),
  );
  // Sorted by song, then by offset.
  const keys = new Float64Array(
    postings.map(
      ({ recordingId, hash, timeIndex }) =>
        recordingId * KEYS_PER_SONG + timeIndex - (queryTimes.get(hash) ?? 0),
    ),
  ).sort();
  const songIds = new Set(
    keys
      .filter(
        (key, index) => index > 0 && key - keys[index - 1] <= OFFSET_TOLERANCE,
      )
      .map(key => Math.round(key / KEYS_PER_SONG)),
  );
  return postings.filter(({ recordingId }) => songIds.has(recordingId));
}
