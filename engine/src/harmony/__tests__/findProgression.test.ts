import { findProgression } from '../findProgression';
import { formatChord, NO_TRIAD_CLASS, parseTriad } from '../notation';

function findProgressionOf(chords: string) {
  const runs = chords
    .split(' ')
    .map(parseTriad)
    .map((triad, index) => ({
      classIndex: triad
        ? triad.root + 12 * Number(triad.isMinor)
        : NO_TRIAD_CLASS,
      startFrame: 10 * index,
      frameCount: 10,
    }));
  return findProgression(runs)
    .map(chord => formatChord(chord, parseTriad('C major')))
    .join(' ');
}

it('prefers the repeated loop to the introduction', () => {
  expect(findProgressionOf('Dm E Am F C G Am F C G Am F C G')).toBe('Am F C G');
});

it('starts a loop where it is first heard', () => {
  expect(findProgressionOf('C G Am F C G Am F C Dm G Am F C')).toBe('C G Am F');
});

it.each(['C F', 'C F G'])('returns the short loop %s once', loop => {
  expect(findProgressionOf(Array(8).fill(loop).join(' '))).toBe(loop);
});

it('joins a chord that a rest interrupts', () => {
  expect(findProgressionOf('C N C')).toBe('C');
});
