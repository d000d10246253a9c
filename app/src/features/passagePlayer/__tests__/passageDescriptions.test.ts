import { createPassage } from '@akin/test/app/resultFixtures';

import {
  describeRelation,
  formatPitchChange,
  formatSpeedChange,
} from '../passageDescriptions';

it.each([
  [
    { transposeSemitones: 2, bStartMs: 32_000 },
    'B is 2 semitones higher (+2) and 30.0 s later.',
  ],
  [
    { transposeSemitones: -1, bStartMs: 500 },
    'B is 1 semitone lower (−1) and 1.5 s earlier.',
  ],
  [
    { transposeSemitones: 0, bStartMs: 2000 },
    'B is at the same pitch and at the same time.',
  ],
  [{ kind: 'rhythm', bStartMs: 6000 }, 'B plays it 4.0 s later.'],
  [{ kind: 'rhythm', bStartMs: 189_300 }, 'B plays it 3 min 7 s later.'],
] as const)('describes %j as "%s"', (fields, expectedText) => {
  expect(describeRelation(createPassage({ aStartMs: 2000, ...fields }))).toBe(
    expectedText,
  );
});

it.each([
  [-2.1, '2 semitones down'],
  [0.3, '30 cents up'],
  [0.04, null],
])(
  'formats a pitch change of %d semitones as %j',
  (semitones, expectedText) => {
    expect(formatPitchChange(semitones)).toBe(expectedText);
  },
);

it.each([
  [1.12, '12% faster'],
  [0.8, '20% slower'],
  [1.002, null],
])('formats a speed ratio of %d as %j', (speedRatio, expectedText) => {
  expect(formatSpeedChange(speedRatio)).toBe(expectedText);
});
