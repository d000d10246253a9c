import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import {
  getSourceFrameCount,
  type SegmentGraph,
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

export interface ScoredAlignment extends Alignment {
  readonly score: number;
}

export function runSegmentGraph(
  { modelName, frameCountA, frameCountB }: SegmentGraph,
  pair: SpectrogramPair,
  { centreFrameA, centreFrameB, pitchShiftSemitones, speedRatio }: Alignment,
  context: AnalysisContext,
): Promise<Record<string, Tensor<Float32Array>>> {
  const sourceFrameCount = getSourceFrameCount(frameCountB);
  const startFrameB = Math.round(centreFrameB) - sourceFrameCount / 2;
  return context.runModel(modelName, {
    framesA: readFrames(pair.a, centreFrameA - frameCountA / 2, frameCountA),
    framesB: readFrames(pair.b, startFrameB, sourceFrameCount),
    centreFrameB: createScalar(centreFrameB - startFrameB),
    speedRatio: createScalar(speedRatio),
    binShift: createScalar(pitchShiftSemitones * BINS_PER_SEMITONE),
  });
}

function createScalar(value: number): Tensor<Float32Array> {
  return { data: Float32Array.of(value), dims: [1] };
}
