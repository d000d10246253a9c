import type { AnalysisContext } from '../inference/analysisContext';
import { computeMean, computeQuantile } from '../math/statistics';
import type { Activations } from './computeActivations';
import { estimateBeatPeriod } from './estimateBeatPeriod';
import { findBeatPath } from './findBeatPath';
import { FRAME_DURATION_MS, TRANSCRIBED_KINDS } from './parameters';
import { pickPeaks, selectPeakTimes } from './pickPeaks';

/** Largest relative difference between a steady interval and the period. */
const STEADY_INTERVAL_DEVIATION = 0.08;
/** The grid starts and ends on an onset, because the model continues a beat into silence. */
const MIN_ONSET_ACTIVATION = 0.2;
const MIN_BEAT_COUNT = 8;
/** Lowest product of regularity and beat activation that counts as a steady beat. */
const MIN_CLARITY = 0.04;
/** Below 105 BPM, one snare stroke per beat is a backbeat at double the tempo. */
const MIN_HALVED_PERIOD_MS = 570;
const MIN_BACKBEAT_STRENGTH = 0.6;
const MIN_BACKBEAT_SHARE = 0.5;

export interface Beats {
  readonly bpm: number | null;
  /** Frame indices; empty when there is no steady beat. */
  readonly frames: readonly number[];
  readonly timesMs: readonly number[];
}

export async function trackBeats(
  activations: Activations,
  context: AnalysisContext,
): Promise<Beats> {
  const beatPeaks = pickPeaks(activations.beat);
  await context.yieldIfNeeded();
  const { periodMs, regularity } = estimateBeatPeriod(beatPeaks);
  const path = await findCountedBeats(activations, periodMs, context);
  await context.yieldIfNeeded();
  const supported = path.filter(frame =>
    TRANSCRIBED_KINDS.some(
      kind => activations[kind][frame] >= MIN_ONSET_ACTIVATION,
    ),
  );
  const frames = path.filter(
    frame => frame >= supported[0] && frame <= supported[supported.length - 1],
  );
  const strength = computeQuantile(
    frames.map(frame => activations.beat[frame]),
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

/** The model counts fast rock in half time. Musicians count it with the snare on beats 2 and 4. */
async function findCountedBeats(
  { beat, snare }: Activations,
  periodMs: number,
  context: AnalysisContext,
): Promise<number[]> {
  const path = await findBeatPath(beat, periodMs, context);
  const snareTimesMs = selectPeakTimes(pickPeaks(snare), MIN_BACKBEAT_STRENGTH);
  const backbeatCount = selectSteadyIntervals(
    listIntervals(snareTimesMs),
    periodMs,
  ).length;
  if (
    periodMs < MIN_HALVED_PERIOD_MS ||
    backbeatCount < MIN_BACKBEAT_SHARE * path.length
  ) {
    return path;
  }
  const combined = beat.map((value, frame) => value + snare[frame]);
  return findBeatPath(combined, periodMs / 2, context);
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
  const intervalsMs = listIntervals(timesMs);
  const medianMs = new Int32Array(intervalsMs).sort()[
    Math.floor(intervalsMs.length / 2)
  ];
  const periodMs = computeMean(selectSteadyIntervals(intervalsMs, medianMs));
  return Math.round((10 * 60_000) / periodMs) / 10;
}

function listIntervals(timesMs: readonly number[]): number[] {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

function selectSteadyIntervals(
  intervalsMs: readonly number[],
  periodMs: number,
): number[] {
  return intervalsMs.filter(
    intervalMs =>
      Math.abs(intervalMs / periodMs - 1) <= STEADY_INTERVAL_DEVIATION,
  );
}
