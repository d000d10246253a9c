import type { AnalysisContext } from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import type { Alignment, ScoredAlignment } from './alignment';
import {
  compareSegment,
  getCentredAlignment,
  refineAlignment,
  type FrameComparison,
} from './alignSegment';
import { SEGMENT_FRAME_COUNT } from './parameters';
import { getFrameCount, type SpectrogramPair } from './spectrogram';

/** Similarity above which a frame belongs to a match, by the score of its seed. A buried sample fades in and out, and a bare one does not. */
const THRESHOLD_CURVE: Curve = [
  [0.13, 0.04],
  [0.33, 0.1],
  [0.45, 0.1],
  [0.55, 0.17],
  [0.8, 0.2],
];
/** Pure tones match more by chance, so the threshold is higher for a frame below this density. */
const MAX_SPARSE_DENSITY = 0.66;
const SPARSE_THRESHOLD_INCREASE = 0.08;
/** A refinement with a lower score may follow noise, so the previous alignment is continued instead. */
const MIN_TRACKING_SCORE = 0.15;
/** Differing frames that a segment may have on balance. Without them, faint noise in a shared pause would end a match. */
const MISMATCH_TOLERANCE_FRAME_COUNT = 20;
/** A seed that covers only part of a short match gives a poor speed, so such a match is traced again from its centre. */
const MAX_RETRACED_FRAME_COUNT = 3 * SEGMENT_FRAME_COUNT;

/**
 * Follows a match from the segment `seed` in both directions, correcting drift.
 * Returns its frames from the first to the last that match.
 */
export async function traceMatch(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<FrameComparison[]> {
  const frames = await traceFromSeed(pair, seed, context);
  if (frames.length === 0 || frames.length > MAX_RETRACED_FRAME_COUNT) {
    return frames;
  }
  const centredSeed = await refineAlignment(
    pair,
    getCentredAlignment(frames[Math.floor(frames.length / 2)]),
    context,
  );
  return traceFromSeed(pair, centredSeed, context);
}

async function traceFromSeed(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<FrameComparison[]> {
  const threshold = evaluateCurve(THRESHOLD_CURVE, seed.score);
  const earlierSegments = await extendMatch(pair, seed, -1, threshold, context);
  const seedSegment = await compareSegment(pair, seed, context);
  const laterSegments = await extendMatch(pair, seed, 1, threshold, context);
  return findBestRange(
    [...earlierSegments.reverse(), seedSegment, ...laterSegments].flat(),
    threshold,
  );
}

/** Returns the segments beyond `seed`, up to and including the first that does not match. */
async function extendMatch(
  pair: SpectrogramPair,
  seed: Alignment,
  direction: -1 | 1,
  threshold: number,
  context: AnalysisContext,
): Promise<FrameComparison[][]> {
  const segments: FrameComparison[][] = [];
  let predicted = getAdjacentAlignment(seed, direction);
  while (overlapsBothTracks(pair, predicted)) {
    const refined = await refineAlignment(pair, predicted, context);
    const alignment = refined.score >= MIN_TRACKING_SCORE ? refined : predicted;
    const frames = await compareSegment(pair, alignment, context);
    segments.push(frames);
    const excess = frames.reduce(
      (sum, frame) => sum + getExcess(frame, threshold),
      0,
    );
    if (excess < -MISMATCH_TOLERANCE_FRAME_COUNT * threshold) {
      break;
    }
    predicted = getAdjacentAlignment(alignment, direction);
  }
  return segments;
}

function getAdjacentAlignment(
  alignment: Alignment,
  direction: -1 | 1,
): Alignment {
  const offset = direction * SEGMENT_FRAME_COUNT;
  return {
    ...alignment,
    centreFrameA: alignment.centreFrameA + offset,
    centreFrameB: alignment.centreFrameB + offset / alignment.speedRatio,
  };
}

function overlapsBothTracks(
  pair: SpectrogramPair,
  { centreFrameA, centreFrameB }: Alignment,
): boolean {
  const distanceOutside = Math.max(
    -centreFrameA,
    -centreFrameB,
    centreFrameA - getFrameCount(pair.a),
    centreFrameB - getFrameCount(pair.b),
  );
  return distanceOutside < SEGMENT_FRAME_COUNT / 2;
}

/** Positive for a matching frame, negative for a differing one, and 0 where both tracks are silent. */
function getExcess(frame: FrameComparison, threshold: number): number {
  const similarity = (frame.similarity + frame.detailSimilarity) / 2;
  const increase =
    frame.density < MAX_SPARSE_DENSITY ? SPARSE_THRESHOLD_INCREASE : 0;
  return similarity - (threshold + increase) * frame.activity;
}

/** Returns the consecutive frames with the largest total excess (Kadane's algorithm). */
function findBestRange(
  frames: readonly FrameComparison[],
  threshold: number,
): FrameComparison[] {
  let best = { excess: 0, startIndex: 0, endIndex: 0 };
  let excess = 0;
  let startIndex = 0;
  for (let index = 0; index < frames.length; index++) {
    excess += getExcess(frames[index], threshold);
    if (excess <= 0) {
      excess = 0;
      startIndex = index + 1;
    } else if (excess > best.excess) {
      best = { excess, startIndex, endIndex: index + 1 };
    }
  }
  return frames.slice(best.startIndex, best.endIndex);
}
