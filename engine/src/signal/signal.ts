/** Rate of `DecodedAudio` and of `Signal.samples`. */
export const SAMPLE_RATE_HZ = 22050;
/** Rate of `Signal.halfRateSamples`. */
export const HALF_SAMPLE_RATE_HZ = SAMPLE_RATE_HZ / 2;
/** Sample value that graphs read as an amplitude of 1. */
export const INT16_FULL_SCALE = 32767;

/** A whole track as a decoder returns it: one array per channel at `SAMPLE_RATE_HZ`. */
export interface DecodedAudio {
  readonly channels: readonly Float32Array[];
}

/** A validated track: mono, free of DC offset, with its peak near `INT16_FULL_SCALE`. */
export interface Signal {
  readonly samples: Int16Array;
  /** The same audio at `HALF_SAMPLE_RATE_HZ`, flat up to 4.5 kHz. */
  readonly halfRateSamples: Int16Array;
  readonly durationMs: number;
  /** RMS amplitude of the audible parts, where 1 is full scale. */
  readonly rmsLevel: number;
  /** RMS of the side signal divided by RMS of the mid signal: 0 for mono, at most 1. */
  readonly stereoWidth: number;
}
