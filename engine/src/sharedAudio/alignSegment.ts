import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import {
  ALIGNMENT_MARGIN_FRAME_COUNT,
  ALIGNMENT_SOURCE_FRAME_COUNT,
  BIN_CORRECTIONS,
  FRAME_CORRECTIONS,
  RELATIVE_SPEED_CORRECTIONS,
  SEGMENT_FRAME_COUNT,
  type Transform,
} from './parameters';
import {
  BINS_PER_SEMITONE,
  readFrames,
  type SpectrogramPair,
} from './spectrogram';

/** Maps one segment of A onto B. */
export interface Alignment extends Transform {
  /** An integer. */
  readonly centreFrameA: number;
  readonly centreFrameB: number;
}

/** One frame of A, compared with the corresponding position in B. */
export interface FrameComparison {
  readonly frameA: number;
  readonly frameB: number;
  readonly pitchShiftSemitones: number;
  /** Inner product of the two frames, from -1 to 1. */
  readonly similarity: number;
  /** Mean squared norm of the two frames: 1 if both are active, 0 if both are silent or steady. */
  readonly activity: number;
  /** Correlation of B with the time derivative of A. It departs from 0 where B is early or late. */
  readonly timingError: number;
  /** Mean absolute value of the denser frame, relative to its RMS: about 0.72 for a mix and 0.5 for pure tones. */
  readonly density: number;
}

export interface ScoredAlignment extends Alignment {
  readonly score: number;
}

type AlignmentOutputs = Record<
  | 'correctionScores'
  | 'similarities'
  | 'activities'
  | 'timingErrors'
  | 'densities',
  { readonly data: Float32Array }
>;

/** Returns the best alignment near `alignment`. Its score is a mean similarity, smoothed over time. */
export async function refineAlignment(
  pair: SpectrogramPair,
  alignment: Alignment,
  context: AnalysisContext,
): Promise<ScoredAlignment> {
  const { correctionScores } = await runAlignmentGraph(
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
  const outputs = await runAlignmentGraph(pair, alignment, context);
  return Array.from(outputs.similarities.data, (similarity, index) => {
    const offset = index - SEGMENT_FRAME_COUNT / 2;
    return {
      frameA: alignment.centreFrameA + offset,
      frameB: alignment.centreFrameB + offset / alignment.speedRatio,
      pitchShiftSemitones: alignment.pitchShiftSemitones,
      similarity,
      activity: outputs.activities.data[index],
      timingError: outputs.timingErrors.data[index],
      density: outputs.densities.data[index],
    };
  });
}

function runAlignmentGraph(
  pair: SpectrogramPair,
  { centreFrameA, centreFrameB, pitchShiftSemitones, speedRatio }: Alignment,
  context: AnalysisContext,
): Promise<AlignmentOutputs> {
  const frameCountA = SEGMENT_FRAME_COUNT + 2 * ALIGNMENT_MARGIN_FRAME_COUNT;
  const startFrameB =
    Math.round(centreFrameB) - ALIGNMENT_SOURCE_FRAME_COUNT / 2;
  return context.runModel<AlignmentOutputs>('shared_audio_alignment', {
    framesA: readFrames(pair.a, centreFrameA - frameCountA / 2, frameCountA),
    framesB: readFrames(pair.b, startFrameB, ALIGNMENT_SOURCE_FRAME_COUNT),
    centreFrameB: {
      data: Float32Array.of(centreFrameB - startFrameB),
      dims: [1],
    },
    speedRatio: { data: Float32Array.of(speedRatio), dims: [1] },
    binShift: {
      data: Float32Array.of(pitchShiftSemitones * BINS_PER_SEMITONE),
      dims: [1],
    },
  });
}
