import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

/**
 * Audio is either shared or not, and this value can set the whole score. It stays
 * near 0 through the range of chance and of covers, then rises steeply to 80.
 */
export const SHARED_AUDIO_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [1.7, 0],
    [2.45, 20],
    [2.7, 80],
    [8, 90],
    [16, 97],
  ],
  identityCurve: [
    [0.6, 0],
    [0.65, 100],
  ],
  minPassageSimilarity: 80,
};
