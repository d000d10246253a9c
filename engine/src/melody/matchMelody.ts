import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import type {
  DimensionMatch,
  PassageCandidate,
} from '../result/dimensionMatch';
import { alignRegions } from './alignRegions';
import type { Contour } from './contour';
import { findCandidateRegions } from './findCandidateRegions';
import { locateSpan } from './locateSpan';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS, STEP_HOP_FRAMES } from './parameters';
import { computeSelfScore } from './scoreSteps';
import { selectPhrases } from './selectPhrases';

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
  const regions = await findCandidateRegions(
    a.contour,
    b.contour,
    scopeProgress(context, 0, 0.3),
  );
  const alignments = await alignRegions(
    a.contour,
    b.contour,
    regions,
    scopeProgress(context, 0.3, 1),
  );
  const candidates: PassageCandidate[] = [];
  for (const { path, score } of selectPhrases(
    a.contour,
    b.contour,
    alignments,
  )) {
    candidates.push({ ...locateSpan(a, b, path), statistic: score });
    await context.yieldIfNeeded();
  }
  return {
    statistic: alignments[0].score,
    maxStatistic: Math.sqrt(
      computeSelfScore(a.contour) * computeSelfScore(b.contour),
    ),
    comparedMsA: computeWeightedDurationMs(a.contour),
    comparedMsB: computeWeightedDurationMs(b.contour),
    candidates,
  };
}

/** Rests and drones add little, since they cannot match by chance either. */
function computeWeightedDurationMs({ confidences, weights }: Contour): number {
  let stepCount = 0;
  for (let step = 0; step < weights.length; step++) {
    stepCount += confidences[step] * weights[step];
  }
  return stepCount * STEP_HOP_FRAMES * HOP_MS;
}
