import { computeTopMean } from '../math/computeTopMean';
import { INSTRUMENTS } from '../result/constants';
import type { Instrument } from '../result/schemas';

/** Chosen on real recordings, in which the model overrates voice and underrates winds. */
const MIN_CONFIDENCES: Readonly<Record<Instrument, number>> = {
  voice: 0.92,
  drums: 0.8,
  bass: 0.8,
  guitar: 0.7,
  piano: 0.65,
  strings: 0.6,
  winds: 0.45,
  synth: 0.65,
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
