import { decodeFeatures, type TrackFeatures } from '@akin/engine';
import type { DimensionMatches } from '@akin/engine/src/pipeline/scoreDimension';
import { MAX_RESULT_COUNT } from '@akin/protocol';

import type { AnalysisPool } from '../analysisPool';
import type { CatalogueMatch } from '../catalogue';
import { toCompactFeatures, type CompactFeatures } from '../compactFeatures';
import type { CatalogueDatabase } from '../database/schema';
import { readSongContent } from '../database/songs';
import { findCandidates, type Candidate } from './findCandidates';
import { scoreSong } from './scoreSong';
import { verifyFingerprintHit } from './verifyFingerprintHit';

/** Each stage matches further dimensions and keeps the best songs, because melody costs the most. */
const RANKING_STAGES = [
  { dimensions: ['other_version'], keptCount: 50 },
  { dimensions: ['melody'], keptCount: MAX_RESULT_COUNT },
  { dimensions: ['harmony', 'rhythm', 'sound'], keptCount: MAX_RESULT_COUNT },
] as const;

const MIN_CONFIRMED_HIT_SIMILARITY = 50;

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
  const keys = await pool.runTask('createSearchKeys', queryFeatures);
  const candidates = await findCandidates(database, keys);
  let songs = await Promise.all(
    candidates.map(candidate =>
      loadCandidate(database, pool, queryFeatures, candidate),
    ),
  );
  if (keys.embeddings.length === 0) {
    // A large catalogue has chance fingerprint hits even for noise, which should have no results.
    songs = songs.filter(
      ({ result }) => result.similarity >= MIN_CONFIRMED_HIT_SIMILARITY,
    );
  }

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

/** Reads the features of a candidate, and scores it on shared audio alone. */
async function loadCandidate(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  query: TrackFeatures,
  candidate: Candidate,
): Promise<RankedSong> {
  const { id, externalId, title, artist } = candidate;
  const features = decodeFeatures<CompactFeatures>(
    await readSongContent(database, id, 'features'),
  );
  const matches = {
    shared_audio: await verifyFingerprintHit(database, pool, query, candidate),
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
}
