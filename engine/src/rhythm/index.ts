export { RHYTHM_CALIBRATION } from './calibration';
export { extractRhythm } from './extractRhythm';
export { matchRhythm } from './matchRhythm';
export { getRhythmEvidence } from './rhythmEvidence';
export type { RhythmFeatures } from './rhythmFeatures';
export { isTempoMatch } from './tempoRatio';
