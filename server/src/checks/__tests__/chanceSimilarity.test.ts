import { estimateChanceSimilarity } from '../chanceSimilarity';

/** 25 results whose similarity falls by 1 each. */
function createResults(firstSimilarity: number) {
  return Array.from({ length: 25 }, (_, index) => ({
    similarity: firstSimilarity - index,
  }));
}

it('explains a High result that many other songs nearly reach', () => {
  expect(estimateChanceSimilarity(createResults(55))).toBeGreaterThan(55);
});

it('does not explain a High result that is far ahead of the others', () => {
  const results = [{ similarity: 55 }, ...createResults(25).slice(1)];

  expect(estimateChanceSimilarity(results)).toBeLessThan(55);
});

it('does not explain Very high results, however many there are', () => {
  expect(estimateChanceSimilarity(createResults(99))).toBe(74);
});

it('returns null for fewer than 25 results', () => {
  expect(estimateChanceSimilarity(createResults(55).slice(1))).toBeNull();
});
