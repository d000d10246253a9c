import { computeOverallAccuracy, parsePitchLabels } from '../melodyMetrics';

it('parses seconds and hertz as milliseconds and MIDI pitch', () => {
  expect(parsePitchLabels('0.00 0.00\r\n0.50\t880.00\r\n')).toEqual([
    { timeMs: 0, pitch: 0 },
    { timeMs: 500, pitch: 81 },
  ]);
});

it.each([
  ['a rest in both', 0, 0, 1],
  ['a pitch 40 cents off', 69.4, 69, 1],
  ['a pitch 60 cents off', 69.6, 69, 0],
  ['an octave error', 57, 69, 0],
  ['a pitch in a rest', 69, 0, 0],
])('scores %s', (_, estimate, pitch, expectedAccuracy) => {
  const melody = { hopMs: 32, pitches: Float32Array.of(50, estimate) };
  expect(computeOverallAccuracy(melody, [{ timeMs: 30, pitch }])).toBe(
    expectedAccuracy,
  );
});
