import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';
import soloChanceModel from './soloChanceModel.json';

export const MELODY_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-0.5, 0],
    [0, 10],
    [0.5, 24],
    [1, 48],
    [1.5, 70],
    [2.5, 88],
    [5, 97],
  ],
  identityCurve: [
    [0.5, 0],
    [0.7, 88],
    [0.95, 100],
  ],
  minPassageSimilarity: 50,
};

export const SOLO_MELODY_CALIBRATION: Calibration = {
  ...MELODY_CALIBRATION,
  chanceModel: soloChanceModel,
};
