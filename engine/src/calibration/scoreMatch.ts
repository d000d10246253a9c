import { evaluateCurve, type Curve } from '../math/curve';
import type { DimensionMatch, ScoredDimension } from '../result/dimensionMatch';
import {
  computeSignificance,
  getChancePercentile,
  type ChanceModel,
} from './chanceModel';

export interface Calibration {
  readonly chanceModel: ChanceModel;
  /** Value by significance (see `computeSignificance`). */
  readonly significanceCurve: Curve;
  /**
   * Value by `statistic / maxStatistic`. It lifts near-identical tracks that
   * are too short to be significant.
   */
  readonly identityCurve: Curve;
  /** Lowest similarity at which a passage is listed. */
  readonly minPassageSimilarity: number;
}

/** Maps a match and its passage candidates to values from 0 to 100. */
export function scoreMatch(
  match: DimensionMatch,
  calibration: Calibration,
): ScoredDimension {
  const {
    chanceModel,
    significanceCurve,
    identityCurve,
    minPassageSimilarity,
  } = calibration;

  function computeValue(statistic: number): number {
    const identity =
      match.maxStatistic > 0 ? statistic / match.maxStatistic : 0;
    return Math.round(
      Math.max(
        evaluateCurve(
          significanceCurve,
          computeSignificance(chanceModel, statistic, match),
        ),
        evaluateCurve(identityCurve, identity),
      ),
    );
  }

  return {
    value: computeValue(match.statistic),
    chancePercentile: getChancePercentile(
      chanceModel,
      computeSignificance(chanceModel, match.statistic, match),
    ),
    spans: match.candidates
      .map(({ statistic, ...span }) => ({
        ...span,
        similarity: computeValue(statistic),
      }))
      .filter(span => span.similarity >= minPassageSimilarity),
  };
}
