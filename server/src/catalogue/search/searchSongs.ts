import { decodeFeatures, type TrackFeatures } from '@akin/engine';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';
import { MAX_RESULT_COUNT } from '@akin/protocol';

import type { AnalysisPool } from '../analysisPool';
import type { CompactFeatures } from '../analysisTasks';
import type { CatalogueMatch } from '../catalogue';
import type { CatalogueDatabase } from '../database/schema';
import { readFeatures, readPreview } from '../database/songs';
import { getPreviewStartMs } from '../previewAudio';
import { findCandidates, type Candidate } from './findCandidates';
import { scoreSong } from './scoreSong';

/** Every candidate is matched on these, which tell most about whether it is the same song. */
const SCREENING_DIMENSIONS = ['melody', 'other_version'] as const;
/** Only the best candidates are matched on these. */
const REMAINING_DIMENSIONS = ['harmony', 'rhythm', 'sound'] as const;

/** Takes candidates from the index and ranks them with the engine, most similar first. */
export async function searchSongs(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  queryFeatures: TrackFeatures,
): Promise<CatalogueMatch[]> {
  // Each task copies its input, so the large shared-audio features go only where they are needed.
  const { sharedAudio, ...query } = queryFeatures;

  async function verifyFingerprintHit(
    { externalId, fingerprintHitMs }: Candidate,
    songDurationMs: number,
  ): Promise<DimensionMatch | null> {
    if (fingerprintHitMs === null) {
      return null;
    }
    const previewStartMs = getPreviewStartMs(fingerprintHitMs, songDurationMs);
    const preview = await readPreview(database, { externalId, previewStartMs });
    const match =
      preview &&
      (await pool.runTask('matchPreview', {
        query: { ...query, sharedAudio },
        preview,
      }));
    return match && shiftTimesOfB(match, previewStartMs);
  }

  const candidates = await findCandidates(
    database,
    await pool.runTask('createSearchKeys', queryFeatures),
  );
  const screenedCandidates = await Promise.all(
    candidates.map(async candidate => {
      const song = decodeFeatures<CompactFeatures>(
        await readFeatures(database, candidate.id),
      );
      const matches = {
        shared_audio: await verifyFingerprintHit(candidate, song.durationMs),
        ...(await pool.runTask('matchSong', {
          query,
          song,
          dimensions: SCREENING_DIMENSIONS,
        })),
      };
      return { candidate, song, matches, ...scoreSong(query, song, matches) };
    }),
  );

  const results = await Promise.all(
    sortBySimilarity(screenedCandidates)
      .slice(0, MAX_RESULT_COUNT)
      .map(
        async ({ candidate: { externalId, title, artist }, song, matches }) => {
          const remainingMatches = await pool.runTask('matchSong', {
            query,
            song,
            dimensions: REMAINING_DIMENSIONS,
          });
          return {
            externalId,
            title,
            artist,
            ...scoreSong(query, song, { ...matches, ...remainingMatches }),
          };
        },
      ),
  );
  return sortBySimilarity(results);
}

function sortBySimilarity<Item extends { similarity: number }>(
  items: readonly Item[],
): Item[] {
  return items.toSorted((left, right) => right.similarity - left.similarity);
}

function shiftTimesOfB(
  match: DimensionMatch,
  offsetMs: number,
): DimensionMatch {
  return {
    ...match,
    candidates: match.candidates.map(passage => ({
      ...passage,
      bStartMs: passage.bStartMs + offsetMs,
      bEndMs: passage.bEndMs + offsetMs,
    })),
  };
}
