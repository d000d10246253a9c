import type { Framing } from '../signal/framing';
import { SAMPLE_RATE_HZ } from '../signal/signal';

/** 46 ms windows every 23 ms of `Signal.samples`. */
export const RHYTHM_FRAMING: Framing = {
  windowSizeSamples: 1024,
  hopSizeSamples: 512,
  chunkFrameCount: 256,
  marginFrameCount: 0,
};
export const FRAME_DURATION_MS =
  (1000 * RHYTHM_FRAMING.hopSizeSamples) / SAMPLE_RATE_HZ;
export const BAND_COUNT = 64;

export const DRUMS = ['kick', 'snare', 'hiHat'] as const;
export const TRANSCRIBED_KINDS = [...DRUMS, 'bassNote', 'note'] as const;
/** Rises of level from any source. Unlike a transcription, they hardly change in a degraded copy. */
export const ATTACK_KINDS = [
  'lowAttack',
  'middleAttack',
  'highAttack',
] as const;
export const ONSET_KINDS = [...TRANSCRIBED_KINDS, ...ATTACK_KINDS] as const;
export type Drum = (typeof DRUMS)[number];
export type OnsetKind = (typeof ONSET_KINDS)[number];

/** A step is a sixteenth note. */
export const STEPS_PER_BEAT = 4;
/** A backbeat, four on the floor and even eighth notes all repeat after this many steps. */
export const COMMON_PERIOD_STEPS = 2 * STEPS_PER_BEAT;
