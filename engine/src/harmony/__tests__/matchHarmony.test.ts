import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { concatenateAudio, filterAudio } from '@akin/test/audio/editing';
import { context } from '@akin/test/audio/engine';
import { createSilence, synthesiseSong } from '@akin/test/audio/synthesis';

import { HARMONY_CALIBRATION, matchHarmony } from '..';
import { scoreMatch } from '../../calibration/scoreMatch';
import { extractTestHarmony } from './extractTestHarmony';
import { SONGS_ON_ONE_LOOP } from './loopArrangements';

const song = synthesiseSong(SONG_IN_A_MINOR);
const unrelatedSong = synthesiseSong(SONG_IN_E_FLAT_MAJOR);

async function scoreHarmony(sourceA, sourceB) {
  const match = await matchHarmony(
    await extractTestHarmony(sourceA),
    await extractTestHarmony(sourceB),
    context,
  );
  return match && scoreMatch(match, HARMONY_CALIBRATION);
}

it.each(['Am F C G', 'C'])(
  'gives 100 for identical 10 s tracks of %s',
  async chords => {
    const arrangement = { durationSeconds: 10, chords };

    expect((await scoreHarmony(arrangement, arrangement)).value).toBe(100);
  },
);

it.each([
  ['an 8 kHz copy', () => filterAudio(song, 'aresample=8000')],
  ['a clipped copy', () => song.map(sample => Math.tanh(8 * sample))],
  ['a copy after silence', () => concatenateAudio(createSilence(60.1), song)],
])('gives at least 90 for %s', async (_, createCopy) => {
  expect((await scoreHarmony(song, createCopy())).value).toBeGreaterThanOrEqual(
    90,
  );
});

it('lists no passage for unrelated chords', async () => {
  const { value, spans } = await scoreHarmony(song, unrelatedSong);

  expect(value).toBeLessThan(50);
  expect(spans).toEqual([]);
});

it.each([24, 48])(
  'is moderate for a four-chord loop shared for %d s',
  async durationSeconds => {
    const [songA, songB] = SONGS_ON_ONE_LOOP.map(loop => ({
      ...loop,
      durationSeconds,
    }));

    const { value } = await scoreHarmony(songA, songB);

    expect(value).toBeGreaterThanOrEqual(25);
    expect(value).toBeLessThan(50);
  },
);

it('rises with the number of shared chords', async () => {
  const values = [];
  for (const chords of [
    'Am Dm C Em Bb C Am G',
    'Am F C G Dm E Am G',
    'Am F C G Dm E F E',
  ]) {
    const variant = { durationSeconds: 20, bpm: 108, chords, seed: 4 };
    values.push((await scoreHarmony(song, variant)).value);
  }

  expect(values[1]).toBeGreaterThan(values[0]);
  expect(values[2]).toBeGreaterThan(values[1]);
});

it('is not measured for an unaccompanied melody', async () => {
  const solo = { durationSeconds: 16, melody: SONG_IN_A_MINOR.melody };

  expect(await scoreHarmony(solo, song)).toBeNull();
});

describe('the same chords, slower and 3.3 semitones higher, after other music', () => {
  let passage;

  beforeAll(async () => {
    const variant = synthesiseSong({
      ...SONG_IN_A_MINOR,
      bpm: 108,
      transposeSemitones: 3.3,
      seed: 5,
    });
    const introduction = synthesiseSong({
      ...SONG_IN_E_FLAT_MAJOR,
      transposeSemitones: 1.3,
    });
    [passage] = (
      await scoreHarmony(song, concatenateAudio(introduction, variant))
    ).spans;
  });

  it('is a close passage', () => {
    expect(passage.similarity).toBeGreaterThanOrEqual(75);
  });

  it('reports the pitch shift with the tuning difference', () => {
    expect(passage.pitchShiftSemitones).toBeCloseTo(3.3, 1);
  });

  it('reports the speed ratio within 1%', () => {
    expect(Math.abs(passage.speedRatio - 0.9)).toBeLessThan(0.009);
  });

  it('starts at corresponding instants', () => {
    const expectedStartMs = 22_000 + passage.aStartMs / 0.9;

    expect(Math.abs(passage.bStartMs - expectedStartMs)).toBeLessThan(100);
  });
});
