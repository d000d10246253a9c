import type { AnalysisContext } from '../inference/analysisContext';
import { createChannelChunkReader } from './channelChunk';
import { BLOCK_SIZE_SAMPLES, CHUNK_SIZE_SAMPLES } from './parameters';
import { SAMPLE_RATE_HZ, type DecodedAudio } from './signal';
import { TrackError, validateDuration } from './trackError';

/** −80 dBFS: above 16-bit dither and below any usable recording. */
const SILENCE_RMS_LEVEL = 1e-4;
const MIN_AUDIBLE_DURATION_MS = 1000;

export interface Levels {
  readonly durationMs: number;
  /** RMS amplitude of each whole block, over all channels, without DC offset. */
  readonly blockLevels: Float32Array;
  /** DC offset per channel. */
  readonly means: readonly number[];
  /** Largest distance from the DC offset per channel. */
  readonly peaks: readonly number[];
  /** `[channel][channel]`. */
  readonly covariances: readonly (readonly number[])[];
}

/** Measures `audio`, and throws a `TrackError` if it cannot be analysed. */
export async function measureLevels(
  audio: DecodedAudio,
  context: AnalysisContext,
): Promise<Levels> {
  const { channels } = audio;
  const channelLength = channels[0]?.length ?? 0;
  const durationMs = Math.round((1000 * channelLength) / SAMPLE_RATE_HZ);
  validateDuration(durationMs);

  const blockLevels = new Float32Array(
    Math.floor(channelLength / BLOCK_SIZE_SAMPLES),
  );
  const sampleCount = blockLevels.length * BLOCK_SIZE_SAMPLES;
  const means = channels.map(() => 0);
  const minima = channels.map(() => Infinity);
  const maxima = channels.map(() => -Infinity);
  const meanProducts = channels.map(() => channels.map(() => 0));
  const readChunk = createChannelChunkReader(audio, CHUNK_SIZE_SAMPLES);

  for (
    let startIndex = 0;
    startIndex < sampleCount;
    startIndex += CHUNK_SIZE_SAMPLES
  ) {
    const outputs = await context.runModel('signal_levels', {
      channels: readChunk(
        startIndex,
        Math.min(CHUNK_SIZE_SAMPLES, sampleCount - startIndex),
      ),
    });
    blockLevels.set(outputs.blockLevels.data, startIndex / BLOCK_SIZE_SAMPLES);
    for (let row = 0; row < channels.length; row++) {
      means[row] += outputs.sums.data[row] / sampleCount;
      minima[row] = Math.min(minima[row], outputs.minima.data[row]);
      maxima[row] = Math.max(maxima[row], outputs.maxima.data[row]);
      for (let column = 0; column < channels.length; column++) {
        meanProducts[row][column] +=
          outputs.products.data[row * channels.length + column] / sampleCount;
      }
    }
    context.reportProgress(startIndex / sampleCount);
  }

  validateLevels(means, blockLevels);
  return {
    durationMs,
    blockLevels,
    means,
    peaks: means.map((mean, index) =>
      Math.max(maxima[index] - mean, mean - minima[index]),
    ),
    covariances: meanProducts.map((products, row) =>
      products.map((product, column) => product - means[row] * means[column]),
    ),
  };
}

function validateLevels(
  means: readonly number[],
  blockLevels: Float32Array,
): void {
  if (!means.every(Number.isFinite)) {
    throw new TrackError(
      'unreadable',
      'channels contain samples that are not finite',
    );
  }
  const audibleBlockCount = blockLevels.filter(
    level => level > SILENCE_RMS_LEVEL,
  ).length;
  const audibleMs = Math.round(
    (1000 * audibleBlockCount * BLOCK_SIZE_SAMPLES) / SAMPLE_RATE_HZ,
  );
  if (audibleMs < MIN_AUDIBLE_DURATION_MS) {
    throw new TrackError(
      'silent',
      `audible duration must be at least ${MIN_AUDIBLE_DURATION_MS} ms, received ${audibleMs} ms`,
    );
  }
}
