import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import {
  runSegmentGraph,
  type Alignment,
  type ScoredAlignment,
} from './alignment';
import {
  ALIGNMENT_GRAPH,
  BIN_CORRECTIONS,
  COMPARISON_GRAPH,
  FRAME_CORRECTIONS,
  RELATIVE_SPEED_CORRECTIONS,
  SEGMENT_FRAME_COUNT,
  type Transform,
} from './parameters';
import { BINS_PER_SEMITONE, type SpectrogramPair } from './spectrogram';

/** One frame of A, compared with the corresponding position in B. */
export interface FrameComparison extends Transform {
  readonly frameA: number;
  readonly frameB: number;
  /** Inner product of the two frames, from -1 to 1. */
  readonly similarity: number;
  /** The same for their fluctuation above 6 Hz. That is faster than notes, so two performances differ in it. */
  readonly detailSimilarity: number;
  /** Mean squared norm of the two frames: 1 if both are active, 0 if both are silent or steady. */
  readonly activity: number;
  /** Mean absolute value of the denser frame, relative to its RMS: about 0.72 for a mix and 0.5 for pure tones. */
  readonly density: number;
}

/** Returns the alignment of the segment that is centred on `frame`. */
export function getCentredAlignment(frame: FrameComparison): Alignment {
  return {
    centreFrameA: frame.frameA,
    centreFrameB: frame.frameB,
    pitchShiftSemitones: frame.pitchShiftSemitones,
    speedRatio: frame.speedRatio,
  };
}

/** Returns the mean of a similarity over the frames that are neither silent nor steady. */
export function computeActiveMean(
  frames: readonly FrameComparison[],
  field: 'similarity' | 'detailSimilarity',
): number {
  let sum = 0;
  let activeFrameCount = 0;
  for (let index = 0; index < frames.length; index++) {
    sum += frames[index][field];
    activeFrameCount += frames[index].activity;
  }
  return sum / Math.max(1, activeFrameCount);
}

/** Returns the best alignment near `alignment`. Its score is a mean similarity, smoothed over time. */
export async function refineAlignment(
  pair: SpectrogramPair,
  alignment: Alignment,
  context: AnalysisContext,
): Promise<ScoredAlignment> {
  const { correctionScores } = await runSegmentGraph(
    ALIGNMENT_GRAPH,
    pair,
    alignment,
    context,
  );
  const bestIndex = findMaxIndex(correctionScores.data);
  const rowIndex = Math.floor(bestIndex / FRAME_CORRECTIONS.length);
  const speedCount = RELATIVE_SPEED_CORRECTIONS.length;
  const frameCorrection =
    FRAME_CORRECTIONS[bestIndex % FRAME_CORRECTIONS.length];
  const binCorrection = BIN_CORRECTIONS[Math.floor(rowIndex / speedCount)];
  const speedRatio =
    alignment.speedRatio *
    (1 + RELATIVE_SPEED_CORRECTIONS[rowIndex % speedCount]);
  return {
    centreFrameA: alignment.centreFrameA,
    centreFrameB: alignment.centreFrameB - frameCorrection / speedRatio,
    pitchShiftSemitones:
      alignment.pitchShiftSemitones + binCorrection / BINS_PER_SEMITONE,
    speedRatio,
    score: correctionScores.data[bestIndex],
  };
}

/** Compares each frame of the segment. */
export async function compareSegment(
  pair: SpectrogramPair,
  alignment: Alignment,
  context: AnalysisContext,
): Promise<FrameComparison[]> {
  const outputs = await runSegmentGraph(
    COMPARISON_GRAPH,
    pair,
    alignment,
    context,
  );
  return Array.from(outputs.similarities.data, (similarity, index) => {
    const offset = index - SEGMENT_FRAME_COUNT / 2;
    return {
      frameA: alignment.centreFrameA + offset,
      frameB: alignment.centreFrameB + offset / alignment.speedRatio,
      pitchShiftSemitones: alignment.pitchShiftSemitones,
      speedRatio: alignment.speedRatio,
      similarity,
      detailSimilarity: outputs.detailSimilarities.data[index],
      activity: outputs.activities.data[index],
      density: outputs.densities.data[index],
    };
  });
}
