import type { AnalysisContext } from '../inference/analysisContext';
import { computeActiveMean, type FrameComparison } from './alignSegment';
import { NOTE_FRAME_COUNT, SEGMENT_FRAME_COUNT } from './parameters';
import { FRAME_DURATION_MS } from './spectrogram';

/** Evidence grows with length up to 4 s. Beyond that, a faithful cover would gain as much as a sample. */
const WINDOW_FRAME_COUNT = 2 * SEGMENT_FRAME_COUNT;

/** Measures of a whole match. Silent and steady frames have no weight in them. */
export interface MatchSummary {
  readonly activeMs: number;
  /** Detail similarity of the best window, reduced if fewer than `WINDOW_FRAME_COUNT` frames are active. */
  readonly evidence: number;
  readonly similarity: number;
  readonly detailSimilarity: number;
  readonly density: number;
  /** Standard deviation of the similarity from note to note, without the first and the last. */
  readonly unevenness: number;
}

export async function summariseMatch(
  frames: readonly FrameComparison[],
  context: AnalysisContext,
): Promise<MatchSummary> {
  const evidence = await computeEvidence(frames, context);
  const unevenness = computeUnevenness(
    frames.slice(NOTE_FRAME_COUNT, -NOTE_FRAME_COUNT),
  );
  await context.yieldIfNeeded();
  const densitySum = frames.reduce(
    (sum, frame) => sum + frame.density * frame.activity,
    0,
  );
  const activeFrameCount = countActiveFrames(frames);
  return {
    activeMs: activeFrameCount * FRAME_DURATION_MS,
    evidence,
    similarity: computeActiveMean(frames, 'similarity'),
    detailSimilarity: computeActiveMean(frames, 'detailSimilarity'),
    density: densitySum / activeFrameCount,
    unevenness,
  };
}

async function computeEvidence(
  frames: readonly FrameComparison[],
  context: AnalysisContext,
): Promise<number> {
  let evidence = 0;
  for (let index = 0; index < frames.length; index += SEGMENT_FRAME_COUNT) {
    const window = frames.slice(index, index + WINDOW_FRAME_COUNT);
    evidence = Math.max(
      evidence,
      computeActiveMean(window, 'detailSimilarity') *
        Math.sqrt(countActiveFrames(window) / WINDOW_FRAME_COUNT),
    );
    await context.yieldIfNeeded();
  }
  return evidence;
}

function computeUnevenness(frames: readonly FrameComparison[]): number {
  const mean = computeActiveMean(frames, 'similarity');
  let squareSum = 0;
  for (let index = 0; index < frames.length; index += NOTE_FRAME_COUNT) {
    const note = frames.slice(index, index + NOTE_FRAME_COUNT);
    squareSum +=
      countActiveFrames(note) *
      (computeActiveMean(note, 'similarity') - mean) ** 2;
  }
  return Math.sqrt(squareSum / Math.max(1, countActiveFrames(frames)));
}

function countActiveFrames(frames: readonly FrameComparison[]): number {
  return frames.reduce((sum, frame) => sum + frame.activity, 0);
}
