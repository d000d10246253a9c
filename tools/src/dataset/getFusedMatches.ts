import type { Dimension } from '@akin/engine';
import { getFusedMatch } from '@akin/engine/src/pipeline/scoreDimension';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';

import type { ClipPair } from './clip';
import type { Dataset } from './dataset';

/** Returns, for each pair, the match that the calibration of `dimension` applies to. */
export async function getFusedMatches(
  dataset: Dataset,
  dimension: Dimension,
  pairs: readonly ClipPair[],
): Promise<(DimensionMatch | null)[]> {
  const matches = await dataset.getMatches(dimension, pairs);
  const melodyMatches =
    dimension === 'other_version'
      ? await dataset.getMatches('melody', pairs)
      : [];
  return matches.map((match, index) =>
    getFusedMatch(dimension, {
      melody: melodyMatches[index],
      [dimension]: match,
    }),
  );
}
