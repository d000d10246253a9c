import { computeMean, computeSum, findMaxIndex } from '../math/statistics';
import { getTriad, TRIAD_COUNT, type Triad } from './notation';
import type { Transcription } from './transcribe';

interface KeyEstimate {
  readonly key: Triad;
  /** Probability of `key` among the 24 keys. */
  readonly confidence: number;
  /** Probability that the track has a key at all. */
  readonly tonalProbability: number;
}

export function estimateKey({
  keyLogProbabilities,
}: Transcription): KeyEstimate {
  const probabilities = Array.from({ length: TRIAD_COUNT }, (_, classIndex) =>
    computeMean(keyLogProbabilities.map(chunk => Math.exp(chunk[classIndex]))),
  );
  const tonalProbability = computeSum(probabilities);
  const classIndex = findMaxIndex(probabilities);
  return {
    key: getTriad(classIndex),
    confidence: probabilities[classIndex] / tonalProbability,
    tonalProbability,
  };
}
