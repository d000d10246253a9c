import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import type { DimensionMatch } from '../result/dimensionMatch';
import { estimateCopyAlignment } from './estimateCopyAlignment';
import { MIN_MATCH_DURATION_MS } from './parameters';
import { searchSegments } from './searchSegments';
import type { SharedAudioFeatures } from './spectrogram';
import { verifyAlignments } from './verifyAlignments';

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
