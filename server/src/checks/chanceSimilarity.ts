import { computeQuantile } from '@akin/engine/src/math/statistics';
import { MAX_RESULT_COUNT } from '@akin/protocol';

/** The nearest unrelated song exceeds the median result by more than this in 5 to 10% of searches. */
const CHANCE_MARGIN = 30;
/** A Very high result always stands out, because the median could itself be a version of the song. */
const MAX_CHANCE_SIMILARITY = 74;

/**
 * Returns the highest similarity that chance explains, or null for too few results. Most results
 * are unrelated songs, so their median rises with the catalogue's size and with how generic the song is.
 */
export function estimateChanceSimilarity(
  results: readonly { readonly similarity: number }[],
): number | null {
  if (results.length < MAX_RESULT_COUNT) {
    return null;
  }
  const median = computeQuantile(
    results.map(({ similarity }) => similarity),
    0.5,
  );
  return Math.min(Math.round(median) + CHANCE_MARGIN, MAX_CHANCE_SIMILARITY);
}
