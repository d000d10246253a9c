import { identifyRecording, type Landmark } from '@akin/engine/src/fingerprint';

import { findPostings } from '../database/postingLists';
import type { CatalogueDatabase } from '../database/schema';
import { getSongs, type StoredSong } from '../database/songs';
import { dropChancePostings } from './dropChancePostings';

export async function identifySong(
  database: CatalogueDatabase,
  landmarks: readonly Landmark[],
): Promise<StoredSong | null> {
  const postings = await findPostings(database, landmarks);
  const match = identifyRecording(
    landmarks,
    dropChancePostings(landmarks, postings),
  );
  const [song = null] = match
    ? await getSongs(database, [match.recordingId])
    : [];
  return song;
}
