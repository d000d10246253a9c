import type { Framing } from '../signal/framing';

/** Frames in which the instrument model decides once: 2.2 s. */
export const SEGMENT_FRAME_COUNT = 64;
/** 70 ms windows every 35 ms of `Signal.samples`. */
export const SOUND_FRAMING: Framing = {
  windowSizeSamples: 1536,
  hopSizeSamples: 768,
  chunkFrameCount: 3 * SEGMENT_FRAME_COUNT,
  marginFrameCount: 0,
};
/** Frames per row of `levels` and `timbreSequence`: 139 ms. */
export const ROW_FRAME_COUNT = 4;
/** Bands from 50 Hz to 3.4 kHz, which a copy sampled at 8 kHz still has. */
export const TIMBRE_BAND_COUNT = 16;
/** The frequency ranges of `rangePowers`, in order. */
export const FREQUENCY_RANGES_HZ = {
  bass: [25, 150],
  middle: [150, 2500],
  treble: [2500, 10_000],
} as const;
