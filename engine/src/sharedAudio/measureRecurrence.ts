import type { AnalysisContext } from '../inference/analysisContext';
import { runSegmentGraph } from './alignment';
import { getCentredAlignment, type FrameComparison } from './alignSegment';
import { RECURRENCE_GRAPH, SEGMENT_FRAME_COUNT } from './parameters';
import type { SpectrogramPair } from './spectrogram';

const MAX_MEASURED_SEGMENT_COUNT = 6;

/** How well the sounds of a match also match at other times, in the track where they recur less. */
export interface Recurrence {
  /** Similarity of a whole segment at its best lag of under 2 s. */
  readonly patternSimilarity: number;
  /** Mean similarity of the notes, each at its own best lag of up to 6 s. */
  readonly noteSimilarity: number;
}

/** Averages the recurrence of segments that are spread evenly over the match `frames`. */
export async function measureRecurrence(
  pair: SpectrogramPair,
  frames: readonly FrameComparison[],
  context: AnalysisContext,
): Promise<Recurrence> {
  const segmentCount = Math.min(
    MAX_MEASURED_SEGMENT_COUNT,
    Math.round(frames.length / SEGMENT_FRAME_COUNT),
  );
  let patternSimilarity = 0;
  let noteSimilarity = 0;
  for (let index = 0; index < segmentCount; index++) {
    const centre =
      frames[Math.floor(((index + 0.5) / segmentCount) * frames.length)];
    const outputs = await runSegmentGraph(
      RECURRENCE_GRAPH,
      pair,
      getCentredAlignment(centre),
      context,
    );
    patternSimilarity += outputs.patternSimilarity.data[0] / segmentCount;
    noteSimilarity += outputs.noteSimilarity.data[0] / segmentCount;
  }
  return { patternSimilarity, noteSimilarity };
}
