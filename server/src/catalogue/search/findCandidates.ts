import type { SearchKeys } from '../analysisTasks';
import { findNearestSongIds } from '../database/embeddings';
import type { CatalogueDatabase } from '../database/schema';
import { getSongs, type StoredSong } from '../database/songs';
import { findFingerprintHits } from './findFingerprintHits';

export const NEAREST_SONG_COUNT = 100;
const MAX_FINGERPRINT_HIT_COUNT = 4;
/** Lower than for naming, because the engine then verifies each hit. */
const MIN_FINGERPRINT_MATCH_COUNT = 6;

export interface Candidate extends StoredSong {
  /** Where in the song the fingerprint matches, or null if it does not. */
  readonly fingerprintHitMs: number | null;
}

/** Returns the songs with fingerprint hits, then those with the nearest segments. */
export async function findCandidates(
  database: CatalogueDatabase,
  { embeddings, landmarks }: SearchKeys,
): Promise<Candidate[]> {
  const [nearestSongIds, hits] = await Promise.all([
    findNearestSongIds(database, embeddings),
    findFingerprintHits(database, landmarks),
  ]);
  const hitTimesMs = new Map(
    hits
      .slice(0, MAX_FINGERPRINT_HIT_COUNT)
      .filter(({ matchCount }) => matchCount >= MIN_FINGERPRINT_MATCH_COUNT)
      .map(({ recordingId, timeMs }) => [recordingId, timeMs]),
  );
  const songs = await getSongs(database, [
    ...hitTimesMs.keys(),
    ...nearestSongIds.slice(0, NEAREST_SONG_COUNT),
  ]);
  return songs.map(song => ({
    ...song,
    fingerprintHitMs: hitTimesMs.get(song.id) ?? null,
  }));
}
