import { computeSum } from '../math/statistics';
import { BANDS } from './constants';
import type { Band, ComparisonResult } from './schemas';

export const WEIGHTED_DIMENSIONS = [
  'harmony',
  'melody',
  'rhythm',
  'sound',
] as const;
export const DIMENSION_WEIGHTS = {
  harmony: 0.25,
  melody: 0.3,
  rhythm: 0.15,
  sound: 0.15,
} as const;
const SHARED_AUDIO_FACTOR = 0.95;
const BAND_WIDTH = 25;

type Dimensions = ComparisonResult['dimensions'];

/** The mean of the weighted dimensions. One that was not measured leaves both sum and divisor. */
export function computeWeightedMean(dimensions: Dimensions): number {
  const terms = WEIGHTED_DIMENSIONS.flatMap(dimension => {
    const score = dimensions[dimension];
    return score
      ? [{ value: score.value, weight: DIMENSION_WEIGHTS[dimension] }]
      : [];
  });
  const totalWeight = computeSum(terms.map(term => term.weight));
  return computeSum(
    terms.map(term => (term.value * term.weight) / totalWeight),
  );
}

/** The overall score from 0 to 100. */
export function computeScore(dimensions: Dimensions): number {
  return Math.round(
    Math.max(
      computeWeightedMean(dimensions),
      (dimensions.shared_audio?.value ?? 0) * SHARED_AUDIO_FACTOR,
      dimensions.other_version?.value ?? 0,
    ),
  );
}

export function getBand(score: number): Band {
  return BANDS[Math.min(BANDS.length - 1, Math.floor(score / BAND_WIDTH))];
}
