import {
  rankRecordings,
  type Landmark,
  type RecordingMatch,
} from '@akin/engine/src/fingerprint';

import { findPostings } from '../database/postingLists';
import type { CatalogueDatabase } from '../database/schema';
import { getSongs, type StoredSong } from '../database/songs';
import { dropChancePostings } from './dropChancePostings';

const MAX_HIT_COUNT = 50;

interface FingerprintHit extends RecordingMatch<number> {
  readonly song: StoredSong;
}

/**
 * Returns the songs that share aligned landmarks with the query, best first.
 * A song that was deleted keeps its postings, and is skipped.
 */
export async function findFingerprintHits(
  database: CatalogueDatabase,
  landmarks: readonly Landmark[],
): Promise<FingerprintHit[]> {
  const postings = await findPostings(database, landmarks);
  const matches = rankRecordings(
    landmarks,
    dropChancePostings(landmarks, postings),
  ).slice(0, MAX_HIT_COUNT);
  const songs = await getSongs(
    database,
    matches.map(({ recordingId }) => recordingId),
  );
  return matches.flatMap(match => {
    const song = songs.find(({ id }) => id === match.recordingId);
    return song ? { ...match, song } : [];
  });
}
