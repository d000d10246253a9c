import type { HarmonyFeatures } from '../harmony';
import {
  matchSequences,
  type SequenceScoring,
} from '../harmony/matchSequences';
import type { TrackSequence } from '../harmony/trackSequence';
import type { AnalysisContext } from '../inference/analysisContext';
import type { DimensionMatch } from '../result/dimensionMatch';
import { embedTrack, SEGMENT_HOP_FRAMES } from './embedTrack';

const SCORING: SequenceScoring = {
  thresholdCurve: [
    [10, 0.15],
    [40, 0.25],
    [160, 0.35],
  ],
  warpCost: 0.25,
  loopStatistic: 1.6,
};

/** Aligns the cover-song model's embeddings of two tracks. Returns null if either is not tonal music. */
export async function matchOtherVersion(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (a.key === null || b.key === null) {
    return null;
  }
  return matchSequences(
    await embedSegments(a, context),
    await embedSegments(b, context),
    SCORING,
    context,
  );
}

async function embedSegments(
  features: HarmonyFeatures,
  context: AnalysisContext,
): Promise<TrackSequence> {
  const { segmentEmbeddings } = await embedTrack(features, context);
  return {
    features,
    vectors: segmentEmbeddings,
    hopFrames: SEGMENT_HOP_FRAMES,
  };
}
