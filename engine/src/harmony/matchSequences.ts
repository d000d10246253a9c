import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import type {
  DimensionMatch,
  PassageCandidate,
} from '../result/dimensionMatch';
import {
  alignSequences,
  computeScoreRows,
  type AlignmentScoring,
} from './alignSequences';
import { locatePassage } from './locatePassage';
import { computeLoopDiscount } from './loopDiscount';
import { FRAME_DURATION_MS } from './parameters';
import { tracePaths } from './tracePaths';
import type { TrackSequence } from './trackSequence';

/** The same chords under another melody must not pass for a copy of the track. */
const IDENTITY_FACTOR_BY_LEAD_DISTANCE: Curve = [
  [0.2, 1],
  [0.5, 0.8],
];

/** Finds the best local alignments of two sequences, in the transposition that fits best. */
export async function matchSequences(
  a: TrackSequence,
  b: TrackSequence,
  scoring: AlignmentScoring,
  context: AnalysisContext,
): Promise<DimensionMatch> {
  const weightedA = await context.runModel('harmony_weighting', {
    vectors: a.vectors,
  });
  const weightedB = await context.runModel('harmony_weighting', {
    vectors: b.vectors,
  });
  const problem = {
    ...scoring,
    a: weightedA.weightedVectors,
    b: weightedB.weightedVectors,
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
  for (const path of tracePaths(rows, scoring.warpCost)) {
    await context.yieldIfNeeded();
    const { span, leadDistance } = locatePassage(
      a,
      b,
      path.cells,
      transposition,
    );
    const discountedScore = path.score * computeLoopDiscount(rows, path.cells);
    candidates.push({
      ...span,
      statistic: computeStatistic(discountedScore, backgroundScore),
    });
    leadDistances.push(leadDistance);
  }

  const maxWeight = Math.max(
    weightedA.totalWeight.data[0],
    weightedB.totalWeight.data[0],
  );
  const identity =
    Math.sqrt(score / ((1 - scoring.threshold) * maxWeight)) *
    evaluateCurve(IDENTITY_FACTOR_BY_LEAD_DISTANCE, Math.min(...leadDistances));
  const statistic = Math.max(
    0,
    ...candidates.map(candidate => candidate.statistic),
  );
  return {
    statistic,
    // Identical material would receive the same discounts.
    maxStatistic: statistic > 0 ? statistic / identity : 0,
    comparedMsA: getDurationMs(a),
    comparedMsB: getDurationMs(b),
    candidates,
  };
}

/** Discounts tracks that also align in the wrong keys. The outer root shortens the tail of chance scores. */
function computeStatistic(score: number, backgroundScore: number): number {
  return Math.sqrt(score / Math.sqrt(1 + backgroundScore));
}

function getDurationMs({ vectors, hopFrames }: TrackSequence): number {
  return vectors.dims[0] * hopFrames * FRAME_DURATION_MS;
}
