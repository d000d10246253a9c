import type { AnalysisContext } from '../inference/analysisContext';
import { computeMean, computeQuantile, computeSum } from '../math/statistics';
import type { Activations } from './computeActivations';
import { estimateBeatPeriod } from './estimateBeatPeriod';
import { findBeatPath } from './findBeatPath';
import { FRAME_DURATION_MS, TRANSCRIBED_KINDS } from './parameters';
import { pickPeaks, selectPeakTimes } from './pickPeaks';

/** Largest relative difference between a steady interval and the period. */
const STEADY_INTERVAL_DEVIATION = 0.08;
const MIN_ONSET_ACTIVATION = 0.2;
const MIN_BEAT_COUNT = 8;
/** Lowest product of regularity and beat activation that counts as a steady beat. */
const MIN_CLARITY = 0.04;
/** A backbeat can double a tempo below 105 BPM, and halve one above it. */
const MIDDLE_PERIOD_MS = 570;
const MIN_BACKBEAT_STRENGTH = 0.6;
/** Share of the tracked duration that the backbeat must fill. */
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
  const frames = await findCountedBeats(activations, periodMs, context);
  await context.yieldIfNeeded();
  const strength = computeQuantile(
    frames.map(frame => activations.beat[frame]),
    0.75,
  );
  if (
    selectOnsetFrames(frames, activations).length < MIN_BEAT_COUNT ||
    regularity * strength < MIN_CLARITY
  ) {
    return { bpm: null, frames: [], timesMs: [] };
  }
  const timesMs = smoothFrames(frames).map(frame =>
    Math.round(frame * FRAME_DURATION_MS),
  );
  return { bpm: computeBpm(timesMs), frames, timesMs };
}

/** Musicians count with the snare on beats 2 and 4, which may be double or half the model's tempo. */
async function findCountedBeats(
  activations: Activations,
  periodMs: number,
  context: AnalysisContext,
): Promise<number[]> {
  const { beat, snare } = activations;
  const path = trimPath(
    await findBeatPath(beat, periodMs, context),
    activations,
  );
  const snareTimesMs = selectPeakTimes(pickPeaks(snare), MIN_BACKBEAT_STRENGTH);
  const otherPeriodMs =
    periodMs > MIDDLE_PERIOD_MS ? periodMs / 2 : periodMs * 2;
  const backbeatMs = computeSum(
    selectSteadyIntervals(listIntervals(snareTimesMs), 2 * otherPeriodMs),
  );
  if (backbeatMs <= MIN_BACKBEAT_SHARE * path.length * periodMs) {
    return path;
  }
  const combined = beat.map((value, frame) => value + snare[frame]);
  return trimPath(
    await findBeatPath(combined, otherPeriodMs, context),
    activations,
  );
}

/** Starts and ends `path` on an onset, because the model continues a beat into silence. */
function trimPath(path: readonly number[], activations: Activations): number[] {
  const onsetFrames = selectOnsetFrames(path, activations);
  const lastFrame = onsetFrames[onsetFrames.length - 1];
  return path.filter(frame => frame >= onsetFrames[0] && frame <= lastFrame);
}

function selectOnsetFrames(
  frames: readonly number[],
  activations: Activations,
): number[] {
  return frames.filter(frame =>
    TRANSCRIBED_KINDS.some(
      kind => activations[kind][frame] >= MIN_ONSET_ACTIVATION,
    ),
  );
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
