import {
  getLengthTerms,
  predictFromLengths,
  type ChanceModel,
} from '@akin/engine/src/calibration/chanceModel';
import { computeMean, computeQuantile } from '@akin/engine/src/math/statistics';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';
import { Matrix, solve } from 'ml-matrix';

const ITERATION_COUNT = 30;
/** Bounds the weight of a near-zero residual, as a fraction of the mean residual. */
const MIN_RELATIVE_RESIDUAL = 0.05;

type Observation = Pick<
  DimensionMatch,
  'statistic' | 'comparedMsA' | 'comparedMsB'
>;

/** Fits the distribution of the statistic over `observations`, which are unrelated pairs. */
export function fitChanceModel(
  observations: readonly Observation[],
): ChanceModel {
  const medianCoefficients = fitMedian(observations);
  const residuals = observations.map(observation => ({
    ...observation,
    statistic:
      observation.statistic -
      predictFromLengths(medianCoefficients, observation),
  }));

  const [logScale, ...logScaleSlopes] = fitMedian(
    residuals
      .filter(residual => residual.statistic > 0)
      .map(residual => ({
        ...residual,
        statistic: Math.log(residual.statistic),
      })),
  );
  const standardised = residuals.map(
    residual =>
      residual.statistic /
      Math.exp(predictFromLengths([logScale, ...logScaleSlopes], residual)),
  );
  const spread = computeQuantile(standardised, 0.99);

  return {
    medianCoefficients,
    logSpreadCoefficients: [logScale + Math.log(spread), ...logScaleSlopes],
    percentiles: Array.from(
      { length: 99 },
      (_, index) => computeQuantile(standardised, (index + 1) / 100) / spread,
    ),
  };
}

/** Least absolute deviations regression on the length terms, by iteratively reweighted least squares. */
function fitMedian(observations: readonly Observation[]): number[] {
  let weights = observations.map(() => 1);
  let coefficients: number[] = [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    coefficients = fitWeightedLeastSquares(observations, weights);
    weights = computeWeights(observations, coefficients);
  }
  return coefficients;
}

function fitWeightedLeastSquares(
  observations: readonly Observation[],
  weights: readonly number[],
): number[] {
  const design = observations.map((observation, index) =>
    getLengthTerms(observation).map(term => term * Math.sqrt(weights[index])),
  );
  const targets = observations.map(
    (observation, index) => observation.statistic * Math.sqrt(weights[index]),
  );
  return solve(design, Matrix.columnVector(targets), true).to1DArray();
}

function computeWeights(
  observations: readonly Observation[],
  coefficients: readonly number[],
): number[] {
  const deviations = observations.map(observation =>
    Math.abs(
      observation.statistic - predictFromLengths(coefficients, observation),
    ),
  );
  const minDeviation = MIN_RELATIVE_RESIDUAL * computeMean(deviations);
  return deviations.map(deviation => 1 / Math.max(deviation, minDeviation));
}
