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

const SPEECH = createPitches(8, frame => -0.4 * frame);
const SINGING = createPitches(10, frame => 0.3 * Math.sin(frame));

it.each([
  ['singing', SINGING],
  [
    'singing with a wide vibrato',
    createPitches(25, frame => 1.3 * Math.sin(1.2 * frame)),
  ],
  ['fast instrumental notes', createPitches(4, () => 0)],
  [
    'speech with a sung hook',
    [...SPEECH, ...SPEECH, ...SINGING, ...SPEECH, ...SPEECH],
  ],
])('accepts %s', async (_, pitches) => {
  expect(await detectMelody(Float32Array.from(pitches), context)).toBe(true);
});

it.each([
  ['the gliding syllables of speech', SPEECH],
  [
    'speech whose syllables hold and then fall',
    createPitches(17, frame => (frame < 7 ? -0.05 * frame : 1.5 - 0.4 * frame)),
  ],
  ['one repeated pitch', SINGING.map(pitch => (pitch > 0 ? 60 : 0))],
  ['unvoiced frames', SINGING.map(() => 0)],
])('rejects %s', async (_, pitches) => {
  expect(await detectMelody(Float32Array.from(pitches), context)).toBe(false);
});
