import type { DimensionMatch } from '../result/dimensionMatch';

export function fuseOtherVersion(
  modelMatch: DimensionMatch,
  melodyMatch: DimensionMatch | null,
): DimensionMatch {
  return modelMatch;
}
