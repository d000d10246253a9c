import { computeSum } from '@akin/engine/src/math/statistics';
import { RHYTHM_CALIBRATION } from '@akin/engine/src/rhythm';
import { DRUMS, type Drum } from '@akin/engine/src/rhythm/parameters';
import { TEMPO_TOLERANCE } from '@akin/engine/src/rhythm/tempoRatio';

import type { Dataset } from '../../dataset/dataset';
import { countMatchedOnsets } from '../countMatchedOnsets';
import { listValues, scoreLabelledPairs } from '../labelledPairs';
import { computeAuc, computeFraction, type Metric } from '../metrics';

interface OnsetCounts {
  readonly drum: Drum;
  readonly matchCount: number;
  /** Estimated and expected onsets together. */
  readonly totalCount: number;
}

export async function evaluateRhythm(dataset: Dataset): Promise<Metric[]> {
  return [
    ...(await evaluateTempo(dataset)),
    ...(await evaluateDrums(dataset)),
    await evaluateCovers(dataset),
  ];
}

async function evaluateTempo(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('key_tempo.csv', ['path', 'tempo_bpm']);
  const features = await dataset.getFeatures(
    'rhythm',
    rows.map(row => dataset.getClip(row.path)),
  );
  const ratios = rows.map(
    (row, index) => (features[index].bpm ?? 0) / Number(row.tempo_bpm),
  );

  function computeAccuracy(factors: readonly number[]): number {
    return computeFraction(ratios, ratio =>
      factors.some(factor => Math.abs(ratio / factor - 1) <= TEMPO_TOLERANCE),
    );
  }

  return [
    { name: 'Tempo Acc1', value: computeAccuracy([1]), target: { min: 0.8 } },
    {
      name: 'Tempo Acc2',
      value: computeAccuracy([1, 2, 3, 1 / 2, 1 / 3]),
      target: { min: 0.97 },
    },
  ];
}

async function evaluateDrums(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('drums.csv', ['path', 'onsets_path']);
  const features = await dataset.getFeatures(
    'rhythm',
    rows.map(row => dataset.getClip(row.path)),
  );
  const counts: OnsetCounts[] = [];
  for (const [index, row] of rows.entries()) {
    const onsets = await dataset.readRows(row.onsets_path, ['time_ms', 'drum']);
    for (const drum of DRUMS) {
      const estimatedMs = features[index].drumOnsets[drum];
      const expectedMs = onsets
        .filter(onset => onset.drum === drum)
        .map(onset => Number(onset.time_ms));
      counts.push({
        drum,
        matchCount: countMatchedOnsets(estimatedMs, expectedMs),
        totalCount: estimatedMs.length + expectedMs.length,
      });
    }
  }
  return [
    { name: 'Drum onset F1', value: computeF1(counts), target: { min: 0.7 } },
    ...DRUMS.map(drum => ({
      name: `Drum onset F1: ${drum}`,
      value: computeF1(counts.filter(item => item.drum === drum)),
    })),
  ];
}

function computeF1(counts: readonly OnsetCounts[]): number {
  return (
    (2 * computeSum(counts.map(item => item.matchCount))) /
    computeSum(counts.map(item => item.totalCount))
  );
}

async function evaluateCovers(dataset: Dataset): Promise<Metric> {
  const pairs = await scoreLabelledPairs(
    dataset,
    'cover_pairs.csv',
    'rhythm',
    RHYTHM_CALIBRATION,
  );
  return {
    name: 'Rhythm dimension AUC: covers',
    value: computeAuc(listValues(pairs, true), listValues(pairs, false)),
  };
}
