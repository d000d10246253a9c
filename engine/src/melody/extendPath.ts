import type { AnalysisContext } from '../inference/analysisContext';
import type { CandidateRegion } from './findCandidateRegions';
import { ROW_HOP_STEPS } from './parameters';
import { scoreSteps, type TransposedPair } from './scoreSteps';

const BAND_RADIUS_STEPS = 5;
/** Cost of advancing in B by one step more or less than the region's speed implies. */
const WARP_COST = 0.4;
/** Extension stops this far below the best score, or this many rows after it. */
const MAX_SCORE_DROP = 6;
const MAX_ROWS_WITHOUT_GAIN = 32;
const YIELD_INTERVAL_ROWS = 256;

export interface PathCell {
  readonly stepA: number;
  readonly stepB: number;
  /** What this cell adds to the score of its path. */
  readonly score: number;
}

/** The best path scores for one step of A and a band of steps of B. */
interface BandRow {
  readonly stepA: number;
  /** The step of B on the straight line through the region. */
  readonly lineStepB: number;
  readonly startStepB: number;
  readonly totals: readonly number[];
  readonly bestIndex: number;
}

/**
 * Returns the best path from the centre of `region` towards later (1) or earlier (−1) steps,
 * without the centre itself. This is the X-drop extension of gapped BLAST (Altschul et al.,
 * 1997), in a band that follows the best cell.
 */
export async function extendPath(
  pair: TransposedPair,
  region: CandidateRegion,
  direction: 1 | -1,
  context: AnalysisContext,
): Promise<PathCell[]> {
  const rows: BandRow[] = [];
  let best = { total: 0, rowCount: 0 };
  let row: BandRow | null = {
    stepA: region.stepA,
    lineStepB: region.stepB,
    startStepB: region.stepB,
    totals: [0],
    bestIndex: 0,
  };
  while (
    row &&
    row.totals[row.bestIndex] > best.total - MAX_SCORE_DROP &&
    rows.length < best.rowCount + MAX_ROWS_WITHOUT_GAIN
  ) {
    rows.push(row);
    if (row.totals[row.bestIndex] >= best.total) {
      best = { total: row.totals[row.bestIndex], rowCount: rows.length };
    }
    if (rows.length % YIELD_INTERVAL_ROWS === 0) {
      await context.yieldIfNeeded();
    }
    row = computeRow(pair, region, row, row.stepA + direction * ROW_HOP_STEPS);
  }
  return tracePath(rows.slice(0, best.rowCount));
}

/** Returns null beyond the end of either track. */
function computeRow(
  pair: TransposedPair,
  region: CandidateRegion,
  previous: BandRow,
  stepA: number,
): BandRow | null {
  const stepCountB = pair.b.pitches.length;
  const lineStepB = Math.round(
    region.stepB + (stepA - region.stepA) / region.speedRatio,
  );
  const unwarpedStartStepB =
    previous.startStepB + lineStepB - previous.lineStepB;
  const centreStepB = unwarpedStartStepB + previous.bestIndex;
  if (
    stepA < 0 ||
    stepA >= pair.a.pitches.length ||
    centreStepB < 0 ||
    centreStepB >= stepCountB
  ) {
    return null;
  }
  const startStepB = Math.max(0, centreStepB - BAND_RADIUS_STEPS);
  const endStepB = Math.min(stepCountB, centreStepB + BAND_RADIUS_STEPS + 1);
  const totals = scoreSteps(pair, stepA, startStepB, endStepB);
  let bestIndex = centreStepB - startStepB;
  for (let index = 0; index < totals.length; index++) {
    const unwarpedIndex = index + startStepB - unwarpedStartStepB;
    totals[index] += getEntryTotal(previous.totals, unwarpedIndex);
  }
  for (let index = 0; index < totals.length; index++) {
    if (totals[index] > totals[bestIndex]) {
      bestIndex = index;
    }
  }
  return { stepA, lineStepB, startStepB, totals, bestIndex };
}

/** Returns the best total with which a path can continue from `index` of `totals` or from a neighbour. */
function getEntryTotal(totals: readonly number[], index: number): number {
  const unwarped = totals[index] ?? -Infinity;
  const earlier = totals[index - 1] ?? -Infinity;
  const later = totals[index + 1] ?? -Infinity;
  const warped = (earlier > later ? earlier : later) - WARP_COST;
  return unwarped >= warped ? unwarped : warped;
}

/** Returns the path that ends in the best cell of the last row, ordered from the second row on. */
function tracePath(rows: readonly BandRow[]): PathCell[] {
  const path: PathCell[] = [];
  let index = rows[rows.length - 1].bestIndex;
  for (let rowIndex = rows.length - 1; rowIndex > 0; rowIndex--) {
    const { stepA, lineStepB, startStepB, totals } = rows[rowIndex];
    const previous = rows[rowIndex - 1];
    const stepB = startStepB + index;
    const previousIndex = findEntryIndex(
      previous.totals,
      stepB - (lineStepB - previous.lineStepB) - previous.startStepB,
    );
    path.push({
      stepA,
      stepB,
      score: totals[index] - previous.totals[previousIndex],
    });
    index = previousIndex;
  }
  return path.reverse();
}

/** Returns the index that `getEntryTotal` chose. */
function findEntryIndex(totals: readonly number[], index: number): number {
  const entryTotal = getEntryTotal(totals, index);
  if (entryTotal === totals[index]) {
    return index;
  }
  return entryTotal === totals[index - 1] - WARP_COST ? index - 1 : index + 1;
}
