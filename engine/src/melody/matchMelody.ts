import type { AnalysisContext } from '../inference/analysisContext';
import { computeSum } from '../math/statistics';
import type { DimensionMatch } from '../result/dimensionMatch';
import { alignRegion } from './alignRegion';
import { findCandidateRegions } from './findCandidateRegions';
import type { MelodyFeatures } from './melodyFeatures';
import { STEP_MS } from './parameters';
import { estimateTuning } from './pitchClass';

const MAX_REGION_SCORE = 80;

/** Returns null if either track has no melody. */
export async function matchMelody(
  a: MelodyFeatures,
  b: MelodyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (!a.hasMelody || !b.hasMelody) {
    return null;
  }
  const tuning =
    estimateTuning(b.contour.pitches) - estimateTuning(a.contour.pitches);
  const regions = await findCandidateRegions(a.contour, b.contour, context);
  const [{ region, score, startStepA, endStepA, transposition }] = regions
    .map(candidate => alignRegion(a.contour, b.contour, candidate, tuning))
    .sort((left, right) => right.score - left.score);
  const [bStartMs, bEndMs] = [startStepA, endStepA].map(
    step =>
      (region.stepB + (step - region.stepA) / region.speedRatio) * STEP_MS,
  );
  return {
    statistic: score,
    maxStatistic: Math.min(
      MAX_REGION_SCORE,
      Math.sqrt(computeSum(a.contour.weights) * computeSum(b.contour.weights)),
    ),
    comparedMsA: a.pitches.length * a.hopMs,
    comparedMsB: b.pitches.length * b.hopMs,
    candidates: [
      {
        aStartMs: startStepA * STEP_MS,
        aEndMs: endStepA * STEP_MS,
        bStartMs,
        bEndMs,
        pitchShiftSemitones: transposition,
        speedRatio: region.speedRatio,
        statistic: score,
      },
    ],
  };
}
