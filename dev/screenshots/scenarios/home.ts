import type { ComparisonSeed } from '../page/seedComparison';
import type { Scenario } from '../scenario';
import { suspendDecoding } from './steps';

const DAY_MS = 24 * 60 * 60 * 1000;

function createSeed(
  titleA: string,
  titleB: string,
  ageDays: number,
  fields: ComparisonSeed['comparison'],
): ComparisonSeed {
  const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return { titleA, titleB, comparison: { ...fields, createdAt } };
}

export const homeScenarios: Scenario[] = [
  {
    name: 'home-launch',
    async run({ page, launchApp, captureState }) {
      await page.evaluate(() => {
        window.akin.capabilities.keyValueStore.getAllKeys = () =>
          new Promise(() => {});
      });
      await launchApp();
      await captureState('loading');
    },
  },
  {
    name: 'home-first-launch',
    async run({ launchApp, waitForText, captureState }) {
      await launchApp();
      await waitForText('Compare your first two songs');
      await captureState('empty');
    },
  },
  {
    name: 'home-list',
    async run({ seedComparison, launchApp, waitForText, captureState }) {
      await seedComparison(
        createSeed('Demo 3', 'Tin Roof', 12, { status: 'analysing' }),
      );
      await seedComparison(
        createSeed('Paper Lanterns', 'Slow Orbit', 7, { score: 14 }),
      );
      await seedComparison(
        createSeed('Beat 14 (final mix)', 'Amber Static', 5, { score: 91 }),
      );
      await seedComparison(
        createSeed('Hummed idea', 'Glass Harbour', 1, { score: 38 }),
      );
      await seedComparison(
        createSeed('Paper Lanterns', 'Night Ferry', 0, { score: 71 }),
      );
      await launchApp();
      await waitForText('Demo 3');
      await captureState('scores');
    },
  },
  {
    name: 'home-rows',
    async run(context) {
      const { seedComparison, launchApp, pressButton, captureState } = context;
      await seedComparison(
        createSeed(
          'Paper Lanterns (2026 remaster, radio edit, vocal up 1 dB) FINAL v3',
          'The Night Ferry from Holyhead to Dún Laoghaire',
          400,
          { score: 100 },
        ),
      );
      await seedComparison(
        createSeed('Voice memo', 'Open Water', 3, {
          status: 'failed',
          errorCode: 'storage_full',
        }),
      );
      await seedComparison(
        createSeed('Demo 3', 'Tin Roof', 1, { status: 'analysing' }),
      );
      await seedComparison(
        createSeed('Second Winter', 'Slow Orbit', 0, { status: 'analysing' }),
      );
      await suspendDecoding(context);
      await launchApp();
      await pressButton(/^Second Winter/);
      await pressButton('Back');
      await captureState('running-failed-long-titles');
    },
  },
  {
    name: 'error',
    async run({ page, launchApp, waitForText, captureState }) {
      await page.evaluate(() => {
        window.akin.capabilities.keyValueStore.getAllKeys = () =>
          Promise.reject(new Error('Simulated read failure'));
        console.error = () => {};
      });
      await launchApp();
      await waitForText('Something went wrong');
      await captureState('boundary');
    },
  },
];
