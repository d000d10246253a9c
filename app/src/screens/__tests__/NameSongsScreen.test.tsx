import {
  HUMMED_SONG_A,
  openConnectedResults,
} from '@akin/test/app/catalogueSteps';
import { suspendDecoding } from '@akin/test/app/comparisonSteps';
import { pressButton } from '@akin/test/app/renderApp';
import { setUpTestServer } from '@akin/test/server/testServer';
import { screen } from '@testing-library/react-native';

const SONG = { externalId: '1', title: 'Harbour Air', artist: 'The Low Tides' };

const server = setUpTestServer();
const identifySong = jest.fn();

beforeEach(() => {
  server.dependencies.catalogue.identifySong = identifySong
    .mockReset()
    .mockResolvedValue(SONG);
});

async function openNameSongs(result = {}) {
  const phone = await openConnectedResults(server, undefined, result);
  await pressButton('Name songs');
  await screen.findByText('Name these songs?');
  return phone;
}

it('sends nothing before consent', async () => {
  await openNameSongs();

  expect(screen.getByText(/will leave this phone/)).toBeOnTheScreen();
  expect(identifySong).not.toHaveBeenCalled();
});

it('says that a hummed take cannot be named', async () => {
  await openNameSongs(HUMMED_SONG_A);

  expect(
    screen.getByText(/recognises recordings, not humming/),
  ).toBeOnTheScreen();
});

it('shows that it is working', async () => {
  suspendDecoding(await openNameSongs());

  await pressButton('Send the fingerprints');

  expect(await screen.findByText('Looking them up')).toBeOnTheScreen();
});

it('shows a match beside a song that was not identified', async () => {
  identifySong.mockResolvedValueOnce(null);
  await openNameSongs();

  await pressButton('Send the fingerprints');

  expect(await screen.findByText('One song named')).toBeOnTheScreen();
  expect(screen.getByText('The Low Tides')).toBeOnTheScreen();
  expect(screen.getByText('Not identified')).toBeOnTheScreen();
});

it('adopts a matched title', async () => {
  await openNameSongs();
  await pressButton('Send the fingerprints');

  await pressButton('Use this title for Paper Lanterns');
  await screen.findByText('Using this title');
  await pressButton('Done');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Harbour Air and Night Ferry/ }),
  ).toBeOnTheScreen();
});

it('remembers matches without asking the server again', async () => {
  await openNameSongs();
  await pressButton('Send the fingerprints');
  await pressButton('Done');

  await pressButton('Name songs');

  expect(await screen.findByText('Both songs named')).toBeOnTheScreen();
  expect(identifySong).toHaveBeenCalledTimes(2);
});

it('names the songs on Retry once the connection is back', async () => {
  const { network } = await openNameSongs();
  network.setOnline(false);
  await pressButton('Send the fingerprints');
  await screen.findByText('Needs a connection');

  network.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByText('Both songs named')).toBeOnTheScreen();
});
