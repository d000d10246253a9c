import {
  BALANCED_PRODUCTION,
  createPassage,
  createResult,
} from '../../result/__tests__/resultFixtures';
import { PASSAGE_KINDS } from '../../result/constants';
import { writeSummary } from '../writeSummary';

function getSummary(overrides) {
  return writeSummary(createResult(overrides));
}

it.each([
  ['one key and tempo', {}, 'Both are in A minor at about 120 BPM.'],
  [
    'two keys',
    { key: 'B minor', bpm: 118 },
    'A is in A minor and B in B minor; both are at about 119 BPM.',
  ],
  [
    'two keys and two tempi',
    { key: 'B minor', bpm: 92 },
    'A is in A minor at 120 BPM and B in B minor at 92.',
  ],
  [
    'two tempi',
    { bpm: 92 },
    'Both are in A minor. A is at 120 BPM and B at 92.',
  ],
  [
    'half time',
    { bpm: 60 },
    'A is at 120 BPM and B at 60, the same pulse in half and double time.',
  ],
  [
    'a track without key or beat',
    { key: null, bpm: null },
    'A is in A minor and B has no clear key. No passage',
  ],
])('describes %s', (_, trackB, expectedText) => {
  expect(getSummary({ trackB })).toContain(expectedText);
});

it('gives the times and transposition of the closest melody', () => {
  expect(
    getSummary({ passages: [createPassage({ transposeSemitones: 2 })] }),
  ).toContain(
    'The melody in 0:42–0:55 matches B at 1:12, transposed up 2 semitones.',
  );
});

it('describes a melody and the chords under it in one sentence', () => {
  const passages = [createPassage(), createPassage({ kind: 'harmony' })];
  expect(getSummary({ passages })).toMatch(
    /matches B at 1:12, over matching chords\.$/,
  );
});

it('gives the pitch and speed change of a sample', () => {
  const sample = createPassage({
    kind: 'shared_audio',
    transposeSemitones: -1,
    speedRatio: 0.94,
  });
  expect(getSummary({ passages: [sample] })).toContain(
    'pitched down 1 semitone and 6% slower',
  );
});

it('calls shared audio over both whole tracks the same recording', () => {
  const passage = createPassage({
    kind: 'shared_audio',
    aStartMs: 0,
    aEndMs: 200_000,
    bStartMs: 0,
    bEndMs: 200_000,
  });
  expect(getSummary({ passages: [passage] })).toContain(
    'They are the same recording throughout',
  );
});

it('names shared instruments and production differences', () => {
  const trackA = { instruments: ['voice', 'drums', 'piano'] };
  const trackB = {
    instruments: ['voice', 'drums'],
    production: { ...BALANCED_PRODUCTION, brightness: 'bright' },
  };
  expect(getSummary({ trackA, trackB })).toContain(
    'Both feature voice and drums; B’s mix is brighter.',
  );
});

it('says that only melody counts for a hummed take', () => {
  expect(
    getSummary({ values: { melody: 80 }, trackA: { isSoloMelody: true } }),
  ).toContain('A is an unaccompanied tune, so the score counts melody only.');
});

it('lists the dimensions that counted when one was not measured', () => {
  expect(
    getSummary({ values: { harmony: 20, melody: 20, sound: 20 } }),
  ).toContain(
    'With no rhythm to compare, the score counts harmony, melody and sound only.',
  );
});

it('says when the other-version check sets the score', () => {
  expect(getSummary({ values: { melody: 20, other_version: 90 } })).toContain(
    'The other-version check sets the score.',
  );
});

it('does not claim copying when everything matches', () => {
  const values = {
    harmony: 99,
    melody: 99,
    rhythm: 99,
    sound: 99,
    shared_audio: 79,
    other_version: 100,
  };
  const passages = PASSAGE_KINDS.map(kind => createPassage({ kind }));
  expect(getSummary({ values, passages })).not.toMatch(
    /cop(y|ie)|plagiar|infring|stole|taken|borrow/i,
  );
});
