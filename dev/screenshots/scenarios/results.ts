import {
  DIMENSIONS,
  type ComparisonResult,
  type Dimension,
} from '@akin/engine';

import type { Scenario, ScenarioContext } from '../scenario';
import { openResults } from './openResults';
import { chooseFile, readExampleFile } from './steps';

/** A dimension without a value is not measured. */
function createDimensions(
  values: Partial<Record<Dimension, number>>,
): ComparisonResult['dimensions'] {
  const entries = DIMENSIONS.map(dimension => {
    const value = values[dimension];
    return [
      dimension,
      value === undefined
        ? null
        : { value, chancePercentile: Math.min(99, 3 * value) },
    ];
  });
  return Object.fromEntries(entries);
}

/** Keeps the section at the top of the screen while the capture resizes the page. */
async function captureSection(
  { page, captureState }: ScenarioContext,
  heading: string,
  stateName: string,
): Promise<void> {
  await page.getByRole('heading', { name: heading }).evaluate(element => {
    const scrollToSection = (): void => element.parentElement?.scrollIntoView();
    window.onresize = () => setTimeout(scrollToSection, 200);
    scrollToSection();
  });
  await captureState(stateName);
}

export const resultsScenarios: Scenario[] = [
  {
    name: 'results-example',
    async run(context) {
      const { page, pressButton, captureState } = context;
      await openResults(context);
      await captureState('very-high');
      await pressButton(/^Similarity score/);
      await captureState('score-explanation');
      await pressButton('Done');
      await pressButton(/^Rename/);
      await captureState('rename');
      await pressButton('Cancel');
      await pressButton('Delete comparison');
      await captureState('delete-confirmation');
      await pressButton('Keep');
      await captureSection(context, 'What is alike', 'dimensions');
      await pressButton(/^Melody:/);
      await captureState('dimension-explanation');
      await pressButton('Done');
      await captureSection(context, 'Key, tempo and sound', 'details');
      await captureSection(context, 'Drum pattern', 'drums');
      await pressButton('Chords of the whole song');
      await page
        .getByRole('button', { name: / at 0:\d\d$/ })
        .nth(5)
        .click();
      await captureState('whole-song-chords');
    },
  },
  {
    name: 'results-high',
    async run(context) {
      await openResults(
        context,
        () => ({
          coverCheckStatus: 'failed',
          dimensions: createDimensions({
            harmony: 82,
            melody: 84,
            rhythm: 53,
            sound: 35,
            shared_audio: 0,
          }),
        }),
        'Star of the County Down (second rehearsal, slower, with the new introduction)',
      );
      await context.captureState('long-title');
      await captureSection(context, 'What is alike', 'other-version-failed');
    },
  },
  {
    name: 'results-moderate',
    async run(context) {
      await openResults(context, ({ passages }) => ({
        coverCheckStatus: 'off',
        dimensions: createDimensions({
          harmony: 72,
          melody: 18,
          rhythm: 40,
          sound: 27,
          shared_audio: 0,
        }),
        passages: passages
          .filter(({ kind }) => kind === 'harmony')
          .map(passage => ({ ...passage, similarity: 72 })),
      }));
      await context.captureState('score');
      await captureSection(context, 'What is alike', 'without-other-version');
    },
  },
  {
    name: 'results-low',
    async run(context) {
      await openResults(context, () => ({
        dimensions: createDimensions({
          harmony: 12,
          melody: 6,
          rhythm: 22,
          sound: 17,
          shared_audio: 0,
          other_version: 8,
        }),
        passages: [],
      }));
      await context.captureState('score');
      await captureSection(context, 'Closest passages', 'no-passages');
    },
  },
  {
    name: 'results-hummed',
    async run(context) {
      await openResults(
        context,
        ({ passages, trackA }) => ({
          coverCheckStatus: 'off',
          dimensions: createDimensions({ melody: 68, shared_audio: 0 }),
          passages: passages
            .filter(({ kind }) => kind === 'melody')
            .map(passage => ({ ...passage, similarity: 68 })),
          trackA: {
            ...trackA,
            isSoloMelody: true,
            bpm: null,
            chords: [],
            progression: [],
            drumPattern: null,
            instruments: [],
            production: null,
          },
        }),
        'Hummed idea',
      );
      await context.captureState('score');
      await captureSection(context, 'What is alike', 'dimensions');
      await captureSection(context, 'Key, tempo and sound', 'details');
    },
  },
  {
    name: 'results-identical',
    async run(context) {
      await context.launchApp();
      await context.pressButton('New comparison');
      await chooseFile(context, 'A', readExampleFile('a', 'County Down.mp3'));
      await chooseFile(context, 'B', readExampleFile('a', 'Final mix.mp3'));
      await context.pressButton('Compare');
      await context.waitForText('What is alike');
      await context.captureState('score');
      await context.page.getByRole('link').first().click();
      await context.pressButton('Pause passage');
      await context.page
        .getByText('Preparing audio')
        .waitFor({ state: 'hidden' });
      await context.captureState('long-passage');
    },
  },
];
