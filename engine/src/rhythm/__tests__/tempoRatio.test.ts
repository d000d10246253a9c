import { isTempoMatch } from '../tempoRatio';

it.each([
  [120, 123, true],
  [70, 141, true],
  [120, 127, false],
  [80, 120, false],
  [50, 200, false],
])('compares %d and %d BPM as %s in either order', (bpmA, bpmB, expected) => {
  expect(isTempoMatch(bpmA, bpmB)).toBe(expected);
  expect(isTempoMatch(bpmB, bpmA)).toBe(expected);
});
