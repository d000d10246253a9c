import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

export const RHYTHM_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-0.6, 0],
    [0, 10],
    [0.3, 25],
    [0.6, 37],
    [1, 48],
    [1.5, 75],
    [2.2, 92],
  ],
  identityCurve: [
    [0.42, 0],
    [0.52, 90],
    [0.97, 100],
  ],
  minPassageSimilarity: 50,
};
