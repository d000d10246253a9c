/**
 * Returns, for each of `numerals`, whether the change into it or out of it also
 * occurs in `otherNumerals`. Both progressions loop, so their starting points do not matter.
 */
export function markSharedChanges(
  numerals: readonly string[],
  otherNumerals: readonly string[],
): boolean[] {
  const otherChanges = new Set(listChanges(otherNumerals));
  const isChangeShared = listChanges(numerals).map(change =>
    otherChanges.has(change),
  );
  return isChangeShared.map(
    (isShared, index) =>
      isShared ||
      isChangeShared[(index + numerals.length - 1) % numerals.length],
  );
}

function listChanges(numerals: readonly string[]): string[] {
  return numerals.map(
    (numeral, index) => `${numeral} ${numerals[(index + 1) % numerals.length]}`,
  );
}
