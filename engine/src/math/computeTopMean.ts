import { computeMean } from './statistics';

/** Returns the mean of the largest `fraction` (0 to 1) of `values`, or 0 for an empty array. */
export function computeTopMean(
  values: readonly number[],
  fraction: number,
): number {
  const sorted = new Float64Array(values).sort();
  return computeMean(sorted.subarray(-Math.ceil(fraction * sorted.length)));
}
