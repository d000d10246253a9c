import { MAX_RESULT_COUNT } from '@akin/protocol';
import type { CatalogueMatch } from '@akin/server';

import { FIXED_MATCHES } from '../../server/fixedCatalogue';

/** Returns as many matches as a large catalogue does. All but the first have `otherSimilarity`. */
export function createFullResults(
  topSimilarity: number,
  otherSimilarity: number,
): CatalogueMatch[] {
  const [topMatch, ...otherMatches] = FIXED_MATCHES;
  return [
    { ...topMatch, similarity: topSimilarity },
    ...Array.from({ length: MAX_RESULT_COUNT - 1 }, (_, index) => ({
      ...otherMatches[index % otherMatches.length],
      externalId: `other-${index}`,
      similarity: otherSimilarity,
    })),
  ];
}
