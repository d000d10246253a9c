import {
  chooseSongFile,
  fillBothSlots,
  findScoreRing,
  suspendDecoding,
} from '@akin/test/app/comparisonSteps';
import { keepTake, startRecording } from '@akin/test/app/listeningSteps';
import {
  createTestCapabilities,
  pressButton,
  renderApp,
} from '@akin/test/app/renderApp';
import {
  createAudioFile,
  SONG_A_PATH,
  storeComparison,
} from '@akin/test/app/storedComparisons';
import { createSilence, createSine } from '@akin/test/audio/synthesis';
import { listStoredData } from '@akin/test/storage/listStoredData';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { StorageFullError } from '../../services/capabilities/storageFullError';

async function openNewComparison(phone = createTestCapabilities()) {
  await renderApp(phone);
  await pressButton('New comparison');
  return phone;
}

it('shows the length and format of a chosen file', async () => {
  await chooseSongFile(
    await openNewComparison(),
    'A',
    SONG_A_PATH,
    'Paper Lanterns',
  );

  expect(screen.getByText('0:12 · WAV')).toBeOnTheScreen();
});

it('asks only for the other song while one is importing', async () => {
  const phone = await openNewComparison();
  phone.filePicker.pickAudioFile = () => new Promise(() => {});

  await pressButton('Choose file for song A');

  expect(screen.getByText(/^Add song B to compare/)).toBeOnTheScreen();
});

it('leaves the slot empty when the picker is cancelled', async () => {
  await openNewComparison();

  await pressButton('Choose file for song A');

  await screen.findByRole('button', { name: 'Choose file for song A' });
  expect(screen.queryByRole('alert')).toBeNull();
});

it('plays the track of a filled slot', async () => {
  await chooseSongFile(
    await openNewComparison(),
    'A',
    SONG_A_PATH,
    'Paper Lanterns',
  );

  await pressButton('Play Paper Lanterns');

  expect(
    await screen.findByRole('button', { name: 'Pause Paper Lanterns' }),
  ).toBeOnTheScreen();
});

it.each([
  ['is under 10 seconds', () => createAudioFile(createSine(6))],
  ['is silent', () => createAudioFile(createSilence(11))],
  ['could not be read as audio', () => __filename],
])('names a file that %s', async (cause, createFile) => {
  const phone = await openNewComparison();
  phone.filePicker.queueFile(createFile(), 'Take #2.wav');

  await pressButton('Choose file for song A');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    `Track too short / unreadable / silent“Take #2.wav” ${cause}.`,
    { exact: false },
  );
});

it('has a separate message for a file over 15 minutes', async () => {
  const phone = await openNewComparison();
  jest
    .spyOn(phone.audioDecoder, 'probeDurationMs')
    .mockResolvedValue(16 * 60_000);
  phone.filePicker.queueFile(SONG_A_PATH);

  await pressButton('Choose file for song A');

  expect(await screen.findByText('Track too long')).toBeOnTheScreen();
});

it('keeps the other track when an import finds the disk full', async () => {
  const phone = await openNewComparison();
  await chooseSongFile(phone, 'A', SONG_A_PATH, 'Paper Lanterns');
  jest
    .spyOn(phone.filePicker, 'pickAudioFile')
    .mockRejectedValue(new StorageFullError());

  await pressButton('Choose file for song B');

  await screen.findByText('This phone is full');
  expect(screen.getByText('Paper Lanterns')).toBeOnTheScreen();
});

it('keeps both tracks when Compare finds the disk full', async () => {
  const phone = await renderApp();
  await fillBothSlots(phone);
  jest
    .spyOn(phone.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new StorageFullError());
  await pressButton('Compare');
  await screen.findByText('This phone is full');

  await pressButton('Compare');

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('allows comparing identical files, with a notice', async () => {
  const phone = await openNewComparison();

  await chooseSongFile(phone, 'A', SONG_A_PATH, 'Paper Lanterns');
  await chooseSongFile(phone, 'B', SONG_A_PATH, 'Copy');

  expect(screen.getByText('These tracks are identical')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare' })).toBeEnabled();
});

it('compares recent songs without decoding them again', async () => {
  const phone = createTestCapabilities();
  await storeComparison(phone);
  await openNewComparison(phone);
  suspendDecoding(phone);

  await pressButton('Use a recent song as song A');
  await pressButton('Night Ferry');
  await pressButton('Use a recent song as song B');
  await pressButton('Paper Lanterns');
  await pressButton('Compare');

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('removes a recording that a comparison keeps without a question', async () => {
  const phone = createTestCapabilities();
  const { services, trackA } = await storeComparison(phone);
  await services.repositories.tracks.updateRecord(trackA.id, { source: 'mic' });
  await openNewComparison(phone);
  await pressButton('Use a recent song as song A');
  await pressButton('Paper Lanterns');

  await pressButton('Remove song A');

  expect(screen.getByLabelText('Choose file for song A')).toBeOnTheScreen();
});

it('starts one comparison for a double tap', async () => {
  const phone = await renderApp();
  await fillBothSlots(phone);
  suspendDecoding(phone);
  const button = screen.getByRole('button', { name: 'Compare' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  const keys = await phone.keyValueStore.getAllKeys();
  expect(keys.filter(key => key.startsWith('comparison/'))).toHaveLength(1);
});

it('removes the chosen files when the user leaves', async () => {
  const phone = await renderApp();
  await fillBothSlots(phone);

  await pressButton('Back');

  await waitFor(async () => expect(await listStoredData(phone)).toEqual([]));
});

it('removes a file whose import ends after the user has left', async () => {
  const phone = await openNewComparison();
  const resumeDecoding = suspendDecoding(phone);
  phone.filePicker.queueFile(SONG_A_PATH, 'Demo.wav');
  await pressButton('Choose file for song A');
  await screen.findByText('Demo.wav');

  await pressButton('Back');
  resumeDecoding();

  await waitFor(async () => expect(await listStoredData(phone)).toEqual([]));
});

it('remembers the other-version toggle after a relaunch', async () => {
  const phone = await openNewComparison();
  await fireEventAsync.press(
    screen.getByRole('switch', { name: 'Other-version check', checked: false }),
  );
  await screen.unmountAsync();

  await openNewComparison(phone);

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

describe('with a new recording in slot B', () => {
  async function keepRecording() {
    const phone = await openNewComparison();
    phone.audioRecorder.takePath = SONG_A_PATH;
    await pressButton('Record song B');
    await startRecording(phone, 12_000);
    await pressButton('Stop');
    await keepTake();
    return phone;
  }

  it.each(['Back', 'Remove song B'])(
    'keeps it when the user declines after %s',
    async buttonName => {
      await keepRecording();

      await pressButton(buttonName);
      await pressButton('Keep it');

      expect(screen.getByText('0:12 · Recording')).toBeOnTheScreen();
    },
  );

  it.each(['Back', 'Remove song B'])(
    'deletes it when the user confirms after %s',
    async buttonName => {
      const phone = await keepRecording();

      await pressButton(buttonName);
      await pressButton('Discard');

      await waitFor(async () =>
        expect(await listStoredData(phone)).toEqual([]),
      );
    },
  );

  it('starts a comparison without a question', async () => {
    const phone = await keepRecording();
    await chooseSongFile(phone, 'A', SONG_A_PATH, 'Paper Lanterns');
    suspendDecoding(phone);

    await pressButton('Compare');

    expect(
      await screen.findByRole('heading', { name: 'Analysing' }),
    ).toBeOnTheScreen();
  });
});
