import type { Calibration } from '../calibration/scoreMatch';
import type { AnalysisContext } from '../inference/analysisContext';
import type { DimensionMatch, PassageSpan } from '../result/dimensionMatch';
import type {
  ChordSegment,
  DrumPattern,
  Evidence,
  Instrument,
  Production,
  TrackProfile,
} from '../result/schemas';
import type { Signal } from '../signal/signal';
import chanceModel from './chanceModel.json';
// CONTRACT SKELETON: keep these exports and fields, add private fields, replace the bodies, then make this file re-exports only.
import type { HarmonyFeatures } from '../harmony';
export function fuseOtherVersion(
  modelMatch: DimensionMatch,
  melodyMatch: DimensionMatch | null,
): DimensionMatch {
  return modelMatch;
}
export async function matchOtherVersion(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  return null;
}
export const OTHER_VERSION_CALIBRATION: Calibration = {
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
    [0.6, 0],
    [0.8, 88],
    [0.95, 100],
  ],
  minPassageSimilarity: 50,
};
