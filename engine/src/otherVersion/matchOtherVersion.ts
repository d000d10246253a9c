import type { HarmonyFeatures } from '../harmony';
import { getFrameCount } from '../harmony/harmonyFeatures';
import { reduceExcess } from '../harmony/loopDiscount';
import {
  matchSequences,
  type SequenceScoring,
} from '../harmony/matchSequences';
import { FRAME_DURATION_MS } from '../harmony/parameters';
import type { TrackSequence } from '../harmony/trackSequence';
import type { AnalysisContext } from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import type { DimensionMatch } from '../result/dimensionMatch';
import { replaceStatistic } from '../result/replaceStatistic';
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
/**
 * The share of its excess over a loop that a match keeps, by the duration of the shorter track.
 * A short track may hold two cycles of a common loop, which are too few to recognise.
 */
const KEPT_SHARE_CURVE: Curve = [
  [17_000, 0.05],
  [25_000, 1],
];

/** Aligns the cover-song model's embeddings of two tracks. Returns null if either is not tonal music. */
export async function matchOtherVersion(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (a.key === null || b.key === null) {
    return null;
  }
  const match = await matchSequences(
    await embedSegments(a, context),
    await embedSegments(b, context),
    SCORING,
    context,
  );
  const keptShare = evaluateCurve(
    KEPT_SHARE_CURVE,
    Math.min(getFrameCount(a), getFrameCount(b)) * FRAME_DURATION_MS,
  );
  return replaceStatistic(
    match,
    reduceExcess(match.statistic, SCORING.loopStatistic, keptShare),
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
