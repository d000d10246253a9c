import type { Tensor } from '../inference/inferenceRuntime';
import type { HarmonyFeatures } from './harmonyFeatures';

/** `[step, channel * pitch class]`. Transposing the music rotates every channel. */
export type PitchClassVectors = Tensor<Float32Array>;

/** Vectors to align, derived from the activations of one track. */
export interface TrackSequence {
  readonly features: HarmonyFeatures;
  readonly vectors: PitchClassVectors;
  /** Frames of activations per vector. */
  readonly hopFrames: number;
}
