import type { Calibration } from '../calibration/scoreMatch';
import chanceModel from './chanceModel.json';

export const SHARED_AUDIO_CALIBRATION: Calibration = {
  chanceModel,
  significanceCurve: [
    [0.15, 0],
    [0.22, 80],
    [0.5, 95],
  ],
  identityCurve: [
    [0.5, 0],
    [0.6, 90],
    [0.7, 100],
  ],
  minPassageSimilarity: 80,
};
