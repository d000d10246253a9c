export { MELODY_CALIBRATION, SOLO_MELODY_CALIBRATION } from './calibration';
export { extractMelody } from './extractMelody';
export { getMelodyEvidence } from './getMelodyEvidence';
export { matchMelody } from './matchMelody';
export type { MelodyFeatures } from './melodyFeatures';
