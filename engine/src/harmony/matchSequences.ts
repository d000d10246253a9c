import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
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
  for (const path of tracePaths(rows, scoring.warpCost)) {
    await context.yieldIfNeeded();
    candidates.push({
      ...locatePassage(a, b, path.cells, transposition),
      statistic: computeStatistic(
        path.score * computeLoopDiscount(rows, path.cells),
        backgroundScore,
      ),
    });
  }
  const maxWeight = Math.max(
    weightedA.totalWeight.data[0],
    weightedB.totalWeight.data[0],
  );
  const identicalScore = (1 - scoring.threshold) * maxWeight;
  const statistic = Math.max(
    0,
    ...candidates.map(candidate => candidate.statistic),
  );
  return {
    statistic,
    // Identical material would receive the same discounts.
    maxStatistic:
      statistic > 0 ? statistic * Math.sqrt(identicalScore / score) : 0,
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
