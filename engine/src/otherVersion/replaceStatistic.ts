import type { DimensionMatch } from '../result/dimensionMatch';

/** Keeps the ratio to `maxStatistic`, so that identical tracks stay identical. `match.statistic` must be positive. */
export function replaceStatistic(
  match: DimensionMatch,
  statistic: number,
): DimensionMatch {
  return {
    ...match,
    statistic,
    maxStatistic: (statistic * match.maxStatistic) / match.statistic,
  };
}
