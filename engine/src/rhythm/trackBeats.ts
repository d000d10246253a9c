import type { AnalysisContext } from '../inference/analysisContext';
import { computeMean, computeQuantile, findMaxIndex } from '../math/statistics';
import { estimateBeatPeriod } from './estimateBeatPeriod';
import { FRAME_DURATION_MS } from './parameters';
import { pickPeaks } from './pickPeaks';

/** Largest relative difference between one beat interval and the period. */
const MAX_INTERVAL_DEVIATION = 0.2;
/** Cost of an interval per squared relative deviation, in units of activation. */
const DEVIATION_COST = 25;
/** Intervals further than this from the median do not count towards the tempo. */
const STEADY_INTERVAL_DEVIATION = 0.08;
/** The grid starts and ends on a beat with at least this activation. */
const MIN_OUTER_ACTIVATION = 0.2;
const MIN_BEAT_COUNT = 8;
/** Lowest product of regularity and beat activation that counts as a steady beat. */
const MIN_CLARITY = 0.04;
const YIELD_INTERVAL_FRAMES = 2048;

export interface Beats {
  readonly bpm: number | null;
  /** Frame indices; empty when there is no steady beat. */
  readonly frames: readonly number[];
  readonly timesMs: readonly number[];
}

export async function trackBeats(
  activation: Float32Array,
  context: AnalysisContext,
): Promise<Beats> {
  const { periodMs, regularity } = estimateBeatPeriod(pickPeaks(activation));
  const path = await findBeatPath(activation, periodMs, context);
  const supported = path.filter(
    frame => activation[frame] >= MIN_OUTER_ACTIVATION,
  );
  const frames = path.filter(
    frame => frame >= supported[0] && frame <= supported[supported.length - 1],
  );
  const strength = computeQuantile(
    frames.map(frame => activation[frame]),
    0.75,
  );
  if (
    supported.length < MIN_BEAT_COUNT ||
    regularity * strength < MIN_CLARITY
  ) {
    return { bpm: null, frames: [], timesMs: [] };
  }
  const timesMs = smoothFrames(frames).map(frame =>
    Math.round(frame * FRAME_DURATION_MS),
  );
  return { bpm: computeBpm(timesMs), frames, timesMs };
}

/** Returns the frames that best combine high activation with even spacing (Ellis, 2007). */
async function findBeatPath(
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

/** Averages each beat with its neighbours, which removes most of the rounding to frames. */
function smoothFrames(frames: readonly number[]): number[] {
  return frames.map((frame, index) =>
    index === 0 || index === frames.length - 1
      ? frame
      : (frames[index - 1] + 2 * frame + frames[index + 1]) / 4,
  );
}

function computeBpm(timesMs: readonly number[]): number {
  const intervalsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - timesMs[index])
    .sort((left, right) => left - right);
  const medianMs = intervalsMs[Math.floor(intervalsMs.length / 2)];
  const steadyIntervalsMs = intervalsMs.filter(
    intervalMs =>
      Math.abs(intervalMs / medianMs - 1) <= STEADY_INTERVAL_DEVIATION,
  );
  return Math.round((10 * 60_000) / computeMean(steadyIntervalsMs)) / 10;
}
