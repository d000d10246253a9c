import { clamp } from '../math/statistics';
import type { DimensionMatch } from '../result/dimensionMatch';
import { MAX_TRACK_DURATION_MS } from '../signal/trackError';

const REFERENCE_DURATION_MS = 60_000;
const MIN_COMPARED_DURATION_MS = 4000;

/**
 * The distribution of a match statistic over unrelated pairs, as a function of
 * their lengths. `npm run calibrate` fits it. Both coefficient arrays multiply
 * the terms of `getLengthTerms`.
 */
export interface ChanceModel {
  readonly medianCoefficients: readonly number[];
  /** Predict the logarithm of the distance from the median to the 99th percentile. */
  readonly logSpreadCoefficients: readonly number[];
  /** Significance at percentiles 1 to 99. */
  readonly percentiles: readonly number[];
}

export type ComparedLengths = Pick<
  DimensionMatch,
  'comparedMsA' | 'comparedMsB'
>;

/** Returns a constant, then the logarithms of the shorter and the longer duration. */
export function getLengthTerms({
  comparedMsA,
  comparedMsB,
}: ComparedLengths): number[] {
  const logDurations = [comparedMsA, comparedMsB].map(durationMs =>
    Math.log(
      clamp(durationMs, MIN_COMPARED_DURATION_MS, MAX_TRACK_DURATION_MS) /
        REFERENCE_DURATION_MS,
    ),
  );
  return [1, Math.min(...logDurations), Math.max(...logDurations)];
}

export function predictFromLengths(
  coefficients: readonly number[],
  lengths: ComparedLengths,
): number {
  return getLengthTerms(lengths).reduce(
    (sum, term, index) => sum + term * coefficients[index],
    0,
  );
}

/** Returns 0 at the median of unrelated pairs of these lengths and 1 at their 99th percentile. */
export function computeSignificance(
  model: ChanceModel,
  statistic: number,
  lengths: ComparedLengths,
): number {
  const median = predictFromLengths(model.medianCoefficients, lengths);
  return (
    (statistic - median) /
    Math.exp(predictFromLengths(model.logSpreadCoefficients, lengths))
  );
}

/** Returns how many of 100 unrelated pairs are less significant, from 0 to 99. */
export function getChancePercentile(
  model: ChanceModel,
  significance: number,
): number {
  return model.percentiles.filter(percentile => percentile < significance)
    .length;
}
