import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import { filterAudio } from '@akin/test/audio/editing';
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import {
  createNoise,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';
import { extractSound } from '../extractSound';

const song = synthesiseSong(SONG_IN_A_MINOR);

async function extractTestSound(...channels: Float32Array[]) {
  return extractSound(await prepareTestSignal(...channels), context);
}

it.each([
  ['brightness', 'warm', 'lowpass=1500'],
  ['brightness', 'bright', 'treble=g=12:f=2500'],
  ['bassWeight', 'light', 'highpass=250'],
  ['bassWeight', 'heavy', 'bass=g=18:f=120'],
  ['dynamics', 'dense', 'volume=30dB,asoftclip=hard'],
  ['dynamics', 'open', 'tremolo=f=0.2:d=0.9'],
])('describes %s as %s after %s', async (attribute, expected, filterGraph) => {
  const { production } = await extractTestSound(filterAudio(song, filterGraph));

  expect(production[attribute]).toBe(expected);
});

it.each([
  ['equal', 'mono', song],
  ['different', 'wide', synthesiseSong({ ...SONG_IN_A_MINOR, seed: 7 })],
])('describes %s channels as %s', async (_, expected, rightChannel) => {
  const { production } = await extractTestSound(song, rightChannel);

  expect(production.stereoWidth).toBe(expected);
});

it('gives the same description after a minute of leading silence', async () => {
  const { production } = await extractTestSound(song);

  expect(await extractTestSound(filterAudio(song, 'adelay=60s'))).toMatchObject(
    { production },
  );
});

it('names only drums in a drum loop', async () => {
  const { instruments } = await extractTestSound(
    synthesiseSong({ durationSeconds: 12, drums: SONG_IN_A_MINOR.drums }),
  );

  expect(instruments).toEqual(['drums']);
});

it('names no drums in a song without them', async () => {
  const { instruments } = await extractTestSound(
    synthesiseSong({ ...SONG_IN_A_MINOR, drums: {} }),
  );

  expect(instruments).not.toContain('drums');
});

it.each([
  ['noise', createNoise(12)],
  ['a steady tone', createSine(12)],
])('names no instrument in %s', async (_, samples) => {
  expect((await extractTestSound(samples)).instruments).toEqual([]);
});
