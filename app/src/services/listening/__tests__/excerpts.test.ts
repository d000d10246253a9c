import { createPassage } from '@akin/test/app/resultFixtures';

import { splitPassages } from '../excerpts';

it('keeps a passage of 30 seconds whole', () => {
  const [excerpts] = splitPassages([
    createPassage({ aStartMs: 0, aEndMs: 30_000 }),
  ]);

  expect(excerpts.map(({ spans }) => spans.A)).toEqual([
    { startMs: 0, endMs: 30_000 },
  ]);
});

it('splits both sides at corresponding points when either is longer', () => {
  const [excerpts] = splitPassages([
    createPassage({
      aStartMs: 0,
      aEndMs: 20_000,
      bStartMs: 5000,
      bEndMs: 45_000,
    }),
  ]);

  expect(excerpts.map(({ spans }) => spans)).toEqual([
    { A: { startMs: 0, endMs: 10_000 }, B: { startMs: 5000, endMs: 25_000 } },
    {
      A: { startMs: 10_000, endMs: 20_000 },
      B: { startMs: 25_000, endMs: 45_000 },
    },
  ]);
});
