import { matchHarmony } from '../harmony';
import type { AnalysisContext } from '../inference/analysisContext';
import { matchMelody } from '../melody';
import { matchOtherVersion } from '../otherVersion';
import type { DimensionMatch } from '../result/dimensionMatch';
import { mirrorSpan } from '../result/passages';
import type { Dimension } from '../result/schemas';
import { matchRhythm } from '../rhythm';
import { matchSharedAudio } from '../sharedAudio';
import { matchSound } from '../sound';
import type { TrackFeatures } from './trackFeatures';

type Matcher = (
  a: TrackFeatures,
  b: TrackFeatures,
  context: AnalysisContext,
) => Promise<DimensionMatch | null>;

const MATCHERS: Readonly<Record<Dimension, Matcher>> = {
  harmony: (a, b, context) => matchHarmony(a.harmony, b.harmony, context),
  melody: (a, b, context) => matchMelody(a.melody, b.melody, context),
  rhythm: (a, b, context) => matchRhythm(a.rhythm, b.rhythm, context),
  sound: (a, b, context) => matchSound(a.sound, b.sound, context),
  shared_audio: (a, b, context) =>
    matchSharedAudio(a.sharedAudio, b.sharedAudio, context),
  other_version: (a, b, context) =>
    matchOtherVersion(a.harmony, b.harmony, context),
};

/**
 * Matches one dimension, or returns null if a track lacks it. The matcher always
 * receives the shorter track first, so exchanging A and B only mirrors the result.
 */
export async function matchDimension(
  dimension: Dimension,
  featuresA: TrackFeatures,
  featuresB: TrackFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  const order =
    featuresA.durationMs - featuresB.durationMs ||
    featuresA.rmsLevel - featuresB.rmsLevel;
  if (order <= 0) {
    return MATCHERS[dimension](featuresA, featuresB, context);
  }
  const match = await MATCHERS[dimension](featuresB, featuresA, context);
  return match && mirrorMatch(match);
}

function mirrorMatch(match: DimensionMatch): DimensionMatch {
  return {
    ...match,
    comparedMsA: match.comparedMsB,
    comparedMsB: match.comparedMsA,
    candidates: match.candidates.map(mirrorSpan),
  };
}
