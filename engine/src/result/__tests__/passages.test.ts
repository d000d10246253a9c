import fc from 'fast-check';

import { PASSAGE_KINDS } from '../constants';
import { mirrorSpan, selectSpans } from '../passages';
import { createPassage } from './resultFixtures';

function createSpan([aStartMs, aEndMs], [bStartMs, bEndMs], overrides = {}) {
  return createPassage({ aStartMs, aEndMs, bStartMs, bEndMs, ...overrides });
}

function assertForAnySpans(assertSelection) {
  const range = fc
    .tuple(fc.nat(100), fc.nat(30))
    .map(([start, length]) => [start, start + length + 1]);
  const span = fc
    .tuple(
      range,
      range,
      fc.record({
        kind: fc.constantFrom(...PASSAGE_KINDS),
        similarity: fc.nat(100),
      }),
    )
    .map(parameters => createSpan(...parameters));
  fc.assert(
    fc.property(fc.array(span, { maxLength: 40, size: 'max' }), spans =>
      assertSelection(selectSpans(spans)),
    ),
    { seed: 1 },
  );
}

describe('selectSpans', () => {
  it('merges spans of one kind that overlap in both tracks', () => {
    const spans = [
      createSpan([0, 10], [20, 30]),
      createSpan([5, 15], [25, 35], { similarity: 90 }),
    ];
    expect(selectSpans(spans)).toEqual([
      createSpan([0, 15], [20, 35], { similarity: 90 }),
    ]);
  });

  it('keeps spans that overlap in only one track', () => {
    expect(
      selectSpans([
        createSpan([0, 10], [20, 30]),
        createSpan([0, 10], [40, 50]),
      ]),
    ).toHaveLength(2);
  });

  it('keeps overlapping spans of different kinds', () => {
    expect(
      selectSpans([createPassage(), createPassage({ kind: 'harmony' })]),
    ).toHaveLength(2);
  });

  it('keeps a weaker kind among many repeats of a stronger one', () => {
    const repeats = Array.from({ length: 12 }, (_, index) =>
      createSpan([0, 10], [10 * index, 10 * index + 10]),
    );
    const rhythmSpan = createPassage({ kind: 'rhythm', similarity: 55 });
    expect(selectSpans([...repeats, rhythmSpan])).toContainEqual(rhythmSpan);
  });

  it('returns at most ten spans', () => {
    assertForAnySpans(selected =>
      expect(selected.length).toBeLessThanOrEqual(10),
    );
  });

  it('sorts by descending similarity', () => {
    assertForAnySpans(selected => {
      const similarities = selected.map(span => span.similarity);
      expect(similarities).toEqual(
        similarities.toSorted((left, right) => right - left),
      );
    });
  });

  it('leaves nothing further to merge', () => {
    assertForAnySpans(selected =>
      expect(selectSpans(selected)).toHaveLength(selected.length),
    );
  });
});

describe('mirrorSpan', () => {
  it('exchanges the ranges and inverts the pitch and speed', () => {
    const span = createSpan([0, 10], [20, 25], {
      pitchShiftSemitones: 3,
      speedRatio: 2,
    });
    expect(mirrorSpan(span)).toEqual(
      createSpan([20, 25], [0, 10], {
        pitchShiftSemitones: -3,
        speedRatio: 0.5,
      }),
    );
  });
});
