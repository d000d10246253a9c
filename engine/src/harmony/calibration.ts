import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

export const HARMONY_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-1.2, 0],
    [-0.5, 3],
    [0, 10],
    [0.5, 27],
    [1, 47],
    [1.5, 75],
    [2.5, 88],
    [5, 95],
    [12, 99],
  ],
  identityCurve: [
    [0.84, 0],
    [0.91, 90],
    [0.98, 100],
  ],
  minPassageSimilarity: 50,
};
