import { readFile } from 'node:fs/promises';

import { computeMean } from '@akin/engine/src/math/statistics';
import {
  MELODY_CALIBRATION,
  SOLO_MELODY_CALIBRATION,
} from '@akin/engine/src/melody';

import type { Dataset } from '../../dataset/dataset';
import {
  listValues,
  scoreLabelledPairs,
  type LabelledPair,
} from '../labelledPairs';
import { computeOverallAccuracy, parsePitchLabels } from '../melodyMetrics';
import { computeAuc, computeRecallAtOnePercent, type Metric } from '../metrics';

const SOLO_NAME_BY_VARIANT = {
  hum_vs_rendered: 'humming',
  voice_vs_mix: 'solo voice',
};

export async function evaluateMelody(dataset: Dataset): Promise<Metric[]> {
  const coverPairs = await scoreLabelledPairs(
    dataset,
    'cover_pairs.csv',
    'melody',
    MELODY_CALIBRATION,
  );
  return [
    ...(await evaluatePitchTracking(dataset)),
    ...measureRanking('covers', coverPairs, 0.93),
    ...(await evaluateSoloPairs(dataset)),
  ];
}

async function evaluatePitchTracking(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('melody.csv', [
    'path',
    'f0_path',
    'collection',
  ]);
  const melodies = await dataset.getFeatures(
    'melody',
    rows.map(row => dataset.getClip(row.path)),
  );
  const accuracies = await Promise.all(
    rows.map(async (row, index) => {
      const text = await readFile(dataset.resolvePath(row.f0_path), 'utf8');
      return computeOverallAccuracy(melodies[index], parsePitchLabels(text));
    }),
  );
  const collections = [...new Set(rows.map(row => row.collection))];
  return [
    {
      name: 'Melody, overall accuracy',
      value: computeMean(accuracies),
      target: { min: 0.8 },
    },
    ...collections.map(collection => ({
      name: `Melody, overall accuracy: ${collection}`,
      value: computeMean(
        accuracies.filter((_, index) => rows[index].collection === collection),
      ),
    })),
  ];
}

async function evaluateSoloPairs(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('hum_pairs.csv', ['variant']);
  const pairs = await scoreLabelledPairs(
    dataset,
    'hum_pairs.csv',
    'melody',
    SOLO_MELODY_CALIBRATION,
  );
  return Object.entries(SOLO_NAME_BY_VARIANT).flatMap(([variant, name]) =>
    measureRanking(
      name,
      pairs.filter((_, index) => rows[index].variant === variant),
      0.95,
    ),
  );
}

function measureRanking(
  name: string,
  pairs: readonly LabelledPair[],
  minAuc: number,
): Metric[] {
  const matchingValues = listValues(pairs, true);
  const unrelatedValues = listValues(pairs, false);
  return [
    {
      name: `Melody dimension AUC: ${name}`,
      value: computeAuc(matchingValues, unrelatedValues),
      target: { min: minAuc },
    },
    {
      name: `Melody dimension recall at 1%: ${name}`,
      value: computeRecallAtOnePercent(matchingValues, unrelatedValues),
    },
  ];
}
