import type { AnalysisContext } from '../inference/analysisContext';
import type { Contour } from './contour';
import { extendPath } from './extendPath';
import { findBestSection, type Alignment } from './findBestSection';
import { ROW_HOP_STEPS } from './parameters';
import { scoreSteps } from './scoreSteps';
import { getSpeedFactor, type TransposedRegion } from './selectRegions';

/** Bounds the work on two loops, in which every region extends over both tracks. */
const MAX_PATH_CELL_COUNT = 8000;
/** A region near a path of 30 s is skipped. A shorter path may have the wrong speed or transposition. */
const MIN_ESTABLISHED_PATH_ROWS = 160;
const MAX_PATH_DISTANCE_STEPS = 4;

export interface RegionAlignment extends Alignment {
  readonly region: TransposedRegion;
}

/** Returns the best local alignment through each of `regions`, highest score first. */
export async function alignRegions(
  a: Contour,
  b: Contour,
  regions: readonly TransposedRegion[],
  context: AnalysisContext,
): Promise<RegionAlignment[]> {
  const alignments: RegionAlignment[] = [];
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
  region: TransposedRegion,
  context: AnalysisContext,
): Promise<RegionAlignment> {
  const { stepA, stepB, speedRatio, transposition } = region;
  const pair = { a, b, transposition };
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
  // A path has one cell per row of A. The square root makes its score the same from either side.
  const factor = getSpeedFactor(speedRatio) / Math.sqrt(speedRatio);
  return {
    region,
    path: path.map(cell => ({
      stepA: cell.stepA,
      stepB: cell.stepB,
      score: factor * cell.score,
    })),
    score: factor * score,
  };
}

function containsRegion(
  { path }: Alignment,
  { stepA, stepB }: TransposedRegion,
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
