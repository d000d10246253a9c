import { context } from '@akin/test/audio/engine';

import { scoreMatch } from '../../calibration/scoreMatch';
import { MELODY_CALIBRATION } from '../calibration';
import { matchMelody } from '../matchMelody';
import { extractFromArrangement } from './melodyFixtures';

const LOOPED_SONG = {
  durationSeconds: 60,
  bpm: 120,
  chords: 'Am F C G',
  melody: `A4 C5:0.5 B4:0.5 E5:1.5 D5:0.5  C5 A4:0.5 F4:0.5 A4:1.5 -:0.5
    G4:0.5 C5:0.5 E5 D5:0.5 C5:0.5 G4  B4:1.5 D5:0.5 G4:1.5 -:0.5`,
  seed: 1,
};
const OTHER_MELODY =
  'E5:2 C5:0.5 A4:0.5 A4  F4:0.5 G4:0.5 C5:2 F5  E5:1.5 G4:0.5 E4 -  D4:0.5 G4:0.5 A4 B4 D5';

async function scoreAgainstLoopedSong(changes) {
  const match = await matchMelody(
    await extractFromArrangement(LOOPED_SONG),
    await extractFromArrangement({ ...LOOPED_SONG, seed: 2, ...changes }),
    context,
  );
  return scoreMatch(match, MELODY_CALIBRATION).value;
}

it('stays under 50 for two different four-bar tunes that loop', async () => {
  expect(await scoreAgainstLoopedSong({ melody: OTHER_MELODY })).toBeLessThan(
    50,
  );
});

it('gives at least 75 for one looped tune in another key and tempo', async () => {
  expect(
    await scoreAgainstLoopedSong({ transposeSemitones: 3, bpm: 108 }),
  ).toBeGreaterThanOrEqual(75);
});
