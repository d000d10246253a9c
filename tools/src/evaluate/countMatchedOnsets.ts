const TOLERANCE_MS = 50;

/** Counts one-to-one matches within 50 ms between two ascending lists of times. */
export function countMatchedOnsets(
  estimatedMs: readonly number[],
  expectedMs: readonly number[],
): number {
  let matchCount = 0;
  let index = 0;
  for (const timeMs of expectedMs) {
    while (estimatedMs[index] < timeMs - TOLERANCE_MS) {
      index++;
    }
    if (estimatedMs[index] <= timeMs + TOLERANCE_MS) {
      matchCount++;
      index++;
    }
  }
  return matchCount;
}
