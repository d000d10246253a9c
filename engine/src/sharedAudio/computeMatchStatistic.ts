import type { AnalysisContext } from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import { computeMean } from '../math/statistics';
import type { FrameComparison } from './alignSegment';
import { SEGMENT_FRAME_COUNT } from './parameters';

/** Evidence grows with length up to 4 s. Beyond that, a faithful cover would gain as much as a sample. */
const WINDOW_FRAME_COUNT = 2 * SEGMENT_FRAME_COUNT;
/** Deviations are measured between means over about one note. */
const NOTE_FRAME_COUNT = 9;

/**
 * Penalty by the deviation of timing: a copy keeps its timing, and a performer does not.
 * Other sounds mixed over a sample cause a deviation of about 0.04.
 */
const TIMING_PENALTY_CURVE: Curve = [
  [0.055, 0],
  [0.11, 0.15],
  [0.2, 1],
];
/** Penalty by the deviation of similarity. One sampled instrument in two tunes matches on some notes and not on the rest. */
const UNEVENNESS_PENALTY_CURVE: Curve = [
  [0.14, 0],
  [0.26, 0.18],
];
/** Similarity that two performances of the same notes can reach, by density. Pure tones have little else to differ in. */
const PERFORMANCE_SIMILARITY_CURVE: Curve = [
  [0.55, 0.8],
  [0.6, 0.55],
  [0.64, 0.14],
  [0.68, 0.09],
  [0.72, 0],
];

/**
 * Returns the evidence that `frames` hold one recording and not two performances
 * of the same notes: about 0.1 by chance, and 1 for 4 s of identical audio.
 */
export async function computeMatchStatistic(
  frames: readonly FrameComparison[],
  context: AnalysisContext,
): Promise<number> {
  const penalty =
    evaluateCurve(
      TIMING_PENALTY_CURVE,
      computeNoteDeviation(frames, 'timingError'),
    ) +
    evaluateCurve(
      UNEVENNESS_PENALTY_CURVE,
      computeNoteDeviation(frames, 'similarity'),
    );
  const lastStartIndex = Math.max(0, frames.length - WINDOW_FRAME_COUNT);
  let statistic = 0;
  for (
    let startIndex = 0;
    startIndex <= lastStartIndex;
    startIndex += SEGMENT_FRAME_COUNT
  ) {
    const window = frames.slice(startIndex, startIndex + WINDOW_FRAME_COUNT);
    statistic = Math.max(statistic, computeWindowStatistic(window, penalty));
    await context.yieldIfNeeded();
  }
  return statistic;
}

function computeWindowStatistic(
  frames: readonly FrameComparison[],
  penalty: number,
): number {
  let similaritySum = 0;
  let densitySum = 0;
  let activeFrameCount = Number.EPSILON;
  for (const { similarity, density, activity } of frames) {
    similaritySum += similarity;
    densitySum += density * activity;
    activeFrameCount += activity;
  }
  const baseline = evaluateCurve(
    PERFORMANCE_SIMILARITY_CURVE,
    densitySum / activeFrameCount,
  );
  const similarity =
    (similaritySum / activeFrameCount - baseline) / (1 - baseline);
  return (
    (similarity - penalty) * Math.sqrt(activeFrameCount / WINDOW_FRAME_COUNT)
  );
}

/** Standard deviation of `field` from note to note. */
function computeNoteDeviation(
  frames: readonly FrameComparison[],
  field: keyof FrameComparison,
): number {
  const noteCount = Math.floor(frames.length / NOTE_FRAME_COUNT);
  const noteErrors = new Float64Array(noteCount);
  for (let index = 0; index < noteCount * NOTE_FRAME_COUNT; index++) {
    noteErrors[Math.floor(index / NOTE_FRAME_COUNT)] +=
      frames[index][field] / NOTE_FRAME_COUNT;
  }
  const mean = computeMean(noteErrors);
  return Math.sqrt(computeMean(noteErrors.map(error => (error - mean) ** 2)));
}
