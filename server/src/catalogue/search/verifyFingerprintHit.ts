import type { TrackFeatures } from '@akin/engine';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';

import type { AnalysisPool } from '../analysisPool';
import type { CatalogueDatabase } from '../database/schema';
import { readPreview } from '../database/songs';
import { getPreviewStartMs } from '../previewAudio';
import type { Candidate } from './findCandidates';

/** Matches shared audio in the 30 seconds around a candidate's fingerprint hit. Null if it has none. */
export async function verifyFingerprintHit(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  query: TrackFeatures,
  { externalId, durationMs, fingerprintHitMs }: Candidate,
): Promise<DimensionMatch | null> {
  if (fingerprintHitMs === null) {
    return null;
  }
  const previewStartMs = getPreviewStartMs(fingerprintHitMs, durationMs);
  const preview = await readPreview(database, { externalId, previewStartMs });
  const match =
    preview && (await pool.runTask('matchPreview', { query, preview }));
  return (
    match && {
      ...match,
      candidates: match.candidates.map(passage => ({
        ...passage,
        bStartMs: passage.bStartMs + previewStartMs,
        bEndMs: passage.bEndMs + previewStartMs,
      })),
    }
  );
}
