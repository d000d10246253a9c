import type { AnalysisContext } from '../inference/analysisContext';
import type {
  Tensor,
  TensorData,
  TensorMap,
} from '../inference/inferenceRuntime';
import { copyPadded } from './channelChunk';

/** How a graph divides samples into frames. Frame `i` is centred on sample `i * hopSizeSamples`. */
export interface Framing {
  /** A multiple of `hopSizeSamples`. */
  readonly windowSizeSamples: number;
  readonly hopSizeSamples: number;
  /** Frames that each chunk contributes to the result. */
  readonly chunkFrameCount: number;
  /** Further frames on each side of a chunk, for filters along time. They are discarded. */
  readonly marginFrameCount: number;
}

/** Frames in one graph run, margins included. */
export function getPaddedFrameCount({
  chunkFrameCount,
  marginFrameCount,
}: Framing): number {
  return chunkFrameCount + 2 * marginFrameCount;
}

export function getChunkSampleCount(framing: Framing): number {
  return (
    (getPaddedFrameCount(framing) - 1) * framing.hopSizeSamples +
    framing.windowSizeSamples
  );
}

/**
 * Calls `processChunk` on consecutive zero-padded chunks of `samples` and joins
 * each output along its first axis, which must be time, margins included.
 * An output may be pooled over time by a factor that divides both
 * `chunkFrameCount` and `marginFrameCount`.
 */
export async function mapChunks<Outputs extends TensorMap>(
  samples: Int16Array,
  framing: Framing,
  context: AnalysisContext,
  processChunk: (chunk: Tensor<Int16Array>) => Promise<Outputs>,
): Promise<Outputs> {
  const {
    windowSizeSamples,
    hopSizeSamples,
    chunkFrameCount,
    marginFrameCount,
  } = framing;
  const frameCount = Math.ceil(samples.length / hopSizeSamples);
  const chunk = new Int16Array(getChunkSampleCount(framing));
  const joined: Record<string, Tensor> = {};

  for (
    let frameIndex = 0;
    frameIndex < frameCount;
    frameIndex += chunkFrameCount
  ) {
    copyPadded(
      samples,
      (frameIndex - marginFrameCount) * hopSizeSamples - windowSizeSamples / 2,
      chunk,
    );
    const outputs = await processChunk({ data: chunk, dims: [chunk.length] });

    for (const [name, output] of Object.entries(outputs)) {
      const framesPerRow = getPaddedFrameCount(framing) / output.dims[0];
      const rowSize = output.data.length / output.dims[0];
      const firstRow = marginFrameCount / framesPerRow;
      const rowCount = Math.ceil(
        Math.min(chunkFrameCount, frameCount - frameIndex) / framesPerRow,
      );
      joined[name] ??= allocateRows(
        output,
        Math.ceil(frameCount / framesPerRow),
      );
      joined[name].data.set(
        output.data.subarray(
          firstRow * rowSize,
          (firstRow + rowCount) * rowSize,
        ),
        (frameIndex / framesPerRow) * rowSize,
      );
    }
    context.reportProgress(
      Math.min(1, (frameIndex + chunkFrameCount) / frameCount),
    );
  }
  return joined as Outputs;
}

/** Allocates a tensor with the element type and row shape of `template`. */
function allocateRows(template: Tensor, rowCount: number): Tensor {
  const ArrayType = template.data.constructor as new (
    length: number,
  ) => TensorData;
  const [templateRowCount, ...rowDims] = template.dims;
  return {
    data: new ArrayType((template.data.length / templateRowCount) * rowCount),
    dims: [rowCount, ...rowDims],
  };
}
