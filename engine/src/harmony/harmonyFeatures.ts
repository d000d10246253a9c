import type { Tensor } from '../inference/inferenceRuntime';
import type { ChordSegment, TrackProfile } from '../result/schemas';
import { ACTIVATION_SIZE } from './parameters';

export interface HarmonyFeatures {
  /** Null when the track is not tonal music: drums, speech, noise or a steady tone. */
  readonly key: string | null;
  /** Estimated probability that `key` is right; 0 without a key. */
  readonly keyConfidence: number;
  /** Empty when the track has no accompaniment: a solo melody, or anything without a key. */
  readonly chords: readonly ChordSegment[];
  readonly progression: TrackProfile['progression'];
  /** Deviation from A = 440 Hz, from −0.5 to 0.5. */
  readonly tuningSemitones: number;
  /** `[frame, ACTIVATION_CHANNELS, pitch class]`, as probabilities from 0 to 255. Empty without a key. */
  readonly activations: Uint8Array;
  /** Time of the first frame of `activations`, which leave out leading and trailing silence. */
  readonly activationStartMs: number;
}

export function getActivationTensor(
  features: HarmonyFeatures,
): Tensor<Uint8Array> {
  return {
    data: features.activations,
    dims: [getFrameCount(features), ACTIVATION_SIZE],
  };
}

export function getFrameCount({ activations }: HarmonyFeatures): number {
  return activations.length / ACTIVATION_SIZE;
}
