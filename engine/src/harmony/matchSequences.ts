import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import type {
  DimensionMatch,
  PassageCandidate,
} from '../result/dimensionMatch';
import { alignSequences, computeScoreRows } from './alignSequences';
import { locatePassage } from './locatePassage';
import { discountLoop } from './loopDiscount';
import { FRAME_DURATION_MS } from './parameters';
import { tracePaths } from './tracePaths';
import type { PitchClassVectors, TrackSequence } from './trackSequence';

/** The same chords under another melody must not pass for a copy of the track. */
const IDENTITY_FACTOR_BY_LEAD_DISTANCE: Curve = [
  [0.2, 1],
  [0.5, 0.8],
];

export interface SequenceScoring {
  /**
   * The alignment's threshold, by the geometric mean of the weighted durations in seconds.
   * Short tracks offer few chance matches, so a looser likeness already counts.
   */
  readonly thresholdCurve: Curve;
  readonly warpCost: number;
  /** About the most that a shared loop is worth: above most unrelated pairs, but too little for a passage. */
  readonly loopStatistic: number;
}

interface WeightedSequence {
  readonly vectors: PitchClassVectors;
  readonly totalWeight: number;
  /** The duration, in which silence counts for nothing and repetition for little. */
  readonly durationMs: number;
}

/** Finds the best local alignments of two sequences, in the transposition that fits best. */
export async function matchSequences(
  a: TrackSequence,
  b: TrackSequence,
  { thresholdCurve, warpCost, loopStatistic }: SequenceScoring,
  context: AnalysisContext,
): Promise<DimensionMatch> {
  const weightedA = await weightSequence(a, context);
  const weightedB = await weightSequence(b, context);
  const threshold = evaluateCurve(
    thresholdCurve,
    Math.sqrt(weightedA.durationMs * weightedB.durationMs) / 1000,
  );
  const problem = {
    a: weightedA.vectors,
    b: weightedB.vectors,
    threshold,
    warpCost,
  };
  const { score, transposition, backgroundScore } = await alignSequences(
    problem,
    scopeProgress(context, 0, 0.8),
  );
  const rows = await computeScoreRows(
    problem,
    transposition,
    scopeProgress(context, 0.8, 1),
  );

  const candidates: PassageCandidate[] = [];
  const leadDistances: number[] = [];
  for (const path of tracePaths(rows, warpCost)) {
    await context.yieldIfNeeded();
    const { span, leadDistance } = locatePassage(
      a,
      b,
      path.cells,
      transposition,
    );
    const pathStatistic = computeStatistic(path.score, backgroundScore);
    candidates.push({
      ...span,
      statistic: discountLoop(pathStatistic, loopStatistic, rows, path.cells),
    });
    leadDistances.push(leadDistance);
  }

  const maxWeight = Math.max(weightedA.totalWeight, weightedB.totalWeight);
  const identity =
    Math.sqrt(score / ((1 - threshold) * maxWeight)) *
    evaluateCurve(IDENTITY_FACTOR_BY_LEAD_DISTANCE, Math.min(...leadDistances));
  const statistic = Math.max(
    0,
    ...candidates.map(candidate => candidate.statistic),
  );
  return {
    statistic,
    // Identical material would receive the same discounts.
    maxStatistic: statistic > 0 ? statistic / identity : 0,
    comparedMsA: weightedA.durationMs,
    comparedMsB: weightedB.durationMs,
    candidates,
  };
}

/** Discounts tracks that also align in the wrong keys. The outer root shortens the tail of chance scores. */
function computeStatistic(score: number, backgroundScore: number): number {
  return Math.sqrt(score / Math.sqrt(1 + backgroundScore));
}

async function weightSequence(
  { vectors, hopFrames }: TrackSequence,
  context: AnalysisContext,
): Promise<WeightedSequence> {
  const outputs = await context.runModel('harmony_weighting', { vectors });
  const [totalWeight] = outputs.totalWeight.data;
  return {
    vectors: outputs.weightedVectors,
    totalWeight,
    durationMs: totalWeight * hopFrames * FRAME_DURATION_MS,
  };
}
