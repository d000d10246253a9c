import { createFullResults } from '@akin/dev/screenshots/scenarios/fullResults';
import { FIXED_MATCHES } from '@akin/dev/server/fixedCatalogue';
import {
  listSavedChecks,
  openCheckForm,
  startSearch,
} from '@akin/test/app/catalogueSteps';
import { findScoreRing } from '@akin/test/app/comparisonSteps';
import { relaunchApp } from '@akin/test/app/connectedPhone';
import { pressButton, type TestCapabilities } from '@akin/test/app/renderApp';
import { SONG_B_PATH } from '@akin/test/app/storedComparisons';
import { setUpServerWithWorker } from '@akin/test/server/checkServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';

import { createServices } from '../../services/createServices';

const server = setUpServerWithWorker();

async function openCatalogueResults() {
  const { phone, user } = await openCheckForm(server);
  await startSearch();
  await screen.findByText('Harbour Air');
  return { phone, user };
}

async function playFirstPreview({ audioPlayer }: TestCapabilities) {
  await pressButton(/^Play Harbour Air/);
  await waitFor(() => expect(audioPlayer.playingUri).not.toBeNull());
}

it('lists each song with its artist and similarity', async () => {
  await openCatalogueResults();

  expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(7);
  expect(
    screen.getByRole('button', {
      name: 'Play Glass Harbour by Northline, similarity 64, High',
    }),
  ).toBeOnTheScreen();
});

it('leads with "Nothing close found" when every result is Low', async () => {
  server.dependencies.catalogue.searchSongs = async () => [
    { ...FIXED_MATCHES[0], similarity: 24 },
  ];

  await openCatalogueResults();

  expect(screen.getByText('Nothing close found')).toBeOnTheScreen();
});

describe('in a catalogue where many songs score 40', () => {
  function openWithTopSimilarity(topSimilarity: number) {
    server.dependencies.catalogue.searchSongs = async () =>
      createFullResults(topSimilarity, 40);
    return openCatalogueResults();
  }

  it('counts only the song that stands out', async () => {
    await openWithTopSimilarity(90);

    expect(screen.getByText(/^1 song like/)).toBeOnTheScreen();
  });

  it('says that the other songs could be chance', async () => {
    await openWithTopSimilarity(90);

    expect(screen.getByText('Could be chance')).toBeOnTheScreen();
  });

  it('leads with "No song stands out" when chance explains every score', async () => {
    await openWithTopSimilarity(42);

    expect(screen.getByText('No song stands out')).toBeOnTheScreen();
  });
});

it('lists the results on Home above the older comparison, and opens them offline', async () => {
  const { phone } = await openCatalogueResults();
  phone.network.setOnline(false);

  await relaunchApp(phone);
  await waitFor(() =>
    expect(screen.getAllByText('Paper Lanterns')).toHaveLength(2),
  );
  expect(
    screen.getAllByRole('button', { name: /^Paper Lanterns/ })[0],
  ).toHaveTextContent(/Catalogue check/);
  await pressButton(/^Paper Lanterns Catalogue check/);

  expect(await screen.findByText('Harbour Air')).toBeOnTheScreen();
});

it('keeps the song when its comparison is deleted', async () => {
  const { phone } = await openCatalogueResults();
  const { comparisonService, repositories, storageCleaner } =
    createServices(phone);
  const [comparisonId] = await repositories.comparisons.listIds();

  await comparisonService.deleteComparison(comparisonId);
  await storageCleaner.removeUnusedData();

  const [{ trackId }] = await listSavedChecks(phone);
  expect(await repositories.tracks.listIds()).toEqual([trackId]);
});

describe('a preview', () => {
  it('shows that it is loading', async () => {
    const { phone } = await openCatalogueResults();
    phone.fileTransfer.downloadBytes = () => new Promise(() => {});

    await pressButton(/^Play Harbour Air/);

    expect(await screen.findByText('Loading…')).toBeOnTheScreen();
  });

  it('shows its position while it plays', async () => {
    const { phone } = await openCatalogueResults();
    await playFirstPreview(phone);

    await act(async () =>
      phone.audioPlayer.listener.onProgress({
        positionMs: 12_500,
        durationMs: 30_000,
      }),
    );

    expect(await screen.findByText('0:12 / 0:30')).toBeOnTheScreen();
  });

  it('gives way to the next preview', async () => {
    const { phone } = await openCatalogueResults();
    await playFirstPreview(phone);

    await pressButton(/^Play Glass Harbour/);

    await screen.findByRole('button', { name: /^Pause Glass Harbour/ });
    expect(screen.getAllByRole('button', { name: /^Pause / })).toHaveLength(1);
  });

  it('plays on Retry once the connection is back', async () => {
    const { phone } = await openCatalogueResults();
    phone.network.setOnline(false);
    await pressButton(/^Play Harbour Air/);
    await screen.findByText('Needs a connection');

    phone.network.setOnline(true);
    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: /^Pause Harbour Air/ }),
    ).toBeOnTheScreen();
  });
});

describe('Compare closely', () => {
  it('shows that the preview is downloading', async () => {
    const { phone } = await openCatalogueResults();
    phone.fileTransfer.downloadBytes = () => new Promise(() => {});
    await pressButton(/^Play Harbour Air/);

    await pressButton('Compare closely');

    expect(await screen.findByText('Downloading…')).toBeOnTheScreen();
  });

  it('compares the song with the preview as track B', async () => {
    server.dependencies.catalogue.readPreview = () => readFile(SONG_B_PATH);
    const { phone } = await openCatalogueResults();
    await playFirstPreview(phone);

    await pressButton('Compare closely');
    await findScoreRing();

    const { comparisons, tracks } = createServices(phone).repositories;
    const [{ trackAId, trackBId }] = await comparisons.getRecords(
      await comparisons.listIds(),
    );
    expect(await tracks.getRecords([trackAId, trackBId])).toMatchObject([
      { title: 'Paper Lanterns' },
      { title: 'Harbour Air', source: 'catalogue_preview' },
    ]);
  });
});

describe('deleting', () => {
  it('keeps the results unless the user confirms', async () => {
    const { phone } = await openCatalogueResults();

    await pressButton('Delete check');
    await pressButton('Keep');

    expect(await listSavedChecks(phone)).toHaveLength(1);
  });

  it('removes the results from the phone and the server, with their previews', async () => {
    const { phone, user } = await openCatalogueResults();
    await playFirstPreview(phone);
    const [{ serverId }] = await listSavedChecks(phone);

    await pressButton('Delete check');
    await pressButton('Delete');

    await waitFor(async () => {
      expect(await listSavedChecks(phone)).toEqual([]);
      expect(await phone.fileStore.listFiles('previews')).toEqual([]);
      expect(
        await user.sendRequest('GET', `/catalogue/checks/${serverId}`),
      ).toMatchObject({ status: 404 });
    });
  });
});
