import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { filterAudio } from '@akin/test/audio/editing';
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import {
  createNoise,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';
import { scoreMatch } from '../../calibration/scoreMatch';
import { extractSound, matchSound, SOUND_CALIBRATION } from '..';

const song = synthesiseSong(SONG_IN_A_MINOR);

async function scoreSound(samplesA: Float32Array, samplesB: Float32Array) {
  const match = await matchSound(
    await extractSound(await prepareTestSignal(samplesA), context),
    await extractSound(await prepareTestSignal(samplesB), context),
    context,
  );
  return scoreMatch(match, SOUND_CALIBRATION).value;
}

it.each([
  ['song', song],
  ['steady tone of 10 s', createSine(10)],
])('scores a %s against itself 100', async (_, samples) => {
  expect(await scoreSound(samples, samples)).toBe(100);
});

it.each([
  ['band-limited', 'aresample=8000'],
  ['clipped', 'volume=18dB,asoftclip=hard'],
  ['delayed', 'adelay=60s'],
  ['detuned', 'asetrate=22566'],
])('scores a %s copy at least 90', async (_, filterGraph) => {
  expect(
    await scoreSound(song, filterAudio(song, filterGraph)),
  ).toBeGreaterThanOrEqual(90);
});

it('scores a different song on the same instruments under 50', async () => {
  expect(
    await scoreSound(song, synthesiseSong(SONG_IN_E_FLAT_MAJOR)),
  ).toBeLessThan(50);
});

it('scores a song against noise under 10', async () => {
  expect(await scoreSound(song, createNoise(20))).toBeLessThan(10);
});
