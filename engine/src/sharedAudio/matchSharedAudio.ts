import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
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
import { searchSegments } from './searchSegments';
import {
  FRAME_DURATION_MS,
  type SharedAudioFeatures,
  type SpectrogramPair,
} from './spectrogram';
import { traceMatch } from './traceMatch';

/** A match must last 2 s; the rest allows for the error of its measured bounds. */
const MIN_MATCH_DURATION_MS = 1800;
const MAX_REFINED_COUNT = 96;
const MAX_CANDIDATE_COUNT = 12;
/** A seed with a lower score is traced only if it is the best so far, to measure the chance level. */
const MIN_SEED_SCORE = 0.11;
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
  const alignments = await searchSegments(
    pair,
    scopeProgress(context, 0, SEARCH_PROGRESS_SHARE),
  );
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

async function verifyAlignments(
  pair: SpectrogramPair,
  alignments: readonly Alignment[],
  context: AnalysisContext,
): Promise<PassageCandidate[]> {
  const candidates: PassageCandidate[] = [];
  let pending = alignments;
  let bestScore = 0;
  for (let refinedCount = 0; refinedCount < MAX_REFINED_COUNT; refinedCount++) {
    if (pending.length === 0 || candidates.length === MAX_CANDIDATE_COUNT) {
      break;
    }
    const seed = await refineAlignment(pair, pending[0], context);
    pending = pending.slice(1);
    if (seed.score <= Math.min(bestScore, MIN_SEED_SCORE)) {
      continue;
    }
    const candidate = await traceCandidate(pair, seed, context);
    if (candidate) {
      candidates.push(candidate);
      bestScore = Math.max(bestScore, seed.score);
      pending = pending.filter(
        alignment => !containsAlignment(candidate, alignment),
      );
    }
  }
  return candidates;
}

/** Returns null if the match is too short. */
async function traceCandidate(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<PassageCandidate | null> {
  const frames = await traceMatch(pair, seed, context);
  const longerDurationMs =
    (frames.length * FRAME_DURATION_MS) / Math.min(1, seed.speedRatio);
  if (longerDurationMs < MIN_MATCH_DURATION_MS) {
    return null;
  }
  const first = frames[0];
  const last = frames[frames.length - 1];
  return {
    aStartMs: first.frameA * FRAME_DURATION_MS,
    aEndMs: last.frameA * FRAME_DURATION_MS,
    bStartMs: first.frameB * FRAME_DURATION_MS,
    bEndMs: last.frameB * FRAME_DURATION_MS,
    pitchShiftSemitones: seed.pitchShiftSemitones,
    speedRatio: (last.frameA - first.frameA) / (last.frameB - first.frameB),
    statistic: await computeMatchStatistic(frames, context),
  };
}

function containsAlignment(span: PassageSpan, alignment: Alignment): boolean {
  const timeMsA = alignment.centreFrameA * FRAME_DURATION_MS;
  const timeMsB = alignment.centreFrameB * FRAME_DURATION_MS;
  return (
    span.aStartMs <= timeMsA &&
    timeMsA <= span.aEndMs &&
    span.bStartMs <= timeMsB &&
    timeMsB <= span.bEndMs
  );
}
