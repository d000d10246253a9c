import { FIXED_MATCHES } from '@akin/dev/server/fixedCatalogue';
import {
  findResults,
  giveConsent,
  HUMMED_SONG_A,
  listSavedChecks,
  openCheckForm,
  openConnectedResults,
  startSearch,
} from '@akin/test/app/catalogueSteps';
import { chooseSongFile } from '@akin/test/app/comparisonSteps';
import {
  completeSignIn,
  createConnectedPhone,
} from '@akin/test/app/connectedPhone';
import { pressControl, startRecording } from '@akin/test/app/listeningSteps';
import { pressButton, renderApp } from '@akin/test/app/renderApp';
import {
  createAudioFile,
  SONG_A_PATH,
  SONG_B_PATH,
} from '@akin/test/app/storedComparisons';
import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import { synthesiseSong } from '@akin/test/audio/synthesis';
import {
  setUpServerWithWorker,
  signInWithBalance,
} from '@akin/test/server/checkServer';
import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { StorageFullError } from '../../services/capabilities/storageFullError';

const server = setUpServerWithWorker();

function createHummedTakeFile() {
  const { melody, durationSeconds } = SONG_IN_A_MINOR;
  return createAudioFile(synthesiseSong({ melody, durationSeconds }));
}

async function openSingleCheckForm(filePath: string) {
  const phone = await createConnectedPhone(
    server,
    await signInWithBalance(server, 1),
  );
  await renderApp(phone);
  await pressButton('Check one song');
  await chooseSongFile(phone, 'single', filePath, 'Demo');
  return phone;
}

describe('the form', () => {
  it('shows the catalogue size, the cost and the balance', async () => {
    server.dependencies.catalogue.countSongs = async () => 48_210;

    await openCheckForm(server, 4);

    for (const text of ['48,210 songs', '1 check', '4 checks']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('disables the search until the user consents', async () => {
    await openCheckForm(server);

    expect(
      screen.getByRole('button', { name: 'Search for 1 check' }),
    ).toBeDisabled();
  });

  it('asks for consent again for the other song', async () => {
    await openCheckForm(server);
    await giveConsent();

    await pressControl('tab', 'Song B');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('leads a signed-out user through Sign in and back', async () => {
    const user = await signInWithBalance(server, 3);
    await openConnectedResults(server);
    await pressButton(/^Catalogue check/);

    await pressButton('Sign in');
    await completeSignIn(server, user.email);

    expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
  });

  it('leads to Account when no checks are left', async () => {
    await openCheckForm(server, 0);

    await pressButton('Get checks');

    expect(
      await screen.findByRole('button', { name: /^Buy 10 checks/ }),
    ).toBeOnTheScreen();
  });

  it('says so when another phone has spent the last check', async () => {
    const { user } = await openCheckForm(server, 1);
    await giveConsent();
    await server.reserveChecks(user.userId, 1);

    await pressButton('Search for 1 check');

    expect(await screen.findByText('No checks left')).toBeOnTheScreen();
  });

  it('offers no search of an empty catalogue', async () => {
    server.dependencies.catalogue.countSongs = async () => 0;

    await openCheckForm(server);

    expect(
      screen.queryByRole('button', { name: 'Search for 1 check' }),
    ).toBeNull();
  });

  it('warns about the hummed take of a comparison', async () => {
    await openCheckForm(server, 1, HUMMED_SONG_A);

    expect(screen.getByText('This sounds hummed')).toBeOnTheScreen();
  });

  it('warns about a hummed take that has no comparison', async () => {
    await openSingleCheckForm(createHummedTakeFile());

    expect(await screen.findByText('This sounds hummed')).toBeOnTheScreen();
  });

  it('asks before Back deletes a new recording', async () => {
    const phone = await renderApp(await createConnectedPhone(server));
    phone.audioRecorder.takePath = createHummedTakeFile();
    await pressButton('Check one song');
    await pressButton('Record your song');
    await startRecording(phone, 12_000);
    await pressButton('Stop');
    await pressButton('Keep');
    await screen.findByText('This sounds hummed');

    await pressButton('Back');

    expect(screen.getByText('Discard your recording?')).toBeOnTheScreen();
  });

  it('opens on Retry once the connection is back', async () => {
    const { network } = await openConnectedResults(server);
    network.setOnline(false);
    await pressButton(/^Catalogue check/);
    await screen.findByText('Needs a connection');

    network.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('7 songs')).toBeOnTheScreen();
  });
});

describe('starting a check', () => {
  it('uploads the chosen song', async () => {
    let uploadedAudio = Buffer.alloc(0);
    server.dependencies.catalogue.searchSongs = async audioPath => {
      uploadedAudio = readFileSync(audioPath);
      return [...FIXED_MATCHES];
    };
    await openCheckForm(server);

    await pressControl('tab', 'Song B');
    await startSearch();
    await findResults();

    expect(uploadedAudio.equals(readFileSync(SONG_B_PATH))).toBe(true);
  });

  it('starts one check on a double tap', async () => {
    const { phone, user } = await openCheckForm(server, 5);
    await giveConsent();
    const button = await screen.findByRole('button', {
      name: 'Search for 1 check',
      disabled: false,
    });

    fireEvent.press(button);
    fireEvent.press(button);
    await findResults();

    expect(await listSavedChecks(phone)).toHaveLength(1);
    expect(await user.getAccount()).toMatchObject({ checkBalance: 4 });
  });

  it('keeps a song from Home through a lost connection', async () => {
    const { network } = await openSingleCheckForm(SONG_A_PATH);
    await screen.findByText('7 songs');
    network.setOnline(false);
    await startSearch();
    await screen.findByText('Needs a connection');

    network.setOnline(true);
    await pressButton('Retry');

    expect(await findResults()).toHaveTextContent(/Demo/);
  });

  it('reuses the last check when it was reserved but could not be saved', async () => {
    const { phone } = await openCheckForm(server, 1);
    const setItem = jest.spyOn(phone.keyValueStore, 'setItem');
    setItem.mockRejectedValueOnce(new StorageFullError());
    await startSearch();
    await screen.findByText('This phone is full');

    await pressButton('Retry');

    expect(await findResults()).toBeOnTheScreen();
  });
});

it('offers the same song again after a refund', async () => {
  jest
    .spyOn(server.dependencies.catalogue, 'searchSongs')
    .mockRejectedValueOnce(new Error('Search failed'));
  await openSingleCheckForm(SONG_A_PATH);
  await startSearch();

  await pressButton('Try again');
  await startSearch();

  expect(await findResults()).toHaveTextContent(/Demo/);
});
