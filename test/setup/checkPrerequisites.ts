// Runs before `npm test`, so that a missing program is named once instead of failing many tests.
import { runFfmpegProgram } from '@akin/engine-node';
import { createTemporaryDatabase } from '@akin/server';

import { launchChromium } from '../../dev/preview/launchChromium';

const checks = [
  runFfmpegProgram('ffmpeg', ['-version']),
  launchChromium().then(browser => browser.close()),
  createTemporaryDatabase().then(database => database.drop()),
];

for (const check of checks) {
  check.catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
