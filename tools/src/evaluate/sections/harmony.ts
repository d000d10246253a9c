import { HARMONY_CALIBRATION } from '@akin/engine/src/harmony';
import { computeMean } from '@akin/engine/src/math/statistics';

import type { Dataset } from '../../dataset/dataset';
import { computeChordAccuracy, scoreKey } from '../harmonyMetrics';
import {
  computeAuc,
  computeFraction,
  computeRecallAtOnePercent,
  type Metric,
} from '../metrics';
import { listValues, scoreLabelledPairs } from '../labelledPairs';

export async function evaluateHarmony(dataset: Dataset): Promise<Metric[]> {
  return [
    ...(await evaluateKeys(dataset)),
    await evaluateChords(dataset),
    ...(await evaluateAccompaniment(dataset)),
    ...(await evaluateCovers(dataset)),
  ];
}

async function evaluateKeys(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('key_tempo.csv', ['path', 'key']);
  const features = await dataset.getFeatures(
    'harmony',
    rows.map(row => dataset.getClip(row.path)),
  );
  const scores = rows.map((row, index) =>
    scoreKey(features[index].key, row.key),
  );
  return [
    {
      name: 'Key, weighted',
      value: computeMean(scores),
      target: { min: 0.73 },
    },
    {
      name: 'Key, weighted: held-out half',
      value: computeMean(scores.filter((_, index) => index % 2 === 1)),
    },
  ];
}

async function evaluateChords(dataset: Dataset): Promise<Metric> {
  const accuracies: number[] = [];
  for (const row of await dataset.readRows('chords.csv', [
    'path',
    'chords_path',
  ])) {
    const [{ chords }] = await dataset.getFeatures('harmony', [
      dataset.getClip(row.path),
    ]);
    const labels = await dataset.readRows(row.chords_path, [
      'start_ms',
      'end_ms',
      'chord',
    ]);
    const expected = labels.map(label => ({
      startMs: Number(label.start_ms),
      endMs: Number(label.end_ms),
      chord: label.chord,
    }));
    accuracies.push(computeChordAccuracy(chords, expected));
  }
  return {
    name: 'Chords',
    value: computeMean(accuracies),
    target: { min: 0.75 },
  };
}

async function evaluateAccompaniment(dataset: Dataset): Promise<Metric[]> {
  async function computeFractionWithChords(paths: string[]): Promise<number> {
    const features = await dataset.getFeatures(
      'harmony',
      [...new Set(paths)].map(path => dataset.getClip(path)),
    );
    return computeFraction(features, ({ chords }) => chords.length > 0);
  }
  const mixRows = [
    ...(await dataset.readRows('covers.csv', ['path'])),
    ...(await dataset.readRows('key_tempo.csv', ['path'])),
  ];
  const soloRows = await dataset.readRows('hum_pairs.csv', ['path_a']);
  return [
    {
      name: 'Full mixes with chords',
      value: await computeFractionWithChords(mixRows.map(row => row.path)),
    },
    {
      name: 'Solo voices with chords',
      value: await computeFractionWithChords(soloRows.map(row => row.path_a)),
    },
  ];
}

async function evaluateCovers(dataset: Dataset): Promise<Metric[]> {
  const pairs = await scoreLabelledPairs(
    dataset,
    'cover_pairs.csv',
    'harmony',
    HARMONY_CALIBRATION,
  );
  const [covers, unrelated] = [
    listValues(pairs, true),
    listValues(pairs, false),
  ];
  return [
    {
      name: 'Harmony dimension AUC: covers',
      value: computeAuc(covers, unrelated),
      target: { min: 0.9 },
    },
    {
      name: 'Harmony dimension recall at 1%: covers',
      value: computeRecallAtOnePercent(covers, unrelated),
    },
  ];
}
