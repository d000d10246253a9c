import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

/** Stricter than the weighted dimensions, because this value can set the whole score. */
export const OTHER_VERSION_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-0.8, 0],
    [0, 7],
    [0.5, 22],
    [1.2, 49],
    [1.8, 70],
    [2.8, 88],
    [5, 96],
    [9, 99],
  ],
  identityCurve: [
    [0.84, 0],
    [0.91, 90],
    [0.98, 100],
  ],
  minPassageSimilarity: 50,
};
