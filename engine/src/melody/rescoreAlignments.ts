import {
  predictFromLengths,
  type ComparedLengths,
} from '../calibration/chanceModel';
import type { AnalysisContext } from '../inference/analysisContext';
import type { RegionAlignment } from './alignRegions';
import { computeChainScore } from './computeChainScore';
import { findBestSection, type Alignment } from './findBestSection';

/** Predict the score of a typical chance alignment, which is the cost of each link of a chain. */
const LINK_COST_COEFFICIENTS = [9.6, 1.6, 1.6];
/** With this cost per cell, only a section in which nearly every note agrees scores well. */
const DENSE_CELL_COST = 0.17;
/** These map the 99th percentile of dense sections in unrelated pairs to that of whole alignments. */
const DENSE_SCORE_OFFSET = 11.5;
const DENSE_SCORE_GAIN = 6;
/** One phrase can put long tracks clearly beyond chance, but no further. Short tracks need no such credit. */
const MAX_DENSE_SCORE_COEFFICIENTS = [45, 24, 0];

/**
 * Multiplies the scores of `alignments` by `scale`, and credits two kinds of evidence that one
 * local alignment undervalues: a chain of matches, and a short match that is nearly exact.
 * Both `alignments` and the result are sorted by score.
 */
export async function rescoreAlignments(
  alignments: readonly RegionAlignment[],
  lengths: ComparedLengths,
  scale: number,
  context: AnalysisContext,
): Promise<Alignment[]> {
  const linkCost = predictFromLengths(LINK_COST_COEFFICIENTS, lengths);
  const maxDenseScore = predictFromLengths(
    MAX_DENSE_SCORE_COEFFICIENTS,
    lengths,
  );
  const chainScore = await computeChainScore(alignments, linkCost, context);
  const [best, ...others] = alignments;

  return [{ path: best.path, score: chainScore }, ...others]
    .map(({ path, score }) => {
      const dense = findBestSection(path, DENSE_CELL_COST);
      const denseScore = Math.min(
        DENSE_SCORE_GAIN * (scale * dense.score - DENSE_SCORE_OFFSET),
        maxDenseScore,
      );
      return { path, score: Math.max(scale * score, denseScore) };
    })
    .sort((left, right) => right.score - left.score);
}
