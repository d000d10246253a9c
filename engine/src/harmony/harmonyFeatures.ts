import type { ChordSegment, TrackProfile } from '../result/schemas';

export interface HarmonyFeatures {
  readonly key: string | null;
  /** Estimated probability that `key` is right; 0 without a key. */
  readonly keyConfidence: number;
  /** Empty when the track has no accompaniment: a solo melody, drums, speech or noise. */
  readonly chords: readonly ChordSegment[];
  readonly progression: TrackProfile['progression'];
  /** Deviation from A = 440 Hz, from −0.5 to 0.5. */
  readonly tuningSemitones: number;
  /** `[frame, ACTIVATION_CHANNELS, pitch class]`, as probabilities from 0 to 255. */
  readonly activations: Uint8Array;
  /** Time of the first frame of `activations`, which leave out leading and trailing silence. */
  readonly activationStartMs: number;
}
