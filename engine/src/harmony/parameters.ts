import type { Framing } from '../signal/framing';
import { HALF_SAMPLE_RATE_HZ } from '../signal/signal';

/** Windows of 372 ms over `Signal.halfRateSamples`, long enough to resolve bass notes. */
export const SPECTRUM_FRAMING: Framing = {
  windowSizeSamples: 4096,
  hopSizeSamples: 2048,
  chunkFrameCount: 32,
  marginFrameCount: 0,
};
export const FRAME_DURATION_MS =
  (1000 * SPECTRUM_FRAMING.hopSizeSamples) / HALF_SAMPLE_RATE_HZ;

export const PITCH_CLASS_COUNT = 12;
/** MIDI pitch of the lowest semitone of the spectrum: C1. */
export const LOWEST_PITCH = 24;
export const BINS_PER_SEMITONE = 3;
/** Seven octaves. The middle bin of each semitone is in tune. */
export const TUNED_BIN_COUNT = 7 * PITCH_CLASS_COUNT * BINS_PER_SEMITONE;
/** One more bin at each end lets tuning correction shift the spectrum. */
export const UNTUNED_BIN_COUNT = TUNED_BIN_COUNT + 2;

/**
 * What the activations of a frame say about each pitch class: that it is the root of
 * a major or minor chord, is in the bass, is in the lead melody, or sounds in any part.
 */
export const ACTIVATION_CHANNELS = [
  'major',
  'minor',
  'bass',
  'lead',
  'notes',
] as const;
export type ActivationChannel = (typeof ACTIVATION_CHANNELS)[number];
/** The activation of a probability of 1. */
export const MAX_ACTIVATION = 255;
export const ACTIVATION_SIZE = ACTIVATION_CHANNELS.length * PITCH_CLASS_COUNT;

/** Periods of a loop, from 4 to 24 steps of an alignment: about 2 to 15 s. */
export const LOOP_LAGS = Array.from({ length: 21 }, (_, index) => 4 + index);
/** Rows of the alignment matrix that one run of `harmony_alignment` computes. */
export const ALIGNMENT_ROW_COUNT = 32;
/** Frames of activations in one step of the harmony alignment: 557 ms. */
export const CHROMA_HOP_FRAMES = 3;

/** Returns the index of pitch class C of `channel` within a frame of activations. */
export function getChannelOffset(channel: ActivationChannel): number {
  return ACTIVATION_CHANNELS.indexOf(channel) * PITCH_CLASS_COUNT;
}
