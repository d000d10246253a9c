import { DIMENSIONS, getBand } from '@akin/engine';
import { scoreDimensions } from '@akin/engine/src/pipeline/buildResult';
import type { DimensionMatches } from '@akin/engine/src/pipeline/scoreDimension';
import { isSoloMelody } from '@akin/engine/src/pipeline/trackFeatures';
import { computeScore } from '@akin/engine/src/result/score';

import type { ClipPair } from '../../dataset/clip';
import type { Dataset } from '../../dataset/dataset';
import { computeFraction, type Metric } from '../metrics';

interface PairScores {
  readonly isMatch: boolean;
  /** The overall score with the other-version check off and on. */
  readonly off: number;
  readonly on: number;
}

const MIN_COVER_RECALL = { off: 0.55, on: 0.72 };

/** How the overall score divides matching and unrelated pairs into bands. */
export async function evaluateScore(dataset: Dataset): Promise<Metric[]> {
  const coverPairs = await scorePairs(dataset, 'cover_pairs.csv');
  const humPairs = await scorePairs(dataset, 'hum_pairs.csv');

  return (['off', 'on'] as const).flatMap(setting => {
    function listScores(
      pairs: readonly PairScores[],
      isMatch: boolean,
    ): number[] {
      return pairs
        .filter(pair => pair.isMatch === isMatch)
        .map(pair => pair[setting]);
    }
    const metrics: Metric[] = [
      {
        name: 'Unrelated pairs Low',
        value: computeFraction(listScores(coverPairs, false), isLow),
        target: { min: 0.75 },
      },
      {
        name: 'Unrelated pairs High or above',
        value: computeFraction(listScores(coverPairs, false), isHighOrAbove),
        target: { max: 0.01 },
      },
      {
        name: 'Cover pairs High or above',
        value: computeFraction(listScores(coverPairs, true), isHighOrAbove),
        target: { min: MIN_COVER_RECALL[setting] },
      },
      {
        name: 'Matching solo tunes High or above',
        value: computeFraction(listScores(humPairs, true), isHighOrAbove),
      },
      {
        name: 'Unrelated solo tunes High or above',
        value: computeFraction(listScores(humPairs, false), isHighOrAbove),
      },
    ];
    return metrics.map(metric => ({
      ...metric,
      name: `${metric.name}, other-version ${setting}`,
    }));
  });
}

function isLow(score: number): boolean {
  return getBand(score) === 'Low';
}

function isHighOrAbove(score: number): boolean {
  return ['High', 'Very high'].includes(getBand(score));
}

async function scorePairs(
  dataset: Dataset,
  fileName: string,
): Promise<PairScores[]> {
  const rows = await dataset.readRows(fileName, [
    'path_a',
    'path_b',
    'is_match',
  ]);
  const pairs = rows.map(row => dataset.getClipPair(row));
  const soloPaths = await findSoloMelodyPaths(dataset, pairs);

  const matchesByPair = pairs.map((): DimensionMatches => ({}));
  for (const dimension of DIMENSIONS) {
    const matches = await dataset.getMatches(dimension, pairs);
    matches.forEach((match, index) => {
      matchesByPair[index][dimension] = match;
    });
  }

  return matchesByPair.map((matches, index) => {
    const dimensions = scoreDimensions(
      matches,
      pairs[index].some(clip => soloPaths.has(clip.path)),
    );
    return {
      isMatch: rows[index].is_match === '1',
      off: computeScore({ ...dimensions, other_version: null }),
      on: computeScore(dimensions),
    };
  });
}

async function findSoloMelodyPaths(
  dataset: Dataset,
  pairs: readonly ClipPair[],
): Promise<Set<string>> {
  const paths = [...new Set(pairs.flat().map(clip => clip.path))];
  const clips = paths.map(path => ({ path }));
  const harmony = await dataset.getFeatures('harmony', clips);
  const melody = await dataset.getFeatures('melody', clips);
  const rhythm = await dataset.getFeatures('rhythm', clips);
  return new Set(
    paths.filter((_, index) =>
      isSoloMelody({
        harmony: harmony[index],
        melody: melody[index],
        rhythm: rhythm[index],
      }),
    ),
  );
}
