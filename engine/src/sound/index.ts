export { SOUND_CALIBRATION } from './calibration';
export { extractSound } from './extractSound';
export { matchSound } from './matchSound';
export type { SoundFeatures } from './soundFeatures';
