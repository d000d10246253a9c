import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import { concatenateAudio } from '@akin/test/audio/editing';
import {
  createNoise,
  createSilence,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';

import { extractFromArrangement, extractFromSamples } from './melodyFixtures';

/** One note or rest a second. */
const SLOW_TUNE = { durationSeconds: 10, bpm: 60, melody: 'A4 C5 E5 - D5 B4' };

function getPitchAt({ pitches, hopMs }, timeSeconds: number) {
  return pitches[Math.round((1000 * timeSeconds) / hopMs)];
}

it('follows the lead over chords and drums', async () => {
  const melody = await extractFromArrangement({
    ...SONG_IN_A_MINOR,
    ...SLOW_TUNE,
  });
  const pitches = [0.5, 1.5, 2.5, 4.5, 5.5].map(time =>
    Math.round(getPitchAt(melody, time)),
  );
  expect(pitches).toEqual([69, 72, 76, 74, 71]);
});

it('gives a rest the pitch 0', async () => {
  expect(getPitchAt(await extractFromArrangement(SLOW_TUNE), 3.5)).toBe(0);
});

it.each([
  ['a bass voice', -24],
  ['a flute', 12],
  ['a lead that is 40 cents sharp', 0.4],
])('measures the pitch of %s', async (_, transposeSemitones) => {
  const melody = await extractFromArrangement({
    ...SLOW_TUNE,
    transposeSemitones,
  });
  expect(
    Math.abs(getPitchAt(melody, 0.5) - 69 - transposeSemitones),
  ).toBeLessThan(0.25);
});

it('gives a finite contour after digital silence', async () => {
  const { contour } = await extractFromSamples(
    concatenateAudio(createSilence(20), synthesiseSong(SLOW_TUNE)),
  );
  const { tuningSemitones, ...arrays } = contour;
  const values = [
    tuningSemitones,
    ...Object.values(arrays).flatMap(array => [...array]),
  ];
  expect(values.filter(value => !Number.isFinite(value))).toEqual([]);
});

it.each([
  ['noise', () => createNoise(10)],
  ['a steady tone', () => createSine(10)],
  [
    'drums',
    () => synthesiseSong({ durationSeconds: 10, drums: SONG_IN_A_MINOR.drums }),
  ],
])('finds no melody in %s', async (_, createSamples) => {
  const { hasMelody, pitches } = await extractFromSamples(createSamples());
  expect({ hasMelody, maxPitch: Math.max(...pitches) }).toEqual({
    hasMelody: false,
    maxPitch: 0,
  });
});
