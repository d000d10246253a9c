import path from 'node:path';

import { launchChromium } from '@akin/dev/preview/launchChromium';
import { serveBuiltPage } from '@akin/dev/preview/serveBuiltPage';
import type { Browser, Page } from 'playwright-core';

import { createBurst } from '../audio/clips';
import {
  measureCentroidMs,
  measureFrequencyHz,
  sliceSeconds,
} from '../audio/measurements';
import { createSine } from '../audio/synthesis';
import type { OverlayRequest } from './mixerPage/main';

const FREQUENCY_A_HZ = 440;

let server: Awaited<ReturnType<typeof serveBuiltPage>>;
let browser: Browser;
let page: Page;

beforeAll(async () => {
  server = await serveBuiltPage(path.join(__dirname, 'mixerPage/index.html'));
  browser = await launchChromium();
  page = await browser.newPage();
  await page.goto(server.url);
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

/** Renders the mixer offline, with the pitch shifter of the preview. */
function renderOverlay(request: OverlayRequest) {
  return page.evaluate(value => window.renderOverlay(value), request);
}

/** Returns how far B sounds from A, in cents. */
async function measurePitchOfB(
  passage: OverlayRequest['passage'],
  isKeyMatched: boolean,
) {
  const samples = {
    A: createSine(3, FREQUENCY_A_HZ),
    B: createSine(
      3 / passage.speedRatio,
      FREQUENCY_A_HZ * 2 ** (passage.pitchShiftSemitones / 12),
    ),
  };
  const output = await renderOverlay({
    samples,
    passage,
    settings: { balance: 1, isKeyMatched },
  });
  return (
    1200 *
    Math.log2(measureFrequencyHz(sliceSeconds(output, 1, 2.5)) / FREQUENCY_A_HZ)
  );
}

describe.each([
  { pitchShiftSemitones: 3, speedRatio: 1 },
  { pitchShiftSemitones: -2.3, speedRatio: 1.2 },
  { pitchShiftSemitones: 5, speedRatio: 0.85 },
])(
  'B shifted by $pitchShiftSemitones semitones at speed $speedRatio',
  passage => {
    it('sounds within 10 cents of A with Match key on', async () => {
      expect(Math.abs(await measurePitchOfB(passage, true))).toBeLessThan(10);
    });

    it('stays within 10 cents of its own pitch with Match key off', async () => {
      const errorCents =
        (await measurePitchOfB(passage, false)) -
        100 * passage.pitchShiftSemitones;

      expect(Math.abs(errorCents)).toBeLessThan(10);
    });

    it('sounds within 10 ms of A near the end of the passage', async () => {
      const samples = {
        A: createBurst(4, 0.9),
        B: createBurst(4 / passage.speedRatio, 0.9),
      };

      const outputA = await renderOverlay({
        samples,
        passage,
        settings: { balance: 0 },
      });
      const outputB = await renderOverlay({
        samples,
        passage,
        settings: { balance: 1 },
      });

      expect(
        Math.abs(measureCentroidMs(outputA) - measureCentroidMs(outputB)),
      ).toBeLessThan(10);
    });
  },
);
