import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { launchChromium } from '@akin/dev/preview/launchChromium';
import type { Browser } from 'playwright-core';

import { createTemporaryDirectory } from '../audio/audioFiles';

/** No PostgreSQL socket exists in an empty directory. */
const UNREACHABLE_DATABASE_URL = `postgres:///akin?host=${createTemporaryDirectory()}`;

let developmentProcess: ChildProcess;
let browser: Browser;

afterAll(async () => {
  developmentProcess.kill();
  await browser.close();
});

async function readPreviewUrl({ stdout }: ChildProcess) {
  for await (const line of createInterface(stdout!)) {
    if (line.startsWith('Preview: ')) {
      return line.slice('Preview: '.length);
    }
  }
  throw new Error('dev/start.ts exited without printing the preview address');
}

it('serves the preview from npm run dev without a database', async () => {
  developmentProcess = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('@akin/dev/start')],
    {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        DATABASE_URL: UNREACHABLE_DATABASE_URL,
      },
    },
  );
  browser = await launchChromium();
  const page = await browser.newPage();
  page.setDefaultTimeout(110_000);

  await page.goto(await readPreviewUrl(developmentProcess), {
    waitUntil: 'commit',
  });

  const heading = page.frameLocator('iframe').getByRole('heading').nth(1);
  expect(await heading.textContent()).toBe('Compare your first two songs');
});
