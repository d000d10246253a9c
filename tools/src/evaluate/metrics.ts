import { computeMean, computeQuantile } from '@akin/engine/src/math/statistics';

/** One line of the accuracy table. */
export interface Metric {
  readonly name: string;
  readonly value: number;
  readonly target?: { readonly min: number } | { readonly max: number };
}

/** Probability that a matching pair scores above a non-matching one; a tie counts half. */
export function computeAuc(
  matchingValues: readonly number[],
  nonMatchingValues: readonly number[],
): number {
  return computeMean(
    matchingValues.flatMap(matching =>
      nonMatchingValues.map(
        nonMatching => (1 + Math.sign(matching - nonMatching)) / 2,
      ),
    ),
  );
}

/** Fraction of matching pairs above the 99th percentile of non-matching pairs. */
export function computeRecallAtOnePercent(
  matchingValues: readonly number[],
  nonMatchingValues: readonly number[],
): number {
  const threshold = computeQuantile(nonMatchingValues, 0.99);
  return computeFraction(matchingValues, value => value > threshold);
}

export function computeFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}
