import { computeMean } from '@akin/engine/src/math/statistics';

import { listValues, type LabelledPair } from './labelledPairs';
import { computeFraction } from './metrics';

/** Each recording that has a match ranks all others by value. A tie counts against the match. */
export function computeMeanAveragePrecision(
  pairs: readonly LabelledPair[],
): number {
  const queryPaths = new Set(
    pairs.filter(pair => pair.isMatch).flatMap(pair => pair.paths),
  );
  return computeMean(
    [...queryPaths].map(path =>
      computeAveragePrecision(pairs.filter(pair => pair.paths.includes(path))),
    ),
  );
}

function computeAveragePrecision(pairs: readonly LabelledPair[]): number {
  return computeMean(
    listValues(pairs, true).map(value =>
      computeFraction(
        pairs.filter(pair => pair.value >= value),
        pair => pair.isMatch,
      ),
    ),
  );
}
