import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import type { Contour } from './contour';
import { SPEED_RATIOS, WINDOW_STEP_COUNT } from './parameters';

const WINDOW_HOP_STEPS = WINDOW_STEP_COUNT / 2;
/** Bounds the memory of one graph run: windows of A times steps of B. */
const MAX_RUN_CELL_COUNT = 10_000;
const REGION_COUNT_PER_WINDOW = 4;
const MAX_REGION_COUNT = 150;

/** A window of A and a window of B with similar intervals, given by their centres. */
export interface CandidateRegion {
  readonly stepA: number;
  readonly stepB: number;
  /** Speed of B relative to A. */
  readonly speedRatio: number;
  readonly similarity: number;
}

interface SearchOutputs {
  readonly similarities: Tensor<Float32Array>;
  readonly stepsB: Tensor<Int32Array>;
  readonly speedIndices: Tensor<Int32Array>;
}

/** Returns the regions whose interval sequences agree best, in any key, ordered by position in A. */
export async function findCandidateRegions(
  a: Contour,
  b: Contour,
  context: AnalysisContext,
): Promise<CandidateRegion[]> {
  const centres = Int32Array.from(
    { length: Math.ceil(a.pitches.length / WINDOW_HOP_STEPS) - 1 },
    (_, index) => (index + 1) * WINDOW_HOP_STEPS,
  );
  const batchSize = Math.ceil(MAX_RUN_CELL_COUNT / b.pitches.length);
  const regions: CandidateRegion[] = [];
  for (let start = 0; start < centres.length; start += batchSize) {
    const stepsA = centres.subarray(start, start + batchSize);
    const { similarities, stepsB, speedIndices } =
      await context.runModel<SearchOutputs>('melody_intervals', {
        pitchesA: toVector(a.pitches),
        weightsA: toVector(a.weights),
        stepsA: toVector(stepsA),
        pitchesB: toVector(b.pitches),
        weightsB: toVector(b.weights),
      });
    similarities.data.forEach((similarity, index) =>
      regions.push({
        stepA: stepsA[Math.floor(index / REGION_COUNT_PER_WINDOW)],
        stepB: stepsB.data[index],
        speedRatio: SPEED_RATIOS[speedIndices.data[index]],
        similarity,
      }),
    );
    context.reportProgress(start / centres.length);
  }
  return regions
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, MAX_REGION_COUNT)
    .sort((left, right) => left.stepA - right.stepA);
}

function toVector(data: Float32Array | Int32Array): Tensor {
  return { data, dims: [data.length] };
}
