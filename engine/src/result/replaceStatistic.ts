import type { DimensionMatch } from './dimensionMatch';

/** Keeps the ratio to `maxStatistic`, so that identical tracks stay identical. A statistic of 0 is not replaced. */
export function replaceStatistic(
  match: DimensionMatch,
  statistic: number,
): DimensionMatch {
  if (match.statistic === 0) {
    return match;
  }
  return {
    ...match,
    statistic,
    maxStatistic: (statistic * match.maxStatistic) / match.statistic,
  };
}
