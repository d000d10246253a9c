import { writeFile } from 'node:fs/promises';

import type { Dimension } from '@akin/engine';
import { format } from 'prettier';

import type { ClipPair } from '../dataset/clip';
import type { Dataset } from '../dataset/dataset';
import { getFusedMatches } from '../dataset/getFusedMatches';
import { runDatasetCommand } from '../dataset/runDatasetCommand';
import { fitChanceModel } from './fitChanceModel';
import {
  listUnrelatedMixPairs,
  listUnrelatedSoloPairs,
} from './unrelatedPairs';

interface Section {
  readonly dimension: Dimension;
  /** Relative to `engine/src`. */
  readonly outputPath: string;
  readonly listPairs?: (dataset: Dataset) => Promise<ClipPair[]>;
}

const SECTIONS: Readonly<Record<string, Section>> = {
  harmony: { dimension: 'harmony', outputPath: 'harmony/chanceModel.json' },
  melody: { dimension: 'melody', outputPath: 'melody/chanceModel.json' },
  solo_melody: {
    dimension: 'melody',
    outputPath: 'melody/soloChanceModel.json',
    listPairs: listUnrelatedSoloPairs,
  },
  rhythm: { dimension: 'rhythm', outputPath: 'rhythm/chanceModel.json' },
  sound: { dimension: 'sound', outputPath: 'sound/chanceModel.json' },
  shared_audio: {
    dimension: 'shared_audio',
    outputPath: 'sharedAudio/chanceModel.json',
  },
  other_version: {
    dimension: 'other_version',
    outputPath: 'otherVersion/chanceModel.json',
  },
};

async function calibrateSection(
  dataset: Dataset,
  { dimension, outputPath, listPairs = listUnrelatedMixPairs }: Section,
): Promise<void> {
  const matches = await getFusedMatches(
    dataset,
    dimension,
    await listPairs(dataset),
  );
  const observations = matches.filter(match => match !== null);
  const json = JSON.stringify(
    fitChanceModel(observations),
    (_, value: unknown) =>
      typeof value === 'number' ? Number(value.toPrecision(4)) : value,
  );
  await writeFile(
    require.resolve(`@akin/engine/src/${outputPath}`),
    await format(json, { parser: 'json' }),
  );
  console.log(
    `engine/src/${outputPath}: fitted to ${observations.length} unrelated pairs`,
  );
}

runDatasetCommand({
  name: 'calibrate',
  description:
    'Fits the chance model of each dimension to unrelated pairs, and writes it into the engine.',
  sectionNames: Object.keys(SECTIONS),
  async runSections(dataset, sectionNames) {
    for (const sectionName of sectionNames) {
      await calibrateSection(dataset, SECTIONS[sectionName]);
    }
  },
});
