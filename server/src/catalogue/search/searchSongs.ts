import { decodeFeatures, type TrackFeatures } from '@akin/engine';
import type { DimensionMatches } from '@akin/engine/src/pipeline/scoreDimension';
import { MAX_RESULT_COUNT } from '@akin/protocol';

import type { AnalysisPool } from '../analysisPool';
import type { CatalogueMatch } from '../catalogue';
import { toCompactFeatures, type CompactFeatures } from '../compactFeatures';
import type { CatalogueDatabase } from '../database/schema';
import { readSongContent } from '../database/songs';
import { findCandidates } from './findCandidates';
import { scoreSong } from './scoreSong';
import { verifyFingerprintHit } from './verifyFingerprintHit';

/** Each stage matches further dimensions and keeps the best songs, because melody costs the most. */
const RANKING_STAGES = [
  { dimensions: ['other_version'], keptCount: 50 },
  { dimensions: ['melody'], keptCount: MAX_RESULT_COUNT },
  { dimensions: ['harmony', 'rhythm', 'sound'], keptCount: MAX_RESULT_COUNT },
] as const;

interface RankedSong {
  readonly features: CompactFeatures;
  readonly matches: DimensionMatches;
  /** Scored by the dimensions in `matches`. */
  readonly result: CatalogueMatch;
}

/** Takes candidates from the index and ranks them with the engine, most similar first. */
export async function searchSongs(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  queryFeatures: TrackFeatures,
): Promise<CatalogueMatch[]> {
  const query = toCompactFeatures(queryFeatures);
  const candidates = await findCandidates(
    database,
    await pool.runTask('createSearchKeys', queryFeatures),
  );

  let songs = await Promise.all(
    candidates.map(async (candidate): Promise<RankedSong> => {
      const { id, externalId, title, artist } = candidate;
      const features = decodeFeatures<CompactFeatures>(
        await readSongContent(database, id, 'features'),
      );
      const matches = {
        shared_audio: await verifyFingerprintHit(
          database,
          pool,
          queryFeatures,
          candidate,
          features.durationMs,
        ),
      };
      return {
        features,
        matches,
        result: {
          externalId,
          title,
          artist,
          ...scoreSong(query, features, matches),
        },
      };
    }),
  );

  for (const { dimensions, keptCount } of RANKING_STAGES) {
    const rescoredSongs = await Promise.all(
      songs.map(async ({ features, matches: earlierMatches, result }) => {
        const matches = {
          ...earlierMatches,
          ...(await pool.runTask('matchSong', {
            query,
            song: features,
            dimensions,
          })),
        };
        return {
          features,
          matches,
          result: { ...result, ...scoreSong(query, features, matches) },
        };
      }),
    );
    songs = rescoredSongs
      .sort((left, right) => right.result.similarity - left.result.similarity)
      .slice(0, keptCount);
  }
  return songs.map(({ result }) => result);
}
