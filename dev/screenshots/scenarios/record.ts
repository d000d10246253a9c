import type { Scenario, ScenarioContext } from '../scenario';

async function openRecordScreen(
  { page, launchApp, pressButton }: ScenarioContext,
  status: 'granted' | 'denied' | 'undetermined',
): Promise<void> {
  await page.evaluate(value => {
    const { microphonePermission } = window.akin.capabilities;
    microphonePermission.getStatus = async () => value;
    microphonePermission.request = () => new Promise(() => {});
  }, status);
  await launchApp();
  await pressButton('New comparison');
  await pressButton('Record song B');
}

/** Makes the next take run to `durationMs` at once, with the levels of sung phrases. */
function scriptTake(
  { page }: ScenarioContext,
  durationMs: number,
  peakLevelDb = -4,
): Promise<void> {
  return page.evaluate(
    take => {
      const { audioRecorder, exampleAudio } = window.akin.capabilities;
      audioRecorder.stop = () => exampleAudio.copyExampleFile('A');
      audioRecorder.start = async onProgress => {
        setTimeout(() => {
          for (let timeMs = 100; timeMs <= take.durationMs; timeMs += 100) {
            const dipDb =
              16 * Math.cos(timeMs / 1250) ** 6 +
              9 * Math.abs(Math.sin(timeMs / 77));
            onProgress({
              durationMs: timeMs,
              levelDb: take.peakLevelDb - dipDb,
            });
          }
        });
      };
    },
    { durationMs, peakLevelDb },
  );
}

export const recordScenarios: Scenario[] = [
  {
    name: 'record-request',
    async run(context) {
      await openRecordScreen(context, 'undetermined');
      await context.captureState('permission');
    },
  },
  {
    name: 'record-denied',
    async run(context) {
      await openRecordScreen(context, 'denied');
      await context.captureState('permission');
    },
  },
  {
    name: 'record-take',
    async run(context) {
      const { page, pressButton, waitForText, captureState } = context;
      async function recordAgain(
        durationMs: number,
        peakLevelDb?: number,
      ): Promise<void> {
        await scriptTake(context, durationMs, peakLevelDb);
        await pressButton('Record again');
        await pressButton('Discard');
      }

      await openRecordScreen(context, 'granted');
      await captureState('ready');
      await scriptTake(context, 6500);
      await pressButton('Start');
      await captureState('recording');
      await pressButton('Stop');
      await captureState('too-short');

      await scriptTake(context, 24_000);
      await pressButton('Record again');
      await pressButton('Stop');
      await captureState('stopped');
      await pressButton('Close');
      await captureState('discard-confirmation');
      await pressButton('Cancel');

      await recordAgain(15_000, -44);
      await pressButton('Stop');
      await captureState('too-quiet');

      await recordAgain(600_000);
      await waitForText('10-minute limit');
      await captureState('limit');

      await page.evaluate(() => {
        window.akin.capabilities.audioInterruptions.addListener = listener => {
          const timer = setTimeout(listener, 500, 'focus_lost');
          return () => clearTimeout(timer);
        };
      });
      await recordAgain(42_000);
      await waitForText('Recording was interrupted');
      await captureState('interrupted');
    },
  },
];
