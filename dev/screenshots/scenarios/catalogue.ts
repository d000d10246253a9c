import type { CatalogueMatch } from '@akin/server';

import { FIXED_MATCHES } from '../../server/fixedCatalogue';
import type { Scenario } from '../scenario';
import {
  createServerScenario,
  type ServerScenarioContext,
} from '../serverScenario';
import { createFullResults } from './fullResults';
import { openResults } from './openResults';
import { chooseFile, readExampleFile } from './steps';

function createDeferred<Value>(): {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
} {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(
    resolvePromise => (resolve = resolvePromise),
  );
  return { promise, resolve };
}

async function buyPack({
  pressButton,
  waitForText,
}: ServerScenarioContext): Promise<void> {
  await pressButton('Get checks');
  await pressButton(/^Buy 10 checks, /);
  await pressButton(/^Pay /);
  await waitForText('10 checks added');
  await pressButton('Back');
}

async function startSearch({
  page,
  pressButton,
}: ServerScenarioContext): Promise<void> {
  await page.getByRole('checkbox').click();
  await pressButton('Search for 1 check');
}

const nameSongsScenario = createServerScenario('name-songs', async context => {
  const { pressButton, waitForText, captureState, setOnline } = context;
  const { catalogue } = context.server.dependencies;
  await openResults(context);
  await pressButton('Name songs');
  await captureState('consent');

  const response = createDeferred<null>();
  catalogue.identifySong = () => response.promise;
  await pressButton('Send the fingerprints');
  await captureState('working');

  response.resolve(null);
  await waitForText('Neither song named');
  await captureState('not-identified');

  await pressButton('Done');
  await pressButton('Name songs');
  setOnline(false);
  await pressButton('Send the fingerprints');
  await waitForText('Needs a connection');
  await captureState('offline');

  const songs = [FIXED_MATCHES[1]];
  catalogue.identifySong = async () => songs.pop() ?? null;
  setOnline(true);
  await pressButton('Retry');
  await waitForText('One song named');
  await captureState('matched');
});

const hummedTakeScenario = createServerScenario(
  'catalogue-hummed-take',
  async context => {
    await openResults(
      context,
      ({ trackA }) => ({ trackA: { ...trackA, isSoloMelody: true } }),
      'Hummed idea',
    );
    await context.pressButton('Name songs');
    await context.captureState('name-songs');

    await context.pressButton('Back');
    await context.pressButton(/^Catalogue check/);
    await context.waitForText('7 songs');
    await context.captureState('check');
  },
);

const checkScenario = createServerScenario('catalogue-check', async context => {
  const { page, pressButton, waitForText, captureState, setOnline } = context;
  const { catalogue } = context.server.dependencies;
  await openResults(context);
  setOnline(false);
  await pressButton(/^Catalogue check/);
  await waitForText('Needs a connection');
  await captureState('offline');

  setOnline(true);
  await pressButton('Retry');
  await waitForText('7 songs');
  await captureState('signed-out');

  await pressButton('Sign in');
  await context.completeSignIn();
  await captureState('no-checks-left');

  await buyPack(context);
  await captureState('consent');

  await page.evaluate(() => {
    const { fileTransfer } = window.akin.capabilities;
    const { uploadFile } = fileTransfer;
    fileTransfer.uploadFile = ({ onProgress, signal }) => {
      fileTransfer.uploadFile = uploadFile;
      onProgress(0.4);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    };
  });
  await startSearch(context);
  await waitForText('40%');
  await captureState('uploading');

  const search = createDeferred<[]>();
  catalogue.searchSongs = () => search.promise;
  await pressButton('Cancel');
  await startSearch(context);
  await waitForText('Comparing songs');
  await captureState('searching');

  search.resolve([]);
  await waitForText('Check refunded');
  await captureState('refunded');

  await pressButton('Back');
  await pressButton('Back');
  await captureState('on-home');
});

const resultsScenario = createServerScenario(
  'catalogue-results',
  async context => {
    const { page, pressButton, waitForText, captureState, setOnline } = context;
    const { catalogue } = context.server.dependencies;
    const chooseSong = (): Promise<void> =>
      chooseFile(context, 'single', readExampleFile('a', 'County Down.mp3'));
    await context.launchApp();
    await pressButton('Check one song');
    await pressButton('Sign in');
    await context.completeSignIn();
    await buyPack(context);
    await captureState('choosing-one-song');

    await chooseSong();
    await page.getByRole('checkbox').waitFor();
    await captureState('one-song-chosen');

    await startSearch(context);
    await waitForText('Harbour Air');
    await captureState('list');

    setOnline(false);
    await pressButton(/^Play Harbour Air/);
    await waitForText('Needs a connection');
    await captureState('preview-failed');

    setOnline(true);
    await pressButton('Retry');
    await waitForText(/^0:0[3-9] /);
    await captureState('preview-playing');

    await page.evaluate(() => {
      window.akin.capabilities.fileTransfer.downloadBytes = () =>
        new Promise(() => {});
    });
    await pressButton(/^Play Glass Harbour/);
    await captureState('preview-loading');

    await pressButton('Compare closely');
    await captureState('downloading');

    await pressButton('Delete check');
    await captureState('delete');

    async function searchFromHome(matches: CatalogueMatch[]): Promise<void> {
      catalogue.searchSongs = async () => matches;
      await pressButton('Check one song');
      await chooseSong();
      await startSearch(context);
      await waitForText('Harbour Air');
    }

    await pressButton('Delete');
    await searchFromHome(
      FIXED_MATCHES.map(match => ({
        ...match,
        similarity: Math.round(match.similarity / 4),
      })),
    );
    await captureState('none-found');

    await pressButton('Back');
    await searchFromHome(createFullResults(86, 38));
    await captureState('one-above-chance');

    await pressButton('Back');
    await searchFromHome(createFullResults(44, 38));
    await captureState('none-above-chance');
  },
);

export const catalogueScenarios: Scenario[] = [
  nameSongsScenario,
  hummedTakeScenario,
  checkScenario,
  resultsScenario,
];
