import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { synthesiseSong, type Arrangement } from '@akin/test/audio/synthesis';

import {
  fuseOtherVersion,
  matchOtherVersion,
  OTHER_VERSION_CALIBRATION,
} from '..';
import { scoreMatch } from '../../calibration/scoreMatch';
import { extractHarmony } from '../../harmony';
import { SONGS_ON_ONE_LOOP } from '../../harmony/__tests__/loopArrangements';
import { extractMelody, matchMelody } from '../../melody';

async function analyseSong(arrangement: Arrangement) {
  const signal = await prepareTestSignal(synthesiseSong(arrangement));
  return {
    harmony: await extractHarmony(signal, context),
    melody: await extractMelody(signal, context),
  };
}

async function scoreOtherVersion(songA: Arrangement, songB: Arrangement) {
  const [a, b] = [await analyseSong(songA), await analyseSong(songB)];
  const modelMatch = await matchOtherVersion(a.harmony, b.harmony, context);
  const melodyMatch = await matchMelody(a.melody, b.melody, context);
  return (
    modelMatch &&
    scoreMatch(
      fuseOtherVersion(modelMatch, melodyMatch),
      OTHER_VERSION_CALIBRATION,
    ).value
  );
}

it('gives 100 for identical 10 s tracks', async () => {
  const song = { ...SONG_IN_A_MINOR, durationSeconds: 10 };

  expect(await scoreOtherVersion(song, song)).toBe(100);
});

it('recognises a version in another key, tempo and harmonisation', async () => {
  const version = {
    ...SONG_IN_A_MINOR,
    chords: 'Am Dm C Em Dm E Dm E',
    drums: {},
    bpm: 100,
    transposeSemitones: -4,
    seed: 9,
  };

  expect(
    await scoreOtherVersion(SONG_IN_A_MINOR, version),
  ).toBeGreaterThanOrEqual(75);
});

it('stays under 50 for an unrelated song', async () => {
  expect(
    await scoreOtherVersion(SONG_IN_A_MINOR, SONG_IN_E_FLAT_MAJOR),
  ).toBeLessThan(50);
});

it('stays under 50 for another melody over the same four-chord loop', async () => {
  const [songA, songB] = SONGS_ON_ONE_LOOP;

  expect(await scoreOtherVersion(songA, songB)).toBeLessThan(50);
});

it('stays under 50 for 12 s of another melody over the same four-chord loop', async () => {
  const [songA, songB] = SONGS_ON_ONE_LOOP.map(song => ({
    ...song,
    durationSeconds: 12,
  }));

  expect(await scoreOtherVersion(songA, songB)).toBeLessThan(50);
});

it('is not measured for drums alone', async () => {
  const drumTrack = { durationSeconds: 12, drums: SONG_IN_A_MINOR.drums };

  expect(await scoreOtherVersion(drumTrack, drumTrack)).toBeNull();
});
