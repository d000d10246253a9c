import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { clamp } from '../math/statistics';
import type { Contour } from './contour';
import {
  PEAK_COUNT_PER_WINDOW,
  ROW_HOP_STEPS,
  SPEED_RATIOS,
  WINDOW_SIZE_ROWS,
} from './parameters';

const MAX_REGION_COUNT = 250;
/** Windows overlap by half, and by more in a track too short to give this many. */
const MIN_WINDOW_COUNT = 24;
const MIN_WINDOW_HOP_ROWS = 6;
/** Bounds the memory of one graph run: windows of A times rows of B. */
const MAX_RUN_SIZE = 6000;

/** A window of A and a window of B with similar intervals, given by the steps at their centres. */
export interface CandidateRegion {
  readonly stepA: number;
  readonly stepB: number;
  /** Speed of B relative to A. */
  readonly speedRatio: number;
}

/** Each output is `[window, peak]`. */
interface SearchOutputs {
  readonly similarities: Tensor<Float32Array>;
  readonly rowsB: Tensor<Int32Array>;
  readonly speedIndices: Tensor<Int32Array>;
}

/** Returns the regions whose interval sequences agree best, in any key, most similar first. */
export async function findCandidateRegions(
  a: Contour,
  b: Contour,
  context: AnalysisContext,
): Promise<CandidateRegion[]> {
  const [pitchesA, weightsA] = createRowTensors(a);
  const [pitchesB, weightsB] = createRowTensors(b);
  const windowCentres = listWindowCentres(pitchesA.data.length);
  const batchSize = Math.ceil(MAX_RUN_SIZE / pitchesB.data.length);
  const regions: (CandidateRegion & { similarity: number })[] = [];
  for (let start = 0; start < windowCentres.length; start += batchSize) {
    const rowsA = toVector(windowCentres.subarray(start, start + batchSize));
    const { similarities, rowsB, speedIndices } =
      await context.runModel<SearchOutputs>('melody_intervals', {
        pitchesA,
        weightsA,
        rowsA,
        pitchesB,
        weightsB,
      });
    similarities.data.forEach((similarity, index) =>
      regions.push({
        stepA:
          rowsA.data[Math.floor(index / PEAK_COUNT_PER_WINDOW)] * ROW_HOP_STEPS,
        stepB: rowsB.data[index] * ROW_HOP_STEPS,
        speedRatio: SPEED_RATIOS[speedIndices.data[index]],
        similarity,
      }),
    );
    context.reportProgress(start / windowCentres.length);
  }
  regions.sort((left, right) => right.similarity - left.similarity);
  return regions.slice(0, MAX_REGION_COUNT);
}

/** Returns the pitch and the weight of each row. */
function createRowTensors({
  pitches,
  confidences,
  weights,
}: Contour): Tensor[] {
  const rowPitches = new Float32Array(
    Math.ceil(pitches.length / ROW_HOP_STEPS),
  );
  const rowWeights = new Float32Array(rowPitches.length);
  for (let row = 0; row < rowPitches.length; row++) {
    const step = row * ROW_HOP_STEPS;
    rowPitches[row] = pitches[step];
    rowWeights[row] = confidences[step] * weights[step];
  }
  return [rowPitches, rowWeights].map(toVector);
}

/** Returns evenly spaced rows whose windows cover a track of `rowCount` rows. */
function listWindowCentres(rowCount: number): Int32Array {
  const rangeRows = Math.max(1, rowCount - WINDOW_SIZE_ROWS);
  const maxHopRows = clamp(
    rangeRows / MIN_WINDOW_COUNT,
    MIN_WINDOW_HOP_ROWS,
    WINDOW_SIZE_ROWS / 2,
  );
  const hopCount = Math.ceil(rangeRows / maxHopRows);
  return Int32Array.from(
    { length: hopCount + 1 },
    (_, index) => (rowCount - rangeRows) / 2 + (index * rangeRows) / hopCount,
  );
}

function toVector(data: Float32Array | Int32Array): Tensor {
  return { data, dims: [data.length] };
}
