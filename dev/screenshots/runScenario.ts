import path from 'node:path';

import type { Browser, CDPSession, Page } from 'playwright-core';

import type { Scenario } from './scenario';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 21 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
/** Covers a fade, which also runs under reduced motion. */
const FADE_DURATION_MS = 350;
/** A resize reaches a chart through a layout event, a render and a redraw. */
const REDRAW_FRAME_COUNT = 6;

/** Runs `scenario` on a new, empty phone. Rejects if the page throws. */
export async function runScenario(
  scenario: Scenario,
  browser: Browser,
  pageUrl: string,
): Promise<void> {
  const page = await browser.newPage({
    viewport: LARGE_PHONE.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  const pageErrors: Error[] = [];
  page.setDefaultTimeout(90_000);
  page.on('pageerror', error => pageErrors.push(error));
  page.on(
    'console',
    message => message.type() === 'error' && console.error(message.text()),
  );

  async function loadPage(): Promise<void> {
    await page.goto(pageUrl);
    await page.waitForFunction(() => 'akin' in window);
  }

  try {
    await emulatePhone(page, session, LARGE_PHONE);
    // tsx wraps named functions in `__name`, also those that `page.evaluate` sends to the page.
    await page.addInitScript('window.__name = target => target');
    await page.addInitScript(cacheMediaQueryResults);
    await loadPage();
    await scenario.run({
      page,
      seedComparison: seed =>
        page.evaluate(value => window.akin.seedComparison(value), seed),
      launchApp: () => page.evaluate(() => window.akin.launchApp()),
      closeApp: loadPage,
      pressButton: name =>
        page.getByRole('button', { name, exact: true }).last().click(),
      waitForText: text =>
        page.getByText(text).filter({ visible: true }).first().waitFor(),
      captureState: stateName =>
        captureState(page, session, `${scenario.name}-${stateName}`),
    });
  } catch (error) {
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${scenario.name}.failure.png`),
    });
    pageErrors.push(error as Error);
  }
  await page.close();
  if (pageErrors.length > 0) {
    throw pageErrors[0];
  }
}

/**
 * Runs in the page. Chromium skips the change event of a media query that is
 * read between the change and the next frame, as a render in progress does.
 */
function cacheMediaQueryResults(): void {
  const createQuery = window.matchMedia.bind(window);
  window.matchMedia = text => {
    const query = createQuery(text);
    let { matches } = query;
    query.addEventListener('change', event => (matches = event.matches));
    return Object.defineProperty(query, 'matches', { get: () => matches });
  };
}

async function emulatePhone(
  page: Page,
  session: CDPSession,
  { viewport, insets }: typeof LARGE_PHONE,
): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Ends on the large phone in the light scheme, where the scenario continues. */
async function captureState(
  page: Page,
  session: CDPSession,
  name: string,
): Promise<void> {
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, session, phone);
    await page.waitForTimeout(FADE_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(async frameCount => {
        for (let index = 0; index < frameCount; index++) {
          await new Promise(requestAnimationFrame);
        }
      }, REDRAW_FRAME_COUNT);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}.${phone.viewport.width}.${colorScheme}.png`,
        ),
      });
    }
  }
  console.log(name);
}
