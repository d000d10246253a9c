import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { computeSum } from '../math/statistics';
import type {
  DimensionMatch,
  PassageCandidate,
} from '../result/dimensionMatch';
import { replaceStatistic } from '../result/replaceStatistic';
import { alignRegions, type RegionAlignment } from './alignRegions';
import type { Contour } from './contour';
import { discountRepetition } from './discountRepetition';
import { findCandidateRegions } from './findCandidateRegions';
import { locateSpan } from './locateSpan';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS, STEP_HOP_FRAMES } from './parameters';
import { rescoreAlignments } from './rescoreAlignments';
import { computeSelfScore } from './scoreSteps';
import { selectPhrases } from './selectPhrases';
import { selectRegions } from './selectRegions';

/** Unrelated tunes match better the more clearly each is tracked. Fitted to unrelated pairs. */
const CLARITY_EXPONENT = 0.6;

/**
 * Finds regions with similar interval sequences and aligns each in its best transposition.
 * The statistic is the score of the best alignment. Returns null if a track has no melody.
 */
export async function matchMelody(
  a: MelodyFeatures,
  b: MelodyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (!a.hasMelody || !b.hasMelody) {
    return null;
  }
  const lengths = {
    comparedMsA: computeWeightedDurationMs(a.contour),
    comparedMsB: computeWeightedDurationMs(b.contour),
  };
  const scale =
    (computeClarity(a.contour) * computeClarity(b.contour)) **
    -CLARITY_EXPONENT;
  const undiscounted = await rescoreAlignments(
    await alignContours(a.contour, b.contour, context),
    lengths,
    scale,
    context,
  );
  const alignments = await discountRepetition(
    a.contour,
    b.contour,
    undiscounted,
    context,
  );
  const phrases = selectPhrases(a.contour, b.contour, alignments);
  const candidates: PassageCandidate[] = [];
  for (const { path, score } of phrases) {
    candidates.push({ ...locateSpan(a, b, path), statistic: score });
    await context.yieldIfNeeded();
  }
  const undiscountedMatch = {
    statistic: undiscounted[0].score,
    maxStatistic:
      scale *
      Math.sqrt(computeSelfScore(a.contour) * computeSelfScore(b.contour)),
    ...lengths,
    candidates,
  };
  return replaceStatistic(undiscountedMatch, alignments[0].score);
}

async function alignContours(
  a: Contour,
  b: Contour,
  context: AnalysisContext,
): Promise<RegionAlignment[]> {
  const candidates = await findCandidateRegions(
    a,
    b,
    scopeProgress(context, 0, 0.5),
  );
  const regions = await selectRegions(a, b, candidates, context);
  return alignRegions(a, b, regions, scopeProgress(context, 0.5, 1));
}

/** Returns the mean confidence outside rests, from 0 to 1. */
function computeClarity({ confidences }: Contour): number {
  return computeDotProduct(confidences, confidences) / computeSum(confidences);
}

/** Rests and drones add little, since they cannot match by chance either. */
function computeWeightedDurationMs({ confidences, weights }: Contour): number {
  return computeDotProduct(confidences, weights) * STEP_HOP_FRAMES * HOP_MS;
}

function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}
