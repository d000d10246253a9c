import type { AnalysisContext } from '../inference/analysisContext';
import type { DimensionMatch } from '../result/dimensionMatch';
import { getActivationTensor, type HarmonyFeatures } from './harmonyFeatures';
import { matchSequences, type SequenceScoring } from './matchSequences';
import { CHROMA_HOP_FRAMES } from './parameters';
import type { TrackSequence } from './trackSequence';

const SCORING: SequenceScoring = {
  thresholdCurve: [
    [10, 0.2],
    [40, 0.3],
    [160, 0.4],
  ],
  warpCost: 0.3,
  loopStatistic: 1.82,
};

/** Aligns the chords of two tracks over twelve transpositions. Returns null if either has none. */
export async function matchHarmony(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (a.chords.length === 0 || b.chords.length === 0) {
    return null;
  }
  return matchSequences(
    await computeChroma(a, context),
    await computeChroma(b, context),
    SCORING,
    context,
  );
}

async function computeChroma(
  features: HarmonyFeatures,
  context: AnalysisContext,
): Promise<TrackSequence> {
  const { chroma } = await context.runModel('harmony_chroma', {
    activations: getActivationTensor(features),
  });
  return { features, vectors: chroma, hopFrames: CHROMA_HOP_FRAMES };
}
