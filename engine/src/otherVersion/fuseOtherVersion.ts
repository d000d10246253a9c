import { computeSignificance } from '../calibration/chanceModel';
import { getPitchClass } from '../harmony/notation';
import { clamp } from '../math/statistics';
import { MELODY_CALIBRATION } from '../melody';
import type { DimensionMatch } from '../result/dimensionMatch';
import { replaceStatistic } from '../result/replaceStatistic';

/** Gain in the statistic per unit of melody significance, by whether both matches agree on the transposition. */
const MELODY_WEIGHTS = { agreeing: 0.7, disagreeing: 0.25 };
const MAX_MELODY_SIGNIFICANCE = 3;

/** Adds the evidence of the melody alignment to the model's. A missing melody adds nothing. */
export function fuseOtherVersion(
  modelMatch: DimensionMatch,
  melodyMatch: DimensionMatch | null,
): DimensionMatch {
  if (!melodyMatch) {
    return modelMatch;
  }
  const significance = computeSignificance(
    MELODY_CALIBRATION.chanceModel,
    melodyMatch.statistic,
    melodyMatch,
  );
  const weight = hasSameTransposition(modelMatch, melodyMatch)
    ? MELODY_WEIGHTS.agreeing
    : MELODY_WEIGHTS.disagreeing;
  const statistic =
    modelMatch.statistic +
    weight * clamp(significance, 0, MAX_MELODY_SIGNIFICANCE);
  return replaceStatistic(modelMatch, statistic);
}

function hasSameTransposition(
  { candidates: [left] }: DimensionMatch,
  { candidates: [right] }: DimensionMatch,
): boolean {
  return (
    left !== undefined &&
    right !== undefined &&
    getPitchClass(
      Math.round(left.pitchShiftSemitones - right.pitchShiftSemitones),
    ) === 0
  );
}
