import type { AnalysisContext } from '../inference/analysisContext';
import { clamp } from '../math/statistics';
import {
  compareSegment,
  refineAlignment,
  type Alignment,
  type FrameComparison,
  type ScoredAlignment,
} from './alignSegment';
import { SEGMENT_FRAME_COUNT } from './parameters';
import { getFrameCount, type SpectrogramPair } from './spectrogram';

/** A frame belongs to a match above this fraction of the seed's score, within the two limits below. */
const RELATIVE_SIMILARITY_THRESHOLD = 0.5;
const MIN_SIMILARITY_THRESHOLD = 0.06;
const MAX_SIMILARITY_THRESHOLD = 0.14;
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
  const { frameA, frameB } = frames[Math.floor(frames.length / 2)];
  const centredSeed = await refineAlignment(
    pair,
    { ...seed, centreFrameA: frameA, centreFrameB: frameB },
    context,
  );
  return traceFromSeed(pair, centredSeed, context);
}

async function traceFromSeed(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<FrameComparison[]> {
  const threshold = clamp(
    RELATIVE_SIMILARITY_THRESHOLD * seed.score,
    MIN_SIMILARITY_THRESHOLD,
    MAX_SIMILARITY_THRESHOLD,
  );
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
  return frame.similarity - threshold * frame.activity;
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
