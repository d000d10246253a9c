import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';

/** Bounds the cost of matching long tracks. */
const MAX_WINDOW_COUNT = 96;

export interface WindowQuery {
  /** A graph built with `addWindowMatch`. */
  readonly modelName: string;
  /** `[row, channel]`. */
  readonly sequenceA: Tensor;
  readonly sequenceB: Tensor;
  /** First rows of the windows of A, in ascending order. Windows that do not fit are skipped. */
  readonly startRows: readonly number[];
  /** Rows per window, at most the length of either sequence. */
  readonly rowCount: number;
}

export interface WindowMatch {
  readonly startRowA: number;
  readonly startRowB: number;
  /** 1 for equal windows and 0 for uncorrelated ones. */
  readonly similarity: number;
  /** Sum of squares per row of the window of A, after the graph has removed its trend. */
  readonly energy: number;
}

/** Finds the most similar window of B for each window of A. */
export async function matchWindows(
  { modelName, sequenceA, sequenceB, startRows, rowCount }: WindowQuery,
  context: AnalysisContext,
): Promise<WindowMatch[]> {
  const stride = Math.ceil(startRows.length / MAX_WINDOW_COUNT);
  const selectedRows = startRows.filter(
    (row, index) => index % stride === 0 && row + rowCount <= sequenceA.dims[0],
  );
  const windowRows = new Int32Array(selectedRows.length * rowCount);
  selectedRows.forEach((startRow, windowIndex) => {
    for (let offset = 0; offset < rowCount; offset++) {
      windowRows[windowIndex * rowCount + offset] = startRow + offset;
    }
  });
  const outputs = await context.runModel(modelName, {
    sequenceA,
    sequenceB,
    windowRows: { data: windowRows, dims: [selectedRows.length, rowCount] },
  });
  return selectedRows.map((startRowA, index) => ({
    startRowA,
    startRowB: outputs.startRows.data[index],
    similarity: outputs.similarities.data[index],
    energy: outputs.energies.data[index] / rowCount,
  }));
}
