import type { AnalysisContext } from '../inference/analysisContext';
import type { Contour } from './contour';
import { extendPath } from './extendPath';
import { findBestSection, type Alignment } from './findBestSection';
import type { CandidateRegion } from './findCandidateRegions';
import { findTransposition } from './findTransposition';
import { ROW_HOP_STEPS } from './parameters';
import { scoreSteps } from './scoreSteps';

/** Share of the score that is lost per unit of `|ln(speedRatio)|`: related tunes tend to have similar speeds. */
const SPEED_CHANGE_COST = 0.3;
/** Bounds the work on two loops, in which every region extends over both tracks. */
const MAX_PATH_CELL_COUNT = 8000;
/** A region near a path of 30 s is skipped. A shorter path may have the wrong speed or transposition. */
const MIN_ESTABLISHED_PATH_ROWS = 160;
const MAX_PATH_DISTANCE_STEPS = 4;

/** Returns the best local alignment through each of `regions`, highest score first. */
export async function alignRegions(
  a: Contour,
  b: Contour,
  regions: readonly CandidateRegion[],
  context: AnalysisContext,
): Promise<Alignment[]> {
  const alignments: Alignment[] = [];
  let pathCellCount = 0;
  for (const [index, region] of regions.entries()) {
    if (
      pathCellCount < MAX_PATH_CELL_COUNT &&
      !alignments.some(alignment => containsRegion(alignment, region))
    ) {
      const alignment = await alignRegion(a, b, region, context);
      alignments.push(alignment);
      pathCellCount += alignment.path.length;
    }
    await context.yieldIfNeeded();
    context.reportProgress((index + 1) / regions.length);
  }
  return alignments.sort((left, right) => right.score - left.score);
}

async function alignRegion(
  a: Contour,
  b: Contour,
  region: CandidateRegion,
  context: AnalysisContext,
): Promise<Alignment> {
  const { stepA, stepB, speedRatio } = region;
  const pair = { a, b, transposition: findTransposition(a, b, region) };
  const centre = {
    stepA,
    stepB,
    score: scoreSteps(pair, stepA, stepB, stepB + 1)[0],
  };
  const earlier = await extendPath(pair, region, -1, context);
  const later = await extendPath(pair, region, 1, context);
  const { path, score } = findBestSection(
    earlier.reverse().concat(centre, later),
  );
  const speedFactor = 1 - SPEED_CHANGE_COST * Math.abs(Math.log(speedRatio));
  // A path has one cell per row of A. The square root makes its score the same from either side.
  return { path, score: (score * speedFactor) / Math.sqrt(speedRatio) };
}

function containsRegion(
  { path }: Alignment,
  { stepA, stepB }: CandidateRegion,
): boolean {
  if (path.length < MIN_ESTABLISHED_PATH_ROWS) {
    return false;
  }
  const cell = path[(stepA - path[0].stepA) / ROW_HOP_STEPS];
  return (
    cell !== undefined &&
    Math.abs(cell.stepB - stepB) <= MAX_PATH_DISTANCE_STEPS
  );
}
