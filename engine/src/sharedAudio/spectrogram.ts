import type { Tensor } from '../inference/inferenceRuntime';
import { copyPadded } from '../signal/channelChunk';
import type { Framing } from '../signal/framing';
import { HALF_SAMPLE_RATE_HZ } from '../signal/signal';
import type { PeakFeatures } from './peaks';

/** A 93 ms window and a 23 ms hop at `HALF_SAMPLE_RATE_HZ`. */
export const FRAMING: Framing = {
  windowSizeSamples: 1024,
  hopSizeSamples: 256,
  chunkFrameCount: 256,
  marginFrameCount: 16,
};
export const FRAME_DURATION_MS =
  (1000 * FRAMING.hopSizeSamples) / HALF_SAMPLE_RATE_HZ;

export const BINS_PER_SEMITONE = 3;
/** Five octaves from 130 Hz. */
export const BIN_COUNT = 180;
/** Stored value of a cell that holds the whole norm of its frame. */
export const QUANTISATION_SCALE = 200;

export interface SharedAudioFeatures extends PeakFeatures {
  /**
   * `[frame, BIN_COUNT]`. Magnitudes with their local mean and scale removed,
   * which leaves the detail that is particular to one recording. A frame has
   * unit norm, or less if it is silent or steady.
   */
  readonly spectrogram: Int8Array;
  /** Total duration of the frames that are neither silent nor steady. */
  readonly activeMs: number;
}

/** The spectrograms of the two tracks. */
export interface SpectrogramPair {
  readonly a: Int8Array;
  readonly b: Int8Array;
}

export function getFrameCount(spectrogram: Int8Array): number {
  return spectrogram.length / BIN_COUNT;
}

/** Copies `frameCount` frames. Those outside the track are zero. */
export function readFrames(
  spectrogram: Int8Array,
  startFrame: number,
  frameCount: number,
): Tensor<Int8Array> {
  const data = new Int8Array(frameCount * BIN_COUNT);
  copyPadded(spectrogram, startFrame * BIN_COUNT, data);
  return { data, dims: [frameCount, BIN_COUNT] };
}
