import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

export const HARMONY_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-0.5, 0],
    [0, 10],
    [0.5, 28],
    [1, 48],
    [1.5, 70],
    [2.5, 88],
    [5, 97],
  ],
  identityCurve: [
    [0.75, 0],
    [0.87, 90],
    [0.98, 100],
  ],
  minPassageSimilarity: 50,
};
