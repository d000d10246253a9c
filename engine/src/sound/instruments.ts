import { computeTopMean } from '../math/computeTopMean';
import { INSTRUMENTS } from '../result/constants';
import type { Instrument } from '../result/schemas';

/** The model overrates voice and drums in real recordings, and underrates the rest. */
const MIN_CONFIDENCES: Readonly<Record<Instrument, number>> = {
  voice: 0.9,
  drums: 0.75,
  bass: 0.8,
  guitar: 0.6,
  piano: 0.55,
  strings: 0.55,
  winds: 0.5,
  synth: 0.6,
};

/** Averages the more probable half of the segments, since few instruments play throughout. */
export function computeConfidence(probabilities: readonly number[]): number {
  return computeTopMean(probabilities, 0.5);
}

/** `confidences` are in the order of `INSTRUMENTS`. */
export function nameInstruments(confidences: readonly number[]): Instrument[] {
  return INSTRUMENTS.filter(
    (instrument, index) => confidences[index] >= MIN_CONFIDENCES[instrument],
  );
}
