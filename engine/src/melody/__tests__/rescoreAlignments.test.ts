import { context } from '@akin/test/audio/engine';

import { ROW_HOP_STEPS } from '../parameters';
import { rescoreAlignments } from '../rescoreAlignments';

const FULL_SONGS = { comparedMsA: 180_000, comparedMsB: 180_000 };

/** Returns a straight alignment from `stepA` and `stepB` whose cells share `score` equally. */
function createAlignment({
  stepA = 0,
  stepB = 0,
  rowCount = 200,
  score = 30,
  transposition = 0,
  speedRatio = 1,
} = {}) {
  return {
    region: { stepA, stepB, transposition, speedRatio },
    path: Array.from({ length: rowCount }, (_, row) => ({
      stepA: stepA + row * ROW_HOP_STEPS,
      stepB: stepB + Math.round((row * ROW_HOP_STEPS) / speedRatio),
      score: score / rowCount,
    })),
    score,
  };
}

async function getBestAlignment(secondAlignmentOptions) {
  const alignments = [
    createAlignment(),
    createAlignment({ stepA: 500, stepB: 900, ...secondAlignmentOptions }),
  ];
  return (await rescoreAlignments(alignments, FULL_SONGS, 1, context))[0];
}

it('adds a second match of other material', async () => {
  expect((await getBestAlignment({})).score).toBeGreaterThan(40);
});

it.each([
  ['repeats the same part of A', { stepA: 0 }],
  ['repeats the same part of B', { stepB: 0 }],
  ['has another transposition', { transposition: 5 }],
  ['has another speed', { speedRatio: 1.4 }],
  ['is no better than chance', { score: 10 }],
])('does not add a second match that %s', async (_, options) => {
  expect((await getBestAlignment(options)).score).toBe(30);
});

it('prefers a close match of 8 s to a loose match with a higher sum', async () => {
  const { path } = await getBestAlignment({
    rowCount: 42,
    score: 28,
    transposition: 5,
  });
  expect(path).toHaveLength(42);
});
