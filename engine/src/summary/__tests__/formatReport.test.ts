import {
  createPassage,
  createResult,
} from '../../result/__tests__/resultFixtures';
import { formatReport } from '../formatReport';
import { DISCLAIMER } from '../writeSummary';

it('lists the titles, score, summary, dimensions, passages and disclaimer', () => {
  const result = createResult({
    values: { melody: 71, shared_audio: 0 },
    passages: [createPassage({ transposeSemitones: 2 })],
  });

  expect(formatReport('Demo', 'Single', result)).toBe(`A: Demo
B: Single
Akin score: 71 of 100 (High)

The summary.

Harmony: Not measured
Melody: 71
Rhythm: Not measured
Sound: Not measured
Shared audio: 0

Closest passages
Melody · up 2 semitones: 80 (A 0:42–0:55, B 1:12–1:25)

${DISCLAIMER}`);
});

it('lists other_version when that check ran', () => {
  expect(
    formatReport(
      'Demo',
      'Single',
      createResult({ values: { other_version: 44 } }),
    ),
  ).toContain('Other version: 44');
});
