import path from 'node:path';

import { scoreMatch } from '@akin/engine/src/calibration/scoreMatch';
import { computeMean, computeQuantile } from '@akin/engine/src/math/statistics';
import { SOUND_CALIBRATION } from '@akin/engine/src/sound';

import type { Dataset } from '../../dataset/dataset';
import { computeFraction, type Metric } from '../metrics';

/** MedleyDB's instrument names by family. */
const LABEL_PATTERNS = [
  ['voice', /singer|vocalist|rapper/],
  ['guitar', /guitar/],
  ['piano', /piano/],
  ['winds', /saxophone|trumpet|trombone|clarinet|flute|horn|brass/],
] as const;

export async function evaluateSound(dataset: Dataset): Promise<Metric[]> {
  return [
    ...(await evaluateInstruments(dataset)),
    ...(await evaluateGenrePairs(dataset)),
  ];
}

async function evaluateInstruments(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('drums.csv', ['path', 'instruments']);
  const features = await dataset.getFeatures(
    'sound',
    rows.map(row => dataset.getClip(row.path)),
  );
  const metrics = LABEL_PATTERNS.map(([instrument, pattern]) => {
    const accuracies = [true, false].map(isPresent =>
      computeFraction(
        features.filter(
          (_, index) => pattern.test(rows[index].instruments) === isPresent,
        ),
        ({ instruments }) => instruments.includes(instrument) === isPresent,
      ),
    );
    return {
      name: `Instruments, balanced accuracy: ${instrument}`,
      value: computeMean(accuracies),
    };
  });
  return [
    {
      name: 'Instruments, balanced accuracy',
      value: computeMean(metrics.map(metric => metric.value)),
      target: { min: 0.78 },
    },
    ...metrics,
  ];
}

async function evaluateGenrePairs(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('key_tempo.csv', ['path']);
  const clips = rows.map(row => dataset.getClip(row.path));
  const pairs = clips.flatMap((clipA, index) =>
    clips
      .slice(index + 1)
      .filter(clipB => getGenre(clipA.path) === getGenre(clipB.path))
      .map(clipB => [clipA, clipB] as const),
  );
  const matches = await dataset.getMatches('sound', pairs);
  const values = matches.map(match =>
    match ? scoreMatch(match, SOUND_CALIBRATION).value : 0,
  );
  return [
    {
      name: 'Sound of unrelated pairs of one genre: median / 100',
      value: computeQuantile(values, 0.5) / 100,
    },
    {
      name: 'Sound of unrelated pairs of one genre: 50 or more',
      value: computeFraction(values, value => value >= 50),
    },
  ];
}

/** GTZAN names its clips `<genre>.<number>`. */
function getGenre(filePath: string): string {
  return path.basename(filePath).split('.')[0];
}
