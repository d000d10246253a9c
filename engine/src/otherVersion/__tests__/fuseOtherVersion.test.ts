import { fuseOtherVersion } from '..';

const CLEAR_MELODY_STATISTIC = 200;

function createMatch(statistic: number, pitchShiftSemitones = 0) {
  return {
    statistic,
    maxStatistic: 4 * statistic,
    comparedMsA: 60_000,
    comparedMsB: 60_000,
    candidates: [{ pitchShiftSemitones }],
  };
}

const modelMatch = createMatch(2);

it.each([
  ['is missing', null],
  ['is below chance', createMatch(0)],
])('keeps the model match when the melody %s', (_, melodyMatch) => {
  expect(fuseOtherVersion(modelMatch, melodyMatch)).toEqual(modelMatch);
});

it('credits a melody an octave away more than one in another key', () => {
  const inOctave = fuseOtherVersion(
    modelMatch,
    createMatch(CLEAR_MELODY_STATISTIC, -12),
  );
  const inOtherKey = fuseOtherVersion(
    modelMatch,
    createMatch(CLEAR_MELODY_STATISTIC, 5),
  );

  expect(inOctave.statistic).toBeGreaterThan(inOtherKey.statistic);
});

it('does not make the tracks look more identical', () => {
  const fused = fuseOtherVersion(
    modelMatch,
    createMatch(CLEAR_MELODY_STATISTIC),
  );

  expect(fused.statistic / fused.maxStatistic).toBeCloseTo(0.25);
});
