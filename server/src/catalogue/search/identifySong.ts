import { isSameRecording, type Landmark } from '@akin/engine/src/fingerprint';

import type { CatalogueDatabase } from '../database/schema';
import type { StoredSong } from '../database/songs';
import { findFingerprintHits } from './findFingerprintHits';

export async function identifySong(
  database: CatalogueDatabase,
  landmarks: readonly Landmark[],
): Promise<StoredSong | null> {
  const hits = await findFingerprintHits(database, landmarks);
  return (
    hits.find(hit => isSameRecording(hit, hit.song.durationMs))?.song ?? null
  );
}
