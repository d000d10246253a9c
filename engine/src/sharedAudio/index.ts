export { SHARED_AUDIO_CALIBRATION } from './calibration';
export { extractSharedAudio } from './extractSharedAudio';
export { matchSharedAudio } from './matchSharedAudio';
export type { SharedAudioFeatures } from './spectrogram';
