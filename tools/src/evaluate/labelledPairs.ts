import type { Dimension } from '@akin/engine';
import {
  scoreMatch,
  type Calibration,
} from '@akin/engine/src/calibration/scoreMatch';

import type { Dataset } from '../dataset/dataset';
import { getFusedMatches } from '../dataset/getFusedMatches';

export interface LabelledPair {
  readonly paths: readonly [string, string];
  readonly isMatch: boolean;
  /** The dimension's value from 0 to 100; 0 if it was not measured. */
  readonly value: number;
}

/** Scores one dimension for every row of a CSV file of pairs. */
export async function scoreLabelledPairs(
  dataset: Dataset,
  fileName: string,
  dimension: Dimension,
  calibration: Calibration,
): Promise<LabelledPair[]> {
  const rows = await dataset.readRows(fileName, [
    'path_a',
    'path_b',
    'is_match',
  ]);
  const matches = await getFusedMatches(
    dataset,
    dimension,
    rows.map(row => dataset.getClipPair(row)),
  );
  return matches.map((match, index) => ({
    paths: [rows[index].path_a, rows[index].path_b],
    isMatch: rows[index].is_match === '1',
    value: match ? scoreMatch(match, calibration).value : 0,
  }));
}

export function listValues(
  pairs: readonly LabelledPair[],
  isMatch: boolean,
): number[] {
  return pairs.filter(pair => pair.isMatch === isMatch).map(pair => pair.value);
}
