import type { AnalysisContext } from '../inference/analysisContext';
import { clamp } from '../math/statistics';
import type { PassageCandidate, PassageSpan } from '../result/dimensionMatch';
import type { Alignment } from './alignment';
import {
  compareSegment,
  computeActiveMean,
  refineAlignment,
} from './alignSegment';
import { SEGMENT_FRAME_COUNT } from './parameters';
import { FRAME_DURATION_MS, type SpectrogramPair } from './spectrogram';
import { traceCandidate } from './traceCandidate';

const MAX_REFINED_COUNT = 32;
/** A seed with less detail similarity is traced only if it is the best so far, to measure the chance level. */
const MIN_SEED_SIMILARITY = 0.08;
/** Chance matches and replayed notes stay below this statistic. They must not hide a real match at the same times. */
const MIN_CONCLUSIVE_STATISTIC = 0.13;
/** Within a passage that is not conclusive, a seed must beat that passage's seed by this factor. */
const MIN_SEED_IMPROVEMENT = 1.25;

interface Trace {
  readonly candidate: PassageCandidate;
  readonly seedSimilarity: number;
}

/** Refines and traces the first `alignments`, skipping those within a passage that is already found. */
export async function verifyAlignments(
  pair: SpectrogramPair,
  alignments: readonly Alignment[],
  context: AnalysisContext,
): Promise<PassageCandidate[]> {
  const traces: Trace[] = [];
  let pending = alignments;
  for (
    let count = 0;
    count < MAX_REFINED_COUNT && pending.length > 0;
    count++
  ) {
    const seed = await refineAlignment(pair, pending[0], context);
    pending = pending.slice(1);
    const seedSimilarity = computeActiveMean(
      await compareSegment(pair, seed, context),
      'detailSimilarity',
    );
    const candidate = shouldTraceSeed(seed, seedSimilarity, traces)
      ? await traceCandidate(pair, seed, context)
      : null;
    if (!candidate) {
      continue;
    }
    traces.push({ candidate, seedSimilarity });
    if (candidate.statistic >= MIN_CONCLUSIVE_STATISTIC) {
      pending = pending.filter(
        alignment => !containsAlignment(candidate, alignment),
      );
    }
  }
  return traces.map(trace => trace.candidate);
}

function shouldTraceSeed(
  seed: Alignment,
  seedSimilarity: number,
  traces: readonly Trace[],
): boolean {
  return traces.every(trace =>
    containsAlignment(trace.candidate, seed)
      ? seedSimilarity > MIN_SEED_IMPROVEMENT * trace.seedSimilarity
      : seedSimilarity > Math.min(MIN_SEED_SIMILARITY, trace.seedSimilarity),
  );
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
