import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';
import soloChanceModel from './soloChanceModel.json';

export const MELODY_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-0.8, 0],
    [0, 10],
    [0.5, 26],
    [1, 46],
    [1.5, 61],
    [2.5, 77],
    [4, 87],
    [8, 95],
    [25, 99],
  ],
  identityCurve: [
    [0.15, 0],
    [0.3, 55],
    [0.5, 80],
    [0.65, 90],
    [0.95, 100],
  ],
  minPassageSimilarity: 50,
};

/**
 * Unaccompanied tunes that are only partly alike are already far beyond chance. So the value
 * rises slowly with significance, and depends mostly on how much of the tunes is the same.
 */
export const SOLO_MELODY_CALIBRATION: Calibration = {
  ...MELODY_CALIBRATION,
  chanceModel: soloChanceModel,
  significanceCurve: [
    [-0.8, 0],
    [0, 10],
    [0.5, 26],
    [1, 46],
    [1.3, 53],
    [2.5, 60],
    [5, 68],
    [10, 77],
    [25, 90],
  ],
  identityCurve: [
    [0.05, 0],
    [0.15, 22],
    [0.3, 55],
    [0.5, 76],
    [0.7, 90],
    [0.95, 100],
  ],
};
