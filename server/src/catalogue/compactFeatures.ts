import type { TrackFeatures } from '@akin/engine';

/** What the catalogue stores. The shared-audio features would be as large as the audio itself. */
export type CompactFeatures = Omit<TrackFeatures, 'sharedAudio'>;

export function toCompactFeatures(features: TrackFeatures): CompactFeatures {
  const { durationMs, rmsLevel, harmony, melody, rhythm, sound } = features;
  return { durationMs, rmsLevel, harmony, melody, rhythm, sound };
}
