import type { Contour } from './contour';

export interface MelodyFeatures {
  /** False for a track without a tune, such as speech, noise, drums or a steady tone. */
  readonly hasMelody: boolean;
  readonly hopMs: number;
  /** Fractional MIDI pitch at `i * hopMs`, or 0 when unvoiced. All 0 without `hasMelody`. */
  readonly pitches: Float32Array;
  readonly contour: Contour;
}
