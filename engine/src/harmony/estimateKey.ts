import { computeMean, computeSum, findMaxIndex } from '../math/statistics';
import {
  getPitchClass,
  getTriad,
  NO_TRIAD_CLASS,
  TRIAD_COUNT,
  type Triad,
} from './notation';
import {
  ACTIVATION_SIZE,
  getChannelOffset,
  PITCH_CLASS_COUNT,
} from './parameters';
import type { Transcription } from './transcribeHarmony';

/** How well each semitone above the tonic fits a key (Krumhansl and Kessler, 1982). */
const MAJOR_PROFILE = [
  6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88,
];
const MINOR_PROFILE = [
  6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17,
];
/** Log probability that a correlation of 1 with a profile adds to the model's. */
const PROFILE_WEIGHT = 6;
/** Flattens the combined distribution, so that confidence matches the share of right answers. */
const TEMPERATURE = 1.5;
/** Audio with a larger share of one pitch class is a steady tone. */
const MAX_PITCH_CLASS_SHARE = 0.6;
const MIN_KEY_PROBABILITY = 0.45;

interface KeyEstimate {
  readonly key: Triad;
  /** Probability of `key` among the 24 keys. */
  readonly confidence: number;
  /** Expected share of the track that has a key. */
  readonly tonalShare: number;
  /** True when some chunk has a key, however much silence or noise surrounds it. */
  readonly isTonal: boolean;
}

/** Combines the transcriber's key output with the distribution of the transcribed notes. */
export function estimateKey({
  keyLogProbabilities,
  activations,
}: Transcription): KeyEstimate {
  const modelProbabilities = Array.from(
    { length: TRIAD_COUNT },
    (_, classIndex) =>
      computeMean(
        keyLogProbabilities.map(chunk => Math.exp(chunk[classIndex])),
      ),
  );
  const noteTotals = sumNoteActivations(activations);
  const isSteadyTone =
    Math.max(...noteTotals) > MAX_PITCH_CLASS_SHARE * computeSum(noteTotals);
  const noteDistribution = standardiseVector(noteTotals);
  const weights = modelProbabilities.map((probability, classIndex) => {
    const correlation = correlateProfile(
      noteDistribution,
      getTriad(classIndex),
    );
    return (
      (probability * Math.exp(PROFILE_WEIGHT * correlation)) **
      (1 / TEMPERATURE)
    );
  });
  const bestClass = findMaxIndex(weights);
  return {
    key: getTriad(bestClass),
    confidence: weights[bestClass] / computeSum(weights),
    tonalShare: computeSum(modelProbabilities),
    isTonal: !isSteadyTone && keyLogProbabilities.some(hasKey),
  };
}

function hasKey(logProbabilities: Float32Array): boolean {
  return 1 - Math.exp(logProbabilities[NO_TRIAD_CLASS]) >= MIN_KEY_PROBABILITY;
}

function sumNoteActivations(activations: Uint8Array): number[] {
  return Array.from({ length: PITCH_CLASS_COUNT }, (_, pitchClass) => {
    let sum = 0;
    for (
      let index = getChannelOffset('notes') + pitchClass;
      index < activations.length;
      index += ACTIVATION_SIZE
    ) {
      sum += activations[index];
    }
    return sum;
  });
}

function correlateProfile(
  noteDistribution: readonly number[],
  { root, isMinor }: Triad,
): number {
  const profile = standardiseVector(isMinor ? MINOR_PROFILE : MAJOR_PROFILE);
  return computeSum(
    profile.map(
      (fit, interval) => fit * noteDistribution[getPitchClass(root + interval)],
    ),
  );
}

/** Returns `values` with a mean of 0 and a length of 1, or zeros if they are all equal. */
function standardiseVector(values: readonly number[]): number[] {
  const mean = computeMean(values);
  const deviations = values.map(value => value - mean);
  const norm = Math.hypot(...deviations) || 1;
  return deviations.map(deviation => deviation / norm);
}
