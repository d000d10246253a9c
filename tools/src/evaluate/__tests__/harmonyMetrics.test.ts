import { computeChordAccuracy, scoreKey } from '../harmonyMetrics';

it.each([
  ['Bb major', 'A# major', 1],
  ['G major', 'C major', 0.5],
  ['F major', 'C major', 0],
  ['A minor', 'C major', 0.3],
  ['C major', 'A minor', 0.3],
  ['C minor', 'C major', 0.2],
  [null, 'C major', 0],
])('scores the key %s against %s as %d', (estimated, label, expectedScore) => {
  expect(scoreKey(estimated, label)).toBe(expectedScore);
});

it('measures chord accuracy over the labelled time only', () => {
  const estimated = [
    { startMs: 0, chord: 'C' },
    { startMs: 4000, chord: 'G' },
  ];
  const labels = [{ startMs: 1000, endMs: 5000, chord: 'C' }];

  expect(computeChordAccuracy(estimated, labels)).toBe(0.75);
});
