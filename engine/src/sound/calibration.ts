import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

/** Lower than other dimensions within the range of chance, since songs of one genre sound alike. */
export const SOUND_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [-1, 0],
    [0, 10],
    [0.6, 24],
    [1, 42],
    [1.6, 70],
    [2.4, 90],
    [4, 98],
  ],
  identityCurve: [
    [0.4, 0],
    [0.95, 100],
  ],
  minPassageSimilarity: 50,
};
