import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { concatenateAudio } from '@akin/test/audio/editing';
import {
  createNoise,
  createSilence,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';

import { extractTestHarmony } from './extractTestHarmony';

const song = synthesiseSong(SONG_IN_A_MINOR);
const EXPECTED_CHORDS = 'Am F C G Dm E F E Am F';
const BAR_DURATION_MS = 2000;
const { melody, drums } = SONG_IN_A_MINOR;

function joinChords(segments: readonly { chord: string }[]) {
  return segments.map(segment => segment.chord).join(' ');
}

it.each([
  ['A minor', SONG_IN_A_MINOR],
  ['Eb major', SONG_IN_E_FLAT_MAJOR],
])('is confident of the key %s', async (expectedKey, arrangement) => {
  const { key, keyConfidence } = await extractTestHarmony(arrangement);

  expect(key).toBe(expectedKey);
  expect(keyConfidence).toBeGreaterThan(0.5);
});

it('lists the chords in order', async () => {
  const { chords } = await extractTestHarmony(song);

  expect(joinChords(chords)).toBe(EXPECTED_CHORDS);
});

it('times every chord change within 250 ms, across chunks', async () => {
  const { chords } = await extractTestHarmony({
    durationSeconds: 56,
    chords: 'C F G Am',
  });

  const errorsMs = chords.map((segment, index) =>
    Math.abs(segment.startMs - index * BAR_DURATION_MS),
  );
  expect(errorsMs).toHaveLength(28);
  expect(Math.max(...errorsMs)).toBeLessThan(250);
});

it('spells the progression for the key, with numerals', async () => {
  const { progression } = await extractTestHarmony({
    ...SONG_IN_A_MINOR,
    transposeSemitones: -3,
  });

  expect(progression).toEqual([
    { chord: 'F#m', numeral: 'i' },
    { chord: 'D', numeral: 'VI' },
    { chord: 'A', numeral: 'III' },
    { chord: 'E', numeral: 'VII' },
  ]);
});

it.each([-0.4, 0.4])(
  'corrects a tuning of %d semitones',
  async transposeSemitones => {
    const { tuningSemitones, chords } = await extractTestHarmony({
      ...SONG_IN_A_MINOR,
      transposeSemitones,
    });

    expect(tuningSemitones).toBeCloseTo(transposeSemitones, 1);
    expect(joinChords(chords)).toBe(EXPECTED_CHORDS);
  },
);

it('reports no chord during leading and trailing silence', async () => {
  const silence = createSilence(30);

  const { chords } = await extractTestHarmony(
    concatenateAudio(silence, song, silence),
  );

  expect(joinChords(chords)).toBe(`N ${EXPECTED_CHORDS} N`);
});

it('finds a key but no chords in an unaccompanied melody', async () => {
  const features = await extractTestHarmony({ durationSeconds: 16, melody });

  expect(features).toMatchObject({
    key: 'A minor',
    chords: [],
    progression: [],
  });
});

it.each([
  ['drums', synthesiseSong({ durationSeconds: 12, drums })],
  ['noise', createNoise(12)],
  ['a sine tone', createSine(12)],
  ['a square wave', createSine(12, 110).map(sample => Math.sign(sample) / 2)],
])('finds no key and no chords in %s', async (_, samples) => {
  expect(await extractTestHarmony(samples)).toMatchObject({
    key: null,
    keyConfidence: 0,
    chords: [],
  });
});
