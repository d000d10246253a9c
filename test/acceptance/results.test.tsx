import { createCoreServices } from '@akin/app/src/services/createCoreServices';
import { DISCLAIMER, getBand, SAMPLE_RATE_HZ } from '@akin/engine';
import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { chooseSongFile, findScoreRing } from '../app/comparisonSteps';
import { openResults } from '../app/listeningSteps';
import { pressButton, renderApp } from '../app/renderApp';
import { createAudioFile } from '../app/storedComparisons';
import { SONG_IN_A_MINOR, SONG_IN_E_FLAT_MAJOR } from '../audio/arrangements';
import { sliceSeconds } from '../audio/measurements';
import { synthesiseSong } from '../audio/synthesis';

const SONG = synthesiseSong(SONG_IN_A_MINOR);
const UNRELATED_SONG = synthesiseSong(SONG_IN_E_FLAT_MAJOR);

/** Compares two audio files from the picker to Results, and returns the stored result. */
async function compareInApp(samplesA: Float32Array, samplesB: Float32Array) {
  const phone = await renderApp();
  await pressButton('New comparison');
  await chooseSongFile(phone, 'A', createAudioFile(samplesA), 'First song');
  await chooseSongFile(phone, 'B', createAudioFile(samplesB), 'Second song');
  await pressButton('Compare');
  await findScoreRing();
  const { results } = createCoreServices(phone).repositories;
  const [result] = await results.getRecords(await results.listIds());
  return result;
}

function readDimensionValue(label: string) {
  const row = screen.getByRole('button', { name: new RegExp(`^${label}:`) });
  return Number(within(row).getByText(/^\d+$/).props.children);
}

function expectDisclaimerOutsideScrollView() {
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    expect(within(scrollView).queryByText(DISCLAIMER)).toBeNull();
  }
}

it('acceptance check 5: a melody shifted up 3 semitones scores at least 75, with a passage at +3', async () => {
  await compareInApp(
    SONG,
    synthesiseSong({ ...SONG_IN_A_MINOR, transposeSemitones: 3, seed: 7 }),
  );

  expect(readDimensionValue('Melody')).toBeGreaterThanOrEqual(75);
  expect(screen.getAllByText('Melody · up 3 semitones')).not.toHaveLength(0);
});

it('acceptance check 6: a 3-second excerpt of A in B scores at least 80 and is located within 0.5 seconds', async () => {
  const songWithSample = UNRELATED_SONG.slice();
  songWithSample.set(sliceSeconds(SONG, 5, 8), 12 * SAMPLE_RATE_HZ);

  const { passages } = await compareInApp(SONG, songWithSample);

  expect(readDimensionValue('Shared audio')).toBeGreaterThanOrEqual(80);
  // A precision of -3 digits allows a difference below 500 ms.
  expect(passages.find(({ kind }) => kind === 'shared_audio')).toMatchObject({
    aStartMs: expect.closeTo(5000, -3),
    aEndMs: expect.closeTo(8000, -3),
    bStartMs: expect.closeTo(12_000, -3),
    bEndMs: expect.closeTo(15_000, -3),
  });
  expect(
    screen.getByRole('button', {
      name: /Shared audio, A 0:05–0:08, B 0:12–0:15/,
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['identical', SONG],
  ['unrelated', UNRELATED_SONG],
])(
  'acceptance check 12: the disclaimer is visible after comparing %s songs',
  async (_, samplesB) => {
    await compareInApp(SONG, samplesB);

    expectDisclaimerOutsideScrollView();
  },
);

it.each([0, 25, 50, 75])(
  'acceptance check 12: the disclaimer is visible for a score of %i',
  async score => {
    await openResults({ score, band: getBand(score) });

    expectDisclaimerOutsideScrollView();
  },
);
