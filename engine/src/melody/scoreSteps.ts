import type { Contour } from './contour';
import { ROW_HOP_STEPS } from './parameters';
import { computePitchSimilarity } from './pitchClass';

export const MISMATCH_COST = 0.5;
const PHRASING_WEIGHT = 1.2;
const HEIGHT_WEIGHT = 0.2;

/** A power of two, so that a bit mask removes octaves from an index. */
const TABLE_SIZE = 1024;
const ENTRIES_PER_SEMITONE = TABLE_SIZE / 12;
const SIMILARITY_TABLE = Array.from({ length: TABLE_SIZE }, (_, index) =>
  computePitchSimilarity(index / ENTRIES_PER_SEMITONE),
);

export interface TransposedPair {
  readonly a: Contour;
  readonly b: Contour;
  /** Pitch of B relative to A in semitones, ignoring octaves. */
  readonly transposition: number;
}

/**
 * Scores `stepA` against each step of B from `startStepB` up to `endStepB`. A score is the
 * smaller weight where the pitches agree and `−MISMATCH_COST` where they differ, plus the
 * correlations of phrasing and height, which give credit to a tune that is only similar.
 */
export function scoreSteps(
  { a, b, transposition }: TransposedPair,
  stepA: number,
  startStepB: number,
  endStepB: number,
): number[] {
  const { pitches, confidences, weights, phrasings, heights } = b;
  const pitchA = a.pitches[stepA] + transposition;
  const confidenceA = a.confidences[stepA];
  const weightA = a.weights[stepA];
  const phrasingA = PHRASING_WEIGHT * a.phrasings[stepA];
  const heightA = HEIGHT_WEIGHT * a.heights[stepA];
  const scores: number[] = [];
  for (let stepB = startStepB; stepB < endStepB; stepB++) {
    const similarity =
      SIMILARITY_TABLE[
        ((pitches[stepB] - pitchA) * ENTRIES_PER_SEMITONE) & (TABLE_SIZE - 1)
      ];
    const confidenceB = confidences[stepB];
    const weightB = weights[stepB];
    const confidence = confidenceA < confidenceB ? confidenceA : confidenceB;
    const weight = weightA < weightB ? weightA : weightB;
    scores[stepB - startStepB] =
      confidence * (similarity * weight - (1 - similarity) * MISMATCH_COST) +
      phrasingA * phrasings[stepB] +
      heightA * heights[stepB];
  }
  return scores;
}

/** Returns the score of the alignment of `contour` with itself. */
export function computeSelfScore(contour: Contour): number {
  const pair = { a: contour, b: contour, transposition: 0 };
  let score = 0;
  for (let step = 0; step < contour.pitches.length; step += ROW_HOP_STEPS) {
    score += scoreSteps(pair, step, step, step + 1)[0];
  }
  return score;
}
