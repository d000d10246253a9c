import type { DrumPattern, Passage } from '@akin/engine';

import type { Scenario, ScenarioContext } from '../scenario';
import { openResults } from './openResults';
import { suspendDecoding } from './steps';

function parseDrumPattern(
  kick: string,
  snare: string,
  hiHat: string,
): DrumPattern {
  const parseSteps = (steps: string): boolean[] =>
    [...steps].map(step => step === 'x');
  return {
    kick: parseSteps(kick),
    snare: parseSteps(snare),
    hiHat: parseSteps(hiHat),
  };
}

/** The example pair has no passage of these two kinds. */
const SAMPLE_PASSAGE: Passage = {
  kind: 'shared_audio',
  aStartMs: 14_000,
  aEndMs: 18_600,
  bStartMs: 31_000,
  bEndMs: 35_100,
  transposeSemitones: 2,
  pitchShiftSemitones: 2,
  speedRatio: 1.12,
  similarity: 94,
  evidence: { kind: 'shared_audio' },
};
const RHYTHM_PASSAGE: Passage = {
  kind: 'rhythm',
  aStartMs: 23_080,
  aEndMs: 36_920,
  bStartMs: 0,
  bEndMs: 13_090,
  transposeSemitones: 0,
  pitchShiftSemitones: 0,
  speedRatio: 1.058,
  similarity: 66,
  evidence: {
    kind: 'rhythm',
    barDurationMs: 2308,
    patternA: parseDrumPattern(
      'x..x....x.......',
      '....x.......x...',
      'x.x.x.x.x.x.x.x.',
    ),
    patternB: parseDrumPattern(
      'x.....x.x.x.....',
      '....x.......x...',
      'x.x.x.x.x.x.x.xx',
    ),
  },
};

/** Delays the pitch shifter by an hour, so that the player stays in its playing state once it reaches B. */
function holdPlayback({ page }: ScenarioContext): Promise<void> {
  return page.evaluate(() => {
    const { audioOutput } = window.akin.capabilities;
    const { openSession } = audioOutput;
    audioOutput.openSession = async () => {
      const session = await openSession();
      return {
        ...session,
        createPitchShiftSource: async (buffer, options) => ({
          ...(await session.createPitchShiftSource(buffer, options)),
          latencySeconds: 3600,
        }),
      };
    };
  });
}

/** Waits for the audio, then seeks a little way in. */
async function seekIntoPassage({ page }: ScenarioContext): Promise<void> {
  const waveforms = page.getByRole('slider', { name: 'Position' });
  await waveforms.waitFor();
  await page.getByText('Preparing audio').waitFor({ state: 'hidden' });
  await waveforms.click({ position: { x: 110, y: 30 } });
}

export const passageScenarios: Scenario[] = [
  {
    name: 'passage-melody',
    async run(context) {
      const { page, pressButton, captureState } = context;
      await holdPlayback(context);
      await openResults(context);
      await page
        .getByRole('button', { name: /^Play passage \d+: Melody/ })
        .first()
        .click();
      await seekIntoPassage(context);
      await captureState('a-then-b');
      await page.getByRole('radio', { name: 'Hear B' }).click();
      await seekIntoPassage(context);
      await captureState('switching');
      await page.getByRole('tab', { name: 'Overlay' }).click();
      await seekIntoPassage(context);
      await captureState('overlay');
      await page.getByRole('switch', { name: 'Loop' }).click();
      await captureState('looping');
      await pressButton('Pause passage');
      await seekIntoPassage(context);
      await captureState('paused');
    },
  },
  {
    name: 'passage-kind',
    async run(context) {
      await openResults(context, ({ passages }) => ({
        passages: [
          ...passages.filter(({ kind }) => kind === 'harmony').slice(0, 1),
          SAMPLE_PASSAGE,
          RHYTHM_PASSAGE,
        ],
      }));
      await context.pressButton(/^Play passage 1:/);
      await context.pressButton('Pause passage');
      await seekIntoPassage(context);
      await context.captureState('chords');
      for (const stateName of ['shared-audio', 'drum-pattern']) {
        await context.pressButton('Next passage');
        await seekIntoPassage(context);
        await context.captureState(stateName);
      }
    },
  },
  {
    name: 'passage-missing',
    async run(context) {
      await openResults(context);
      await context.page.evaluate(() =>
        window.akin.capabilities.fileStore.deleteAllFiles(),
      );
      await context.pressButton(/^Play passage 1:/);
      await context.waitForText('The audio is missing');
      await context.captureState('audio');
    },
  },
  {
    name: 'passage-loading',
    async run(context) {
      await openResults(context);
      await suspendDecoding(context);
      await context.pressButton(/^Play passage 1:/);
      await context.captureState('audio');
    },
  },
];
