import { formatReport } from '@akin/engine';
import {
  createPhoneWithResult,
  openResults,
  pressControl,
  touchChart,
} from '@akin/test/app/listeningSteps';
import { pressButton, renderApp } from '@akin/test/app/renderApp';
import {
  createDrumPattern,
  createResult,
  HARMONY_PASSAGE,
  MELODY_PASSAGE,
  PROFILE_A,
  PROFILE_B,
} from '@akin/test/app/resultFixtures';
import { SONG_A_PATH } from '@akin/test/app/storedComparisons';
import { fireEvent, screen } from '@testing-library/react-native';

import { StorageFullError } from '../../services/capabilities/storageFullError';
import { createCoreServices } from '../../services/createCoreServices';

const SEPARATE_PASSAGES = [
  MELODY_PASSAGE,
  { ...HARMONY_PASSAGE, aStartMs: 9000, aEndMs: 12_000 },
];
const HUMMED_RESULT = {
  trackA: {
    ...PROFILE_A,
    isSoloMelody: true,
    progression: [],
    drumPattern: null,
  },
  dimensions: {
    ...createResult().dimensions,
    harmony: null,
    rhythm: null,
    sound: null,
  },
};

async function editTitleOfSongB(title: string) {
  await pressButton(/^Rename/);
  fireEvent.changeText(screen.getByLabelText('Song B'), title);
}

describe('measurements', () => {
  it('shows the score, the dimensions and the facts of both songs', async () => {
    await openResults();

    for (const label of [
      'Similarity score 71 out of 100, High',
      'Harmony: 82 out of 100',
      'Shared audio: 0 out of 100',
      'Key of song B: F♯ minor',
      'Tempo of song A: 120 BPM',
      'Instruments of song A: Voice, piano',
      'Production of song A: Warm, heavy bass, wide stereo',
      'Chords of song A: Am, F',
      'Strokes in a bar: 1 in both songs, 1 only in A, 2 only in B',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('marks a key of low confidence as uncertain', async () => {
    await openResults({ trackA: { ...PROFILE_A, keyConfidence: 0.2 } });

    expect(
      screen.getByLabelText('Key of song A: A minor, Uncertain'),
    ).toBeOnTheScreen();
  });

  it('does not overlay drum patterns of different bar lengths', async () => {
    await openResults({
      trackB: { ...PROFILE_B, drumPattern: createDrumPattern([0], 12) },
    });

    expect(
      screen.getByLabelText(
        'Strokes in a bar: 0 in both songs, 0 only in A, 1 only in B',
      ),
    ).toBeOnTheScreen();
  });

  it('shows a notice for identical tracks', async () => {
    await openResults({}, SONG_A_PATH, SONG_A_PATH);

    expect(screen.getByText('These tracks are identical')).toBeOnTheScreen();
  });

  it('offers to delete a comparison whose result cannot be read', async () => {
    const phone = await createPhoneWithResult();
    const { results } = createCoreServices(phone).repositories;
    await results.deleteRecords(await results.listIds());
    await renderApp(phone);

    await pressButton(/^Paper Lanterns/);

    expect(
      await screen.findByText('This result cannot be read'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Delete comparison' }),
    ).toBeEnabled();
  });
});

describe('explanations', () => {
  it('explains the score', async () => {
    await openResults();

    await pressButton(/^Similarity score/);

    expect(screen.getByText(/^The score is an average/)).toBeOnTheScreen();
  });

  it('says how unusual a dimension is', async () => {
    await openResults();

    await pressButton(/^Melody:/);

    expect(
      screen.getByText('Closer than 97 of 100 unrelated pairs.'),
    ).toBeOnTheScreen();
  });

  it('says what a dimension counts for', async () => {
    await openResults();

    await pressButton(/^Melody:/);

    expect(
      screen.getByText('Counts for 35% of the average.'),
    ).toBeOnTheScreen();
  });

  it('says why a dimension of a hummed take was not measured', async () => {
    await openResults(HUMMED_RESULT);

    await pressButton('Harmony: not measured');

    expect(
      screen.getByText(/^An unaccompanied tune has no chords/),
    ).toBeOnTheScreen();
  });
});

describe('passages', () => {
  it('says when there are none', async () => {
    await openResults({ passages: [] });

    expect(screen.getByText('No matching passages')).toBeOnTheScreen();
  });

  it.each([
    ['its row', () => pressButton(/^Play passage 2: Chords · up 2 semitones/)],
    [
      'its time range in the summary',
      () => pressControl('link', 'Play the passage at 0:09–0:12'),
    ],
    [
      'its ribbon in the match map',
      () => touchChart(/^Match map/, 'match-map', 0.9),
    ],
  ])('opens a passage from %s', async (_, selectPassage) => {
    await openResults({ passages: SEPARATE_PASSAGES });

    await selectPassage();

    expect(await screen.findByText('Passage 2 of 2')).toBeOnTheScreen();
  });
});

describe('other-version check', () => {
  it('adds the check to a finished comparison', async () => {
    await openResults();

    await pressButton('Run the other-version check');

    expect(
      await screen.findByLabelText(/^Other version: \d+ out of 100/),
    ).toBeOnTheScreen();
  });

  it('reports a failed check beside the other results', async () => {
    await openResults({ coverCheckStatus: 'failed' });

    expect(
      screen.getByText('The other-version check could not run'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Harmony: 82 out of 100')).toBeOnTheScreen();
  });

  it('keeps the result when the audio for a later check is missing', async () => {
    const { fileStore } = await openResults();
    await fileStore.deleteAllFiles();

    await pressButton('Run the other-version check');

    expect(
      await screen.findByText(/is no longer on this phone/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Similarity score 71/)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('shows the new title on Home', async () => {
    await openResults();
    await editTitleOfSongB('  Late Boat ');

    await pressButton('Save');
    await pressButton('Back');

    expect(
      await screen.findByLabelText(/^Paper Lanterns and Late Boat,/),
    ).toBeOnTheScreen();
  });

  it('refuses a blank title', async () => {
    await openResults();

    await editTitleOfSongB('  ');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed title when saving fails', async () => {
    const { keyValueStore } = await openResults();
    await editTitleOfSongB('Late Boat');
    keyValueStore.setItem = () => Promise.reject(new StorageFullError());

    await pressButton('Save');

    expect(await screen.findByText('This phone is full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Song B')).toHaveDisplayValue('Late Boat');
  });

  it('keeps the typed title after a tap outside the sheet', async () => {
    await openResults();
    await editTitleOfSongB('Late Boat');

    await pressButton('Dismiss');
    await pressButton(/^Rename/);

    expect(screen.getByLabelText('Song B')).toHaveDisplayValue('Late Boat');
  });
});

it('shares the text report', async () => {
  const { shareSheet } = await openResults();

  await pressButton('Share');

  expect(shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Paper Lanterns and Night Ferry',
    message: formatReport('Paper Lanterns', 'Night Ferry', createResult()),
  });
});

it('deletes the comparison after confirmation and returns to Home', async () => {
  await openResults();

  await pressButton('Delete comparison');
  await pressButton('Delete');

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
});
