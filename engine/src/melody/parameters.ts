import type { Framing } from '../signal/framing';
import { HALF_SAMPLE_RATE_HZ } from '../signal/signal';

export const MELODY_FRAMING: Framing = {
  windowSizeSamples: 1408,
  hopSizeSamples: 352,
  chunkFrameCount: 256,
  marginFrameCount: 16,
};
export const HOP_MS =
  (1000 * MELODY_FRAMING.hopSizeSamples) / HALF_SAMPLE_RATE_HZ;

/** Frames in one step of a `Contour`. */
export const STEP_FRAME_COUNT = 6;
export const STEP_MS = STEP_FRAME_COUNT * HOP_MS;

/** Steps of B over which the candidate search compares intervals. */
export const WINDOW_STEP_COUNT = 32;
/** Speeds of B relative to A that the candidate search tries. */
export const SPEED_RATIOS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5].map(
  exponent => 1.12 ** exponent,
);
