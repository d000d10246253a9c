import { context } from '@akin/test/audio/engine';

import { getVoicedPitches } from '../getVoicedPitches';
import { selectLead } from '../selectLead';

const VOICE_PITCH = 57;
const INSTRUMENT_PITCH = 76;
const FRAMES_PER_SECOND = 32;

/** Takes one character a second (`v` voice, `i` instrument, `b` both) and returns one pitch a second. */
async function trackLead(activity: string) {
  const frames = [...activity].flatMap(source =>
    Array(FRAMES_PER_SECOND).fill(source),
  );
  const [pitches, probabilities] = [
    frames.flatMap(() => [VOICE_PITCH, INSTRUMENT_PITCH]),
    frames.flatMap(source => [
      source === 'i' ? 0.01 : 0.8,
      source === 'v' ? 0.01 : 0.9,
    ]),
  ].map(values => ({
    data: Float32Array.from(values),
    dims: [frames.length, 2],
  }));
  return getVoicedPitches(
    await selectLead({ pitches, probabilities }, context),
  ).filter((_, frame) => frame % FRAMES_PER_SECOND === 0);
}

it('prefers the voice to an instrument that plays with it', async () => {
  expect((await trackLead('bbbbb'))[2]).toBe(VOICE_PITCH);
});

it('treats a fill between sung phrases as a rest', async () => {
  expect((await trackLead('vvvivvv'))[3]).toBe(0);
});

it('follows the instrument through a solo', async () => {
  expect((await trackLead('vvviiiiiiiiiivvv'))[8]).toBe(INSTRUMENT_PITCH);
});
