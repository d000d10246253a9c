import { OTHER_VERSION_CALIBRATION } from '@akin/engine/src/otherVersion';

import type { Dataset } from '../../dataset/dataset';
import { listValues, scoreLabelledPairs } from '../labelledPairs';
import { computeMeanAveragePrecision } from '../meanAveragePrecision';
import {
  computeFraction,
  computeRecallAtOnePercent,
  type Metric,
} from '../metrics';

export async function evaluateOtherVersion(
  dataset: Dataset,
): Promise<Metric[]> {
  const pairs = await scoreLabelledPairs(
    dataset,
    'cover_pairs.csv',
    'other_version',
    OTHER_VERSION_CALIBRATION,
  );
  const [covers, unrelated] = [
    listValues(pairs, true),
    listValues(pairs, false),
  ];
  return [
    {
      name: 'Other-version MAP',
      value: computeMeanAveragePrecision(pairs),
      target: { min: 0.82 },
    },
    {
      name: 'Other-version recall at 1%',
      value: computeRecallAtOnePercent(covers, unrelated),
      target: { min: 0.75 },
    },
    {
      name: 'Cover pairs with other_version ≥ 50',
      value: computeFraction(covers, value => value >= 50),
      target: { min: 0.72 },
    },
    {
      name: 'Unrelated pairs with other_version ≥ 50',
      value: computeFraction(unrelated, value => value >= 50),
      target: { max: 0.005 },
    },
    {
      name: 'Unrelated pairs with other_version < 25',
      value: computeFraction(unrelated, value => value < 25),
      target: { min: 0.9 },
    },
  ];
}
