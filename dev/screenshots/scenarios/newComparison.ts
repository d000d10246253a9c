import { execFileSync } from 'node:child_process';

import type { Scenario } from '../scenario';
import { chooseFile, readExampleFile, suspendDecoding } from './steps';

/** Each `source` is an ffmpeg filter that generates the file. */
const REFUSED_FILES = [
  {
    stateName: 'too-short',
    name: 'Intro sting.mp3',
    source: 'sine=d=4',
    text: 'is under 10 seconds',
  },
  {
    stateName: 'too-long',
    name: 'Live set.mp3',
    source: 'sine=d=960:r=8000',
    text: 'is over 15 minutes',
  },
  {
    stateName: 'silent',
    name: 'Bounce 7.mp3',
    source: 'anullsrc=d=12',
    text: 'is silent',
  },
];

export const newComparisonScenarios: Scenario[] = [
  {
    name: 'new-comparison-slots',
    async run(context) {
      const { page, launchApp, pressButton, waitForText, captureState } =
        context;
      await context.seedComparison({
        titleA: 'Hummed idea',
        titleB: 'Glass Harbour',
        comparison: { score: 38 },
      });
      await launchApp();
      await pressButton('New comparison');
      await captureState('empty');

      await chooseFile(
        context,
        'A',
        readExampleFile('a', 'Paper Lanterns.mp3'),
      );
      await waitForText('Add song B');
      await captureState('one');

      await pressButton('Use a recent song as song B');
      await waitForText('Glass Harbour');
      await captureState('recent-songs');

      await pressButton('Glass Harbour');
      await page.getByRole('switch').click();
      await captureState('both');

      await pressButton('Remove song B');
      await chooseFile(
        context,
        'B',
        readExampleFile('a', 'Paper Lanterns copy.mp3'),
      );
      await waitForText('identical');
      await captureState('identical');

      await pressButton('Remove song A');
      await suspendDecoding(context);
      await chooseFile(context, 'A', readExampleFile('b', 'Night Ferry.mp3'));
      await captureState('importing');
    },
  },
  {
    name: 'new-comparison-error',
    async run(context) {
      const { page, launchApp, pressButton, waitForText, captureState } =
        context;
      await launchApp();
      await pressButton('New comparison');

      for (const { stateName, name, source, text } of REFUSED_FILES) {
        const buffer = execFileSync(
          'ffmpeg',
          `-v error -f lavfi -i ${source} -f mp3 pipe:1`.split(' '),
        );
        await chooseFile(context, 'A', {
          name,
          mimeType: 'audio/mpeg',
          buffer,
        });
        await waitForText(text);
        await captureState(stateName);
      }

      await chooseFile(context, 'A', {
        name: 'Lyrics.mp3',
        mimeType: 'audio/mpeg',
        buffer: Buffer.from('Verse one'),
      });
      await waitForText('could not be read');
      await captureState('unreadable');

      await page.evaluate(() => window.akin.simulateFullDisk());
      await chooseFile(
        context,
        'A',
        readExampleFile('a', 'Paper Lanterns.mp3'),
      );
      await waitForText('This phone is full');
      await captureState('storage-full');
    },
  },
];
