import path from 'node:path';

import { launchChromium } from '@akin/dev/preview/launchChromium';
import { serveBuiltPage } from '@akin/dev/preview/serveBuiltPage';
import type { Browser } from 'playwright-core';

import { SONG_IN_A_MINOR } from '../audio/arrangements';
import { createTemporaryDirectory, writeAudioFile } from '../audio/audioFiles';
import { synthesiseSong } from '../audio/synthesis';

const TIMEOUT_MS = 240_000;

const directory = createTemporaryDirectory();
const songPath = writeAudioFile(
  path.join(directory, 'song.wav'),
  synthesiseSong(SONG_IN_A_MINOR),
);
const hummedTunePath = writeAudioFile(
  path.join(directory, 'tune.wav'),
  synthesiseSong({
    durationSeconds: 16,
    melody: SONG_IN_A_MINOR.melody,
    transposeSemitones: -2,
    seed: 5,
  }),
);

let server: Awaited<ReturnType<typeof serveBuiltPage>>;
let browser: Browser;

beforeAll(async () => {
  server = await serveBuiltPage(
    require.resolve('@akin/dev/screenshots/page/index.html'),
  );
  browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${hummedTunePath}`,
  ]);
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

/** Runs in the page. Sets `data-audible` on the body once the passage player makes a sound. */
function monitorAudioOutput() {
  const { audioOutput } = window.akin.capabilities;
  const { openSession } = audioOutput;
  audioOutput.openSession = async () => {
    const session = await openSession();
    const context = session.context as AudioContext;
    const analyser = new AnalyserNode(context);
    analyser.connect(context.destination);
    Object.defineProperty(context, 'destination', { value: analyser });
    const samples = new Float32Array(analyser.fftSize);
    setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      if (Math.max(...samples) > 0.05) {
        document.body.dataset.audible = '';
      }
    }, 100);
    return session;
  };
}

it(
  'takes a tune from the microphone through Keep and Compare to an audible passage',
  async () => {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(TIMEOUT_MS / 2);
    const pressButton = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).first().click();
    await page.goto(server.url);
    await page.waitForFunction(() => 'akin' in window);
    await page.evaluate(monitorAudioOutput);
    await page.evaluate(() => window.akin.launchApp());

    await pressButton('New comparison');
    await pressButton('Record song A');
    await pressButton('Start');
    await page
      .getByRole('timer')
      .filter({ hasText: /0:(1[4-9]|[2-5]\d)/ })
      .waitFor();
    await pressButton('Stop');
    await pressButton('Keep');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton('Choose file for song B'),
    ]);
    await chooser.setFiles(songPath);
    await pressButton('Compare');
    await pressButton(/^Play passage \d+: Melody/);

    await page.locator('body[data-audible]').waitFor();
    expect(await page.getByText(/^B is \d/).textContent()).toContain(
      '2 semitones higher (+2)',
    );
  },
  TIMEOUT_MS,
);
