import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import { concatenateAudio } from '@akin/test/audio/editing';
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { sliceSeconds } from '@akin/test/audio/measurements';
import {
  createNoise,
  createSilence,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';
import { extractRhythm } from '../extractRhythm';
import { DRUMS } from '../parameters';
import type { RhythmFeatures } from '../rhythmFeatures';

const song = synthesiseSong(SONG_IN_A_MINOR);
const { drums } = SONG_IN_A_MINOR;

async function extractTestRhythm(samples: Float32Array) {
  return extractRhythm(await prepareTestSignal(samples), context);
}

function formatPattern({ drumPattern }: RhythmFeatures) {
  return Object.fromEntries(
    DRUMS.map(drum => [
      drum,
      drumPattern?.[drum].map(isStruck => (isStruck ? 'x' : '.')).join(''),
    ]),
  );
}

/** Rounds to sixteenth notes at 120 BPM. */
function roundToSteps(timesMs: readonly number[]) {
  return timesMs.map(timeMs => Math.round(timeMs / 125));
}

it.each([76, 110, 132.5, 160, 180])(
  'measures %d BPM in 12 s of drums',
  async bpm => {
    const rhythm = await extractTestRhythm(
      synthesiseSong({ durationSeconds: 12, bpm, drums }),
    );

    expect(rhythm.bpm).toBeCloseTo(bpm, 0);
  },
);

it('places a beat on every quarter note', async () => {
  const { beatGrid } = await extractTestRhythm(song);

  expect(roundToSteps(beatGrid).slice(0, 40)).toEqual(
    Array.from({ length: 40 }, (_, beat) => 4 * beat),
  );
});

it.each(DRUMS)(
  'finds 95%% of the %s strokes of a loop, and no false ones',
  async drum => {
    const expectedSteps = [...drums[drum].repeat(6)].flatMap((symbol, step) =>
      symbol === 'x' ? step : [],
    );

    const { drumOnsets } = await extractTestRhythm(
      synthesiseSong({ durationSeconds: 12, drums }),
    );

    expect(expectedSteps).toEqual(
      expect.arrayContaining(roundToSteps(drumOnsets[drum])),
    );
    expect(drumOnsets[drum].length).toBeGreaterThanOrEqual(
      0.95 * expectedSteps.length,
    );
  },
);

it('finds the drum pattern of a full mix', async () => {
  expect(formatPattern(await extractTestRhythm(song))).toEqual(drums);
});

it('starts the pattern on the downbeat when the track starts within a bar', async () => {
  const rhythm = await extractTestRhythm(sliceSeconds(song, 0.9, 20));

  expect(formatPattern(rhythm)).toEqual(drums);
});

it('finds a tempo but no drums in a track without drums', async () => {
  const rhythm = await extractTestRhythm(
    synthesiseSong({ ...SONG_IN_A_MINOR, drums: {} }),
  );

  expect(rhythm.bpm).toBeCloseTo(120, 0);
  expect(rhythm.drumPattern).toBeNull();
});

it('places no beats in a minute of leading silence', async () => {
  const { beatGrid } = await extractTestRhythm(
    concatenateAudio(createSilence(60), song),
  );

  expect(roundToSteps(beatGrid).slice(0, 40)).toEqual(
    Array.from({ length: 40 }, (_, beat) => 480 + 4 * beat),
  );
});

it('measures a fast backbeat after a minute of leading silence', async () => {
  const loop = synthesiseSong({ durationSeconds: 12, bpm: 180, drums });

  const { bpm } = await extractTestRhythm(
    concatenateAudio(createSilence(60), loop),
  );

  expect(bpm).toBeCloseTo(180, 0);
});

it.each([
  ['noise', createNoise(15)],
  ['a steady tone', createSine(15)],
])('finds no rhythm in %s', async (_, samples) => {
  expect(await extractTestRhythm(samples)).toMatchObject({
    bpm: null,
    beatGrid: [],
    drumOnsets: { kick: [], snare: [], hiHat: [] },
    drumPattern: null,
  });
});
