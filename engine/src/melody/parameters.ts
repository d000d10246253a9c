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

/** Frames between two steps of a `Contour`: 96 ms. */
export const STEP_HOP_FRAMES = 3;
/** Steps overlap by half. The rows of a contour are every second step, and do not overlap. */
export const ROW_HOP_STEPS = 2;
/** Frames that one step summarises. */
export const STEP_SIZE_FRAMES = ROW_HOP_STEPS * STEP_HOP_FRAMES;

/** Length of the windows whose intervals the candidate search compares, in rows of B: 6 s. */
export const WINDOW_SIZE_ROWS = 32;
/** Windows of B that the candidate search returns for each window of A. */
export const PEAK_COUNT_PER_WINDOW = 12;
/** Speeds of B relative to A that the candidate search tries. */
export const SPEED_RATIOS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5].map(
  exponent => 1.12 ** exponent,
);
