import {
  createResult,
  HARMONY_PASSAGE,
  MELODY_PASSAGE,
} from '@akin/test/app/resultFixtures';

import { splitSummary } from '../splitSummary';

it('keeps the whole text', () => {
  const result = createResult();

  expect(
    splitSummary(result)
      .map(({ text }) => text)
      .join(''),
  ).toBe(result.summary);
});

it('links two equal time ranges to the passages of their own sentences', () => {
  const chordsInAnotherKey = {
    ...HARMONY_PASSAGE,
    transposeSemitones: MELODY_PASSAGE.transposeSemitones + 5,
  };
  const parts = splitSummary(
    createResult({ passages: [chordsInAnotherKey, MELODY_PASSAGE] }),
  );

  const getLinkAfter = (words: string) =>
    parts[parts.findIndex(({ text }) => text.endsWith(words)) + 1];
  expect(getLinkAfter('melody in ')).toEqual({
    text: '0:02–0:07',
    passageIndex: 1,
  });
  expect(getLinkAfter('chords in ')).toEqual({
    text: '0:02–0:07',
    passageIndex: 0,
  });
});

it('returns plain text when there are no passages', () => {
  const result = createResult({ passages: [] });

  expect(splitSummary(result)).toEqual([
    { text: result.summary, passageIndex: null },
  ]);
});
