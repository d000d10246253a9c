export { HARMONY_CALIBRATION } from './calibration';
export { extractHarmony } from './extractHarmony';
export { getHarmonyEvidence } from './harmonyEvidence';
export type { HarmonyFeatures } from './harmonyFeatures';
export { matchHarmony } from './matchHarmony';
