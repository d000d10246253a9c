import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import { FRAME_DURATION_MS } from './parameters';

/** Largest relative difference between one beat interval and the period. */
const MAX_INTERVAL_DEVIATION = 0.2;
/** Cost of an interval per squared relative deviation, in units of activation. */
const DEVIATION_COST = 25;
const YIELD_INTERVAL_FRAMES = 2048;

/** Returns the frames that best combine high activation with even spacing (Ellis, 2007). */
export async function findBeatPath(
  activation: Float32Array,
  periodMs: number,
  context: AnalysisContext,
): Promise<number[]> {
  const period = periodMs / FRAME_DURATION_MS;
  const minInterval = Math.round(period * (1 - MAX_INTERVAL_DEVIATION));
  const maxInterval = Math.round(period * (1 + MAX_INTERVAL_DEVIATION));
  const costs = Array.from(
    { length: maxInterval + 1 },
    (_, interval) => DEVIATION_COST * (interval / period - 1) ** 2,
  );
  const frameCount = activation.length;
  const scores = new Float64Array(frameCount);
  const predecessors = new Int32Array(frameCount);

  for (let frame = 0; frame < frameCount; frame++) {
    let bestScore = 0;
    let bestPredecessor = -1;
    const lastInterval = frame < maxInterval ? frame : maxInterval;
    for (let interval = minInterval; interval <= lastInterval; interval++) {
      const score = scores[frame - interval] - costs[interval];
      if (score > bestScore) {
        bestScore = score;
        bestPredecessor = frame - interval;
      }
    }
    scores[frame] = bestScore + activation[frame];
    predecessors[frame] = bestPredecessor;
    if (frame % YIELD_INTERVAL_FRAMES === 0) {
      await context.yieldIfNeeded();
    }
  }

  const path: number[] = [];
  for (
    let frame = findMaxIndex(scores);
    frame >= 0;
    frame = predecessors[frame]
  ) {
    path.push(frame);
  }
  return path.reverse();
}
