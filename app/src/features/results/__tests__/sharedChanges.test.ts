import { markSharedChanges } from '../sharedChanges';

function listSharedNumerals(progression: string, otherProgression: string) {
  const numerals = progression.split(' ');
  const isShared = markSharedChanges(numerals, otherProgression.split(' '));
  return numerals.filter((_, index) => isShared[index]).join(' ');
}

it('marks the same loop from another starting point', () => {
  expect(listSharedNumerals('I V vi IV', 'vi IV I V')).toBe('I V vi IV');
});

it('marks both chords of a single shared change', () => {
  expect(listSharedNumerals('I vi ii V', 'ii V iii IV')).toBe('ii V');
});

it('does not mark the same chords in another order', () => {
  expect(listSharedNumerals('I IV V', 'I V IV')).toBe('');
});
