import {
  computeMean,
  computeQuantile,
  computeSum,
  findMaxIndex,
} from '../math/statistics';
import type { PassageSpan } from '../result/dimensionMatch';
import type { PathCell } from './extendPath';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS, STEP_HOP_FRAMES, STEP_SIZE_FRAMES } from './parameters';
import { wrapInterval } from './pitchClass';
import { PitchClassHistogram } from './pitchClassHistogram';
import { synchroniseFrames, type FrameSpan } from './synchroniseFrames';

/** Converts `path` to two spans that stay in time and in tune when played together at one speed. */
export function locateSpan(
  a: MelodyFeatures,
  b: MelodyFeatures,
  path: readonly PathCell[],
): PassageSpan {
  const interval = measureInterval(a, b, path);
  const span = clipSpan(
    synchroniseFrames(a.pitches, b.pitches, fitLine(path), interval),
    b.pitches.length - 1,
  );
  return {
    aStartMs: span.startA * HOP_MS,
    aEndMs: span.endA * HOP_MS,
    bStartMs: span.startB * HOP_MS,
    bEndMs: span.endB * HOP_MS,
    pitchShiftSemitones: interval - 12 * Math.trunc(Math.round(interval) / 12),
    speedRatio: getSpeedRatio(span),
  };
}

/** Returns the median pitch of B relative to A over the better half of the cells, octaves included. */
function measureInterval(
  a: MelodyFeatures,
  b: MelodyFeatures,
  path: readonly PathCell[],
): number {
  const medianScore = computeQuantile(
    path.map(cell => cell.score),
    0.5,
  );
  const intervals = path
    .filter(cell => cell.score >= medianScore)
    .map(cell => b.contour.pitches[cell.stepB] - a.contour.pitches[cell.stepA]);
  const histogram = new PitchClassHistogram();
  intervals.forEach(interval => histogram.addWeight(interval, 1));
  const mode =
    intervals[
      findMaxIndex(
        intervals.map(interval => histogram.getSimilarWeight(interval)),
      )
    ];
  const octaveCount = Math.round((computeQuantile(intervals, 0.5) - mode) / 12);
  const residuals = intervals.map(interval => wrapInterval(interval - mode));
  return mode + computeQuantile(residuals, 0.5) + 12 * octaveCount;
}

/** Returns the least-squares line through the cells of `path`, from its first to its last frame of A. */
function fitLine(path: readonly PathCell[]): FrameSpan {
  const meanA = computeMean(path.map(cell => cell.stepA));
  const meanB = computeMean(path.map(cell => cell.stepB));
  const slope =
    computeSum(path.map(cell => (cell.stepA - meanA) * (cell.stepB - meanB))) /
    computeSum(path.map(cell => (cell.stepA - meanA) ** 2));
  const startA = path[0].stepA * STEP_HOP_FRAMES;
  const endA =
    path[path.length - 1].stepA * STEP_HOP_FRAMES + STEP_SIZE_FRAMES - 1;
  const [startB, endB] = [startA, endA].map(
    frameA => getCentreFrame(meanB) + slope * (frameA - getCentreFrame(meanA)),
  );
  return { startA, endA, startB, endB };
}

function getCentreFrame(step: number): number {
  return step * STEP_HOP_FRAMES + (STEP_SIZE_FRAMES - 1) / 2;
}

/** Shortens `span` along its line until it lies within B. */
function clipSpan(span: FrameSpan, lastFrameB: number): FrameSpan {
  const startB = Math.max(0, span.startB);
  const endB = Math.min(lastFrameB, span.endB);
  return {
    startA: span.startA + (startB - span.startB) * getSpeedRatio(span),
    endA: span.endA + (endB - span.endB) * getSpeedRatio(span),
    startB,
    endB,
  };
}

function getSpeedRatio({ startA, endA, startB, endB }: FrameSpan): number {
  return (endA - startA) / (endB - startB);
}
