import type { Scenario, ScenarioContext } from '../scenario';
import { suspendDecoding } from './steps';

const LATER_STAGE_LABELS = [
  'Features',
  'Harmony',
  'Melody',
  'Rhythm',
  'Timbre',
  'Shared audio',
  'Cover model',
];

async function launchWithInterruptedComparison({
  seedComparison,
  launchApp,
}: ScenarioContext): Promise<void> {
  await seedComparison({
    titleA: 'Paper Lanterns',
    titleB: 'Night Ferry',
    comparison: { status: 'analysing', coverCheck: true },
  });
  await launchApp();
}

/**
 * Runs in the page. The engine yields with a zero-delay timer whenever its time
 * slice is used up, so a fast clock makes every stage yield. The timer is then
 * held while the screen shows the stage named in `data-held-stage`.
 */
function installStageBreakpoint(): void {
  const getRealTime = Date.now;
  let offsetMs = 0;
  Date.now = () => getRealTime() + (offsetMs += 30);

  const isPromiseResolver = (callback: () => void): boolean =>
    String(callback).includes('[native code]');
  const setRealTimeout = window.setTimeout;
  const runUnlessHeld = (callback: () => void): void => {
    if (
      document.querySelector(
        `[role=progressbar][aria-label="${document.body.dataset.heldStage}"]`,
      )
    ) {
      setRealTimeout(runUnlessHeld, 50, callback);
    } else {
      callback();
    }
  };
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs?: number) =>
      delayMs === 0 && isPromiseResolver(callback)
        ? setRealTimeout(runUnlessHeld, 0, callback)
        : setRealTimeout(callback, delayMs),
  });
}

export const analysingScenarios: Scenario[] = [
  {
    name: 'analysing-start',
    async run(context) {
      await launchWithInterruptedComparison(context);
      await suspendDecoding(context);
      await context.pressButton(/^Paper Lanterns/);
      await context.captureState('decode');
      await context.pressButton('Cancel');
      await context.captureState('cancelled');
    },
  },
  {
    name: 'analysing-stage',
    async run(context) {
      const { page, pressButton, waitForText, captureState } = context;
      const holdStage = (label: string): Promise<string> =>
        page.evaluate(
          value => (document.body.dataset.heldStage = value),
          label,
        );

      await launchWithInterruptedComparison(context);
      await page.evaluate(installStageBreakpoint);
      await holdStage(LATER_STAGE_LABELS[0]);
      await pressButton(/^Paper Lanterns/);
      for (const label of LATER_STAGE_LABELS) {
        await holdStage(label);
        await page.getByRole('progressbar', { name: label }).waitFor();
        await captureState(label.toLowerCase().replace(' ', '-'));
      }

      await page.evaluate(() => window.akin.simulateFullDisk());
      await holdStage('');
      await waitForText('This phone is full');
      await captureState('failed');
    },
  },
];
