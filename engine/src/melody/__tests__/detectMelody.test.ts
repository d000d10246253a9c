import { context } from '@akin/test/audio/engine';

import { detectMelody } from '../detectMelody';

const TUNE = [60, 62, 64, 67, 65, 62];

/** Returns 30 sounds on the pitches of `TUNE`, each followed by a short rest. */
function createPitches(
  frameCountPerSound: number,
  getDeviation: (frame: number) => number,
) {
  return Array.from({ length: 30 }).flatMap((_, index) => [
    ...Array.from(
      { length: frameCountPerSound },
      (_, frame) => TUNE[index % TUNE.length] + getDeviation(frame),
    ),
    0,
    0,
  ]);
}

function hasMelody(pitches: number[], { instrumentShare = 0 } = {}) {
  return detectMelody(Float32Array.from(pitches), instrumentShare, context);
}

const SPEECH = createPitches(8, frame => -0.4 * frame);
const SINGING = createPitches(10, frame => 0.3 * Math.sin(frame));

it.each([
  ['singing', SINGING],
  [
    'singing with a wide vibrato',
    createPitches(25, frame => 1.3 * Math.sin(1.2 * frame)),
  ],
  ['fast instrumental notes', createPitches(4, () => 0)],
])('accepts %s', async (_, pitches) => {
  expect(await hasMelody(pitches)).toBe(true);
});

it('accepts accompanied speech with a sung hook', async () => {
  const pitches = [...SPEECH, ...SPEECH, ...SINGING, ...SPEECH, ...SPEECH];
  expect(await hasMelody(pitches, { instrumentShare: 0.1 })).toBe(true);
});

it('accepts a played tune that seldom leaves its main note', async () => {
  const pitches = createPitches(10, () => 0).map(pitch =>
    pitch > 62 ? 60 : pitch,
  );
  expect(await hasMelody(pitches.fill(60, 150), { instrumentShare: 1 })).toBe(
    true,
  );
});

it.each([
  ['the gliding syllables of speech', SPEECH],
  [
    'speech whose syllables hold and then fall',
    createPitches(17, frame => (frame < 7 ? -0.05 * frame : 1.5 - 0.4 * frame)),
  ],
  [
    'slow speech whose sentences decline evenly',
    Array.from({ length: 600 }, (_, frame) =>
      frame % 20 < 14 ? 46 - 0.03 * (frame % 100) : 0,
    ),
  ],
  ['one repeated pitch', SINGING.map(pitch => (pitch > 0 ? 60 : 0))],
  ['unvoiced frames', SINGING.map(() => 0)],
])('rejects %s', async (_, pitches) => {
  expect(await hasMelody(pitches)).toBe(false);
});
