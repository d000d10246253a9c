import type { AnalysisContext } from '../inference/analysisContext';
import type { RegionAlignment } from './alignRegions';
import type { PathCell } from './extendPath';
import { findBestSection } from './findBestSection';
import { wrapInterval } from './pitchClass';

const MAX_TRANSPOSITION_DIFFERENCE_SEMITONES = 0.6;
/** Admits the neighbouring entries of `SPEED_RATIOS`. */
const MAX_LOG_SPEED_DIFFERENCE = 0.13;
/** The most steps of B that lie between two cells of a path. */
const MAX_CELL_SIZE_STEPS = 4;

/**
 * Takes alignments that are sorted by score. Adds to the first the others that have its
 * transposition and speed, each less `linkCost` and less what its steps have already scored.
 * This credits a tune whose phrases are reordered, or divided by rests of other lengths.
 */
export async function computeChainScore(
  alignments: readonly RegionAlignment[],
  linkCost: number,
  context: AnalysisContext,
): Promise<number> {
  const scoresByStepA = new Map<number, number>();
  const scoresByStepB = new Map<number, number>();

  function recordScores(path: readonly PathCell[]): void {
    for (const { stepA, stepB, score } of path) {
      scoresByStepA.set(stepA, score);
      for (let offset = 0; offset < MAX_CELL_SIZE_STEPS; offset++) {
        scoresByStepB.set(stepB + offset, score);
      }
    }
  }

  function subtractRecordedScore({ stepA, stepB, score }: PathCell): PathCell {
    const recordedScore = Math.max(
      0,
      scoresByStepA.get(stepA) ?? 0,
      scoresByStepB.get(stepB) ?? 0,
    );
    return { stepA, stepB, score: score - recordedScore };
  }

  const [best, ...others] = alignments;
  let chainScore = best.score;
  recordScores(best.path);
  for (const { path } of others.filter(other => isConsistent(best, other))) {
    await context.yieldIfNeeded();
    const gains = path.map(subtractRecordedScore);
    const link = findBestSection(gains);
    if (link.score > linkCost) {
      chainScore += link.score - linkCost;
      const startIndex = gains.indexOf(link.path[0]);
      recordScores(path.slice(startIndex, startIndex + link.path.length));
    }
  }
  return chainScore;
}

function isConsistent(
  { region: left }: RegionAlignment,
  { region: right }: RegionAlignment,
): boolean {
  return (
    Math.abs(wrapInterval(left.transposition - right.transposition)) <=
      MAX_TRANSPOSITION_DIFFERENCE_SEMITONES &&
    Math.abs(Math.log(left.speedRatio / right.speedRatio)) <=
      MAX_LOG_SPEED_DIFFERENCE
  );
}
