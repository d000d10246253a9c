import type { Tensor, TensorData } from '../inference/inferenceRuntime';
import { clamp } from '../math/statistics';
import type { DecodedAudio } from './signal';

/** Copies `source` from `startIndex` into `target`. Indices outside `source` receive `padding`. */
export function copyPadded<Samples extends TensorData>(
  source: Samples,
  startIndex: number,
  target: Samples,
  padding = 0,
): void {
  const leadingCount = clamp(-startIndex, 0, target.length);
  const available = source.subarray(
    Math.max(0, startIndex),
    Math.max(0, startIndex + target.length),
  );
  target.fill(padding, 0, leadingCount);
  target.set(available, leadingCount);
  target.fill(padding, leadingCount + available.length);
}

/**
 * Returns a function that reads `[channel, sampleCount]` from a start index,
 * padded per channel with `paddings`. Each call overwrites the previous chunk.
 */
export function createChannelChunkReader(
  { channels }: DecodedAudio,
  maxSampleCount: number,
  paddings: readonly number[] = [],
): (startIndex: number, sampleCount?: number) => Tensor<Float32Array> {
  const buffer = new Float32Array(channels.length * maxSampleCount);
  return (startIndex, sampleCount = maxSampleCount) => {
    const data = buffer.subarray(0, channels.length * sampleCount);
    channels.forEach((channel, index) => {
      const row = data.subarray(index * sampleCount, (index + 1) * sampleCount);
      copyPadded(channel, startIndex, row, paddings[index]);
    });
    return { data, dims: [channels.length, sampleCount] };
  };
}
