import { getHarmonyEvidence } from '..';

const SPAN = {
  aStartMs: 0,
  aEndMs: 8000,
  bStartMs: 0,
  bEndMs: 8000,
  pitchShiftSemitones: 0,
  speedRatio: 1,
};

function createFeatures(
  chords: string,
  barDurationMs = 2000,
  tuningSemitones = 0,
) {
  return {
    tuningSemitones,
    chords: chords
      .split(' ')
      .map((chord, index) => ({ chord, startMs: index * barDurationMs })),
  };
}

function listSharedChords(chords) {
  return chords.filter(({ isShared }) => isShared).map(({ chord }) => chord);
}

it('marks the chords that agree after transposition', () => {
  const { chordsB } = getHarmonyEvidence(
    createFeatures('Am F C G'),
    createFeatures('Bm G Em A'),
    { ...SPAN, pitchShiftSemitones: 2 },
  );

  expect(listSharedChords(chordsB)).toEqual(['Bm', 'G', 'A']);
});

it('does not mark equal chords at different positions', () => {
  const { chordsA } = getHarmonyEvidence(
    createFeatures('Am F C G'),
    createFeatures('F Am G C'),
    SPAN,
  );

  expect(listSharedChords(chordsA)).toEqual([]);
});

it('compares spans of different speeds by relative position', () => {
  const { chordsA } = getHarmonyEvidence(
    createFeatures('Am F C G'),
    createFeatures('Am F C G', 1000),
    { ...SPAN, bEndMs: 4000, speedRatio: 2 },
  );

  expect(listSharedChords(chordsA)).toEqual(['Am', 'F', 'C', 'G']);
});

it('does not treat a tuning difference as a transposition', () => {
  const { chordsA } = getHarmonyEvidence(
    createFeatures('C', 8000, -0.4),
    createFeatures('C', 8000, 0.4),
    { ...SPAN, pitchShiftSemitones: 0.8 },
  );

  expect(listSharedChords(chordsA)).toEqual(['C']);
});

it('cuts chords to the span', () => {
  const features = createFeatures('Am F C G');

  const { chordsA } = getHarmonyEvidence(features, features, {
    ...SPAN,
    aStartMs: 1900,
    aEndMs: 5000,
  });

  expect(chordsA).toMatchObject([
    { chord: 'F', startMs: 2000, endMs: 4000 },
    { chord: 'C', startMs: 4000, endMs: 5000 },
  ]);
});
