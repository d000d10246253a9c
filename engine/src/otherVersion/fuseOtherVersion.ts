import { computeSignificance } from '../calibration/chanceModel';
import { clamp } from '../math/statistics';
import { MELODY_CALIBRATION } from '../melody';
import type { DimensionMatch } from '../result/dimensionMatch';

/** Gain in the model's statistic per unit of melody significance. */
const MELODY_WEIGHT = 0.4;
const MAX_MELODY_SIGNIFICANCE = 3;

/** Adds the evidence of the melody alignment to the model's. A missing melody adds nothing. */
export function fuseOtherVersion(
  modelMatch: DimensionMatch,
  melodyMatch: DimensionMatch | null,
): DimensionMatch {
  if (!melodyMatch || modelMatch.statistic === 0) {
    return modelMatch;
  }
  const significance = computeSignificance(
    MELODY_CALIBRATION.chanceModel,
    melodyMatch.statistic,
    melodyMatch,
  );
  const statistic =
    modelMatch.statistic +
    MELODY_WEIGHT * clamp(significance, 0, MAX_MELODY_SIGNIFICANCE);
  return {
    ...modelMatch,
    statistic,
    maxStatistic: (statistic * modelMatch.maxStatistic) / modelMatch.statistic,
  };
}
