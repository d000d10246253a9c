import { evaluateCurve, type Curve } from '../math/curve';
import type { ScoreRow } from './alignSequences';
import { LOOP_LAGS } from './parameters';
import type { PathCell } from './tracePaths';

/** The share of its excess over a loop that a path keeps, by how well it still matches when shifted. */
const DISCOUNT_CURVE: Curve = [
  [0.7, 1],
  [0.95, 0.05],
];
/** A shifted path must keep this share of its cells inside B to count fully. */
const MIN_OVERLAP_FRACTION = 0.6;

/**
 * Lowers the `statistic` of a path towards `loopStatistic`. Two tracks that match just as
 * well a few bars earlier or later share only a loop, and nothing that unfolds over it.
 */
export function discountLoop(
  statistic: number,
  loopStatistic: number,
  rows: readonly ScoreRow[],
  cells: readonly PathCell[],
): number {
  if (statistic <= loopStatistic) {
    return statistic;
  }
  const shiftedSimilarities = LOOP_LAGS.flatMap(lag => [lag, -lag]).map(shift =>
    computeMeanSimilarity(rows, cells, shift),
  );
  const keptShare = evaluateCurve(
    DISCOUNT_CURVE,
    Math.max(...shiftedSimilarities) /
      Math.max(1, computeMeanSimilarity(rows, cells, 0)),
  );
  return reduceExcess(statistic, loopStatistic, keptShare);
}

/** Keeps only `keptShare` of the amount by which `statistic` exceeds `loopStatistic`. */
export function reduceExcess(
  statistic: number,
  loopStatistic: number,
  keptShare: number,
): number {
  return Math.min(
    statistic,
    loopStatistic + keptShare * (statistic - loopStatistic),
  );
}

function computeMeanSimilarity(
  rows: readonly ScoreRow[],
  cells: readonly PathCell[],
  columnShift: number,
): number {
  let sum = 0;
  let cellCount = 0;
  for (const { row, column } of cells) {
    const similarity = rows[row].similarities[column + columnShift];
    if (similarity !== undefined) {
      sum += similarity;
      cellCount++;
    }
  }
  return sum / Math.max(cellCount, MIN_OVERLAP_FRACTION * cells.length);
}
