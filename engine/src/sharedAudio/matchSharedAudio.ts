import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { clamp } from '../math/statistics';
import type {
  DimensionMatch,
  PassageCandidate,
  PassageSpan,
} from '../result/dimensionMatch';
import {
  refineAlignment,
  type Alignment,
  type ScoredAlignment,
} from './alignSegment';
import { computeMatchStatistic } from './computeMatchStatistic';
import { estimateCopyAlignment } from './estimateCopyAlignment';
import { SEGMENT_FRAME_COUNT } from './parameters';
import { searchSegments } from './searchSegments';
import {
  FRAME_DURATION_MS,
  type SharedAudioFeatures,
  type SpectrogramPair,
} from './spectrogram';
import { traceMatch } from './traceMatch';

const MIN_MATCH_DURATION_MS = 2000;
/** A match of the minimum duration can measure this much shorter. */
const DURATION_TOLERANCE_MS = 200;
const MAX_REFINED_COUNT = 64;
/** A seed with a lower score is traced only if it is the best so far, to measure the chance level. */
const MIN_SEED_SCORE = 0.11;
/** Chance matches are weaker and shorter than these limits. They must not hide a real match at the same times. */
const MIN_CONCLUSIVE_STATISTIC = 0.16;
const MIN_CONCLUSIVE_DURATION_MS = 10_000;
const SEARCH_PROGRESS_SHARE = 0.8;

/** Finds audio that both tracks contain. Returns null if either is only silence or steady tones. */
export async function matchSharedAudio(
  a: SharedAudioFeatures,
  b: SharedAudioFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (Math.min(a.activeMs, b.activeMs) < MIN_MATCH_DURATION_MS) {
    return null;
  }
  const pair = { a: a.spectrogram, b: b.spectrogram };
  const alignments = [
    await estimateCopyAlignment(a, b, context),
    ...(await searchSegments(
      pair,
      scopeProgress(context, 0, SEARCH_PROGRESS_SHARE),
    )),
  ];
  const candidates = await verifyAlignments(pair, alignments, context);
  context.reportProgress(1);
  return {
    statistic: Math.max(0, ...candidates.map(({ statistic }) => statistic)),
    maxStatistic: 1,
    comparedMsA: a.activeMs,
    comparedMsB: b.activeMs,
    candidates,
  };
}

/** Refines and traces the best alignments, skipping those within a passage that is already found. */
async function verifyAlignments(
  pair: SpectrogramPair,
  alignments: readonly Alignment[],
  context: AnalysisContext,
): Promise<PassageCandidate[]> {
  const candidates: PassageCandidate[] = [];
  let pending = alignments;
  let bestScore = 0;
  for (
    let count = 0;
    count < MAX_REFINED_COUNT && pending.length > 0;
    count++
  ) {
    const seed = await refineAlignment(pair, pending[0], context);
    pending = pending.slice(1);
    const isPromising = seed.score > Math.min(bestScore, MIN_SEED_SCORE);
    const candidate = isPromising
      ? await traceCandidate(pair, seed, context)
      : null;
    if (!candidate) {
      continue;
    }
    candidates.push(candidate);
    bestScore = Math.max(bestScore, seed.score);
    if (isConclusive(candidate)) {
      pending = pending.filter(
        alignment => !containsAlignment(candidate, alignment),
      );
    }
  }
  return candidates;
}

function isConclusive({
  statistic,
  aStartMs,
  aEndMs,
}: PassageCandidate): boolean {
  return (
    statistic >= MIN_CONCLUSIVE_STATISTIC ||
    aEndMs - aStartMs >= MIN_CONCLUSIVE_DURATION_MS
  );
}

/** Returns null if the match is too short. */
async function traceCandidate(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<PassageCandidate | null> {
  const frames = await traceMatch(pair, seed, context);
  if (frames.length === 0) {
    return null;
  }
  const first = frames[0];
  const last = frames[frames.length - 1];
  const longerDurationMs =
    Math.max(last.frameA - first.frameA, last.frameB - first.frameB) *
    FRAME_DURATION_MS;
  if (longerDurationMs < MIN_MATCH_DURATION_MS - DURATION_TOLERANCE_MS) {
    return null;
  }
  const [aStartMs, aEndMs] = getBoundsMs(first.frameA, last.frameA);
  const [bStartMs, bEndMs] = getBoundsMs(first.frameB, last.frameB);
  return {
    aStartMs,
    aEndMs,
    bStartMs,
    bEndMs,
    pitchShiftSemitones:
      frames[Math.floor(frames.length / 2)].pitchShiftSemitones,
    speedRatio: (last.frameA - first.frameA) / (last.frameB - first.frameB),
    statistic: await computeMatchStatistic(frames, context),
  };
}

/** Converts frames to times, widened about their centre to `MIN_MATCH_DURATION_MS`. */
function getBoundsMs(firstFrame: number, lastFrame: number): [number, number] {
  const centreMs = ((firstFrame + lastFrame) / 2) * FRAME_DURATION_MS;
  const durationMs = Math.max(
    MIN_MATCH_DURATION_MS,
    (lastFrame - firstFrame) * FRAME_DURATION_MS,
  );
  const startMs = Math.max(0, centreMs - durationMs / 2);
  return [startMs, startMs + durationMs];
}

/** Tests the point of the aligned segment that is nearest to the middle of `span`. */
function containsAlignment(
  span: PassageSpan,
  { centreFrameA, centreFrameB, speedRatio }: Alignment,
): boolean {
  const middleFrameA = (span.aStartMs + span.aEndMs) / 2 / FRAME_DURATION_MS;
  const offset = clamp(
    middleFrameA - centreFrameA,
    -SEGMENT_FRAME_COUNT / 2,
    SEGMENT_FRAME_COUNT / 2,
  );
  const timeMsA = (centreFrameA + offset) * FRAME_DURATION_MS;
  const timeMsB = (centreFrameB + offset / speedRatio) * FRAME_DURATION_MS;
  return (
    span.aStartMs <= timeMsA &&
    timeMsA <= span.aEndMs &&
    span.bStartMs <= timeMsB &&
    timeMsB <= span.bEndMs
  );
}
