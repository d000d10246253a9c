import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '@akin/dev/preview/launchChromium';
import { serveBuiltPage } from '@akin/dev/preview/serveBuiltPage';
import { runScenario } from '@akin/dev/screenshots/runScenario';
import type { Scenario, ScenarioContext } from '@akin/dev/screenshots/scenario';
import { chooseFile } from '@akin/dev/screenshots/scenarios/steps';
import type { Browser } from 'playwright-core';

import { SONG_IN_A_MINOR } from '../audio/arrangements';
import { createTemporaryDirectory, writeAudioFile } from '../audio/audioFiles';
import { synthesiseSong } from '../audio/synthesis';

const directory = createTemporaryDirectory();
const samples = synthesiseSong(SONG_IN_A_MINOR);

let server: Awaited<ReturnType<typeof serveBuiltPage>>;
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
  server = await serveBuiltPage(
    require.resolve('@akin/dev/screenshots/page/index.html'),
  );
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

function runInChromium(run: Scenario['run']) {
  return runScenario({ name: 'main-flow', run }, browser, server.url);
}

function encodeSong(name: string) {
  const buffer = readFileSync(
    writeAudioFile(path.join(directory, name), samples),
  );
  return { name, mimeType: 'application/octet-stream', buffer };
}

/** Compares two encodings of one song, and returns the score on Results. */
async function compareFiles(
  context: ScenarioContext,
  fileNameA: string,
  fileNameB: string,
) {
  await context.launchApp();
  await context.pressButton('New comparison');
  await chooseFile(context, 'A', encodeSong(fileNameA));
  await chooseFile(context, 'B', encodeSong(fileNameB));
  await context.pressButton('Compare');
  const scoreLabel = await context.page
    .getByLabel(/^Similarity score/)
    .getAttribute('aria-label');
  return Number(scoreLabel!.match(/\d+/));
}

it('scores an MP3 against an M4A file of the same song at 90 or more', () =>
  runInChromium(async context => {
    expect(
      await compareFiles(context, 'Demo.mp3', 'Master.m4a'),
    ).toBeGreaterThanOrEqual(90);
  }));

it('lists a comparison of a WAV and a FLAC file on Home after a relaunch', () =>
  runInChromium(async context => {
    const score = await compareFiles(context, 'Café #1.WAV', '100% 🎸.flac');

    await context.closeApp();
    await context.launchApp();

    const row = context.page.getByRole('button', { name: /^Café/ });
    expect(await row.getAttribute('aria-label')).toContain(
      `Café #1 and 100% 🎸, score ${score},`,
    );
  }));
