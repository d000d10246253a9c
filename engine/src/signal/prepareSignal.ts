import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { clamp, computeSum, findMaxIndex } from '../math/statistics';
import { createChannelChunkReader } from './channelChunk';
import { measureLevels, type Levels } from './measureLevels';
import { CHUNK_SIZE_SAMPLES, FILTER_RADIUS_SAMPLES } from './parameters';
import type { DecodedAudio, Signal } from './signal';

/** A channel below this correlation with the loudest channel has inverted polarity. */
const INVERTED_CORRELATION = -0.3;
/** A channel or block 40 dB below the reference level counts as silent. */
const RELATIVE_SILENCE_LEVEL = 0.01;

/** Validates `audio` and mixes it to a normalised mono `Signal`. Throws a `TrackError`. */
export async function prepareSignal(
  audio: DecodedAudio,
  context: AnalysisContext,
): Promise<Signal> {
  const levels = await measureLevels(audio, scopeProgress(context, 0, 0.5));
  const weights = computeDownmixWeights(levels);
  const offset = computeSum(
    weights.map((weight, index) => weight * levels.means[index]),
  );

  const samples = new Int16Array(audio.channels[0].length);
  const halfRateSamples = new Int16Array(Math.ceil(samples.length / 2));
  const readChunk = createChannelChunkReader(
    audio,
    CHUNK_SIZE_SAMPLES + 2 * FILTER_RADIUS_SAMPLES,
    levels.means,
  );
  for (
    let startIndex = 0;
    startIndex < samples.length;
    startIndex += CHUNK_SIZE_SAMPLES
  ) {
    const outputs = await context.runModel('signal_downmix', {
      channels: readChunk(startIndex - FILTER_RADIUS_SAMPLES),
      weights: { data: Float32Array.from(weights), dims: [1, weights.length] },
      offset: { data: Float32Array.of(offset), dims: [1] },
    });
    const halfRateIndex = startIndex / 2;
    samples.set(
      outputs.samples.data.subarray(0, samples.length - startIndex),
      startIndex,
    );
    halfRateSamples.set(
      outputs.halfRateSamples.data.subarray(
        0,
        halfRateSamples.length - halfRateIndex,
      ),
      halfRateIndex,
    );
    context.reportProgress(0.5 + startIndex / samples.length / 2);
  }

  return {
    samples,
    halfRateSamples,
    durationMs: levels.durationMs,
    rmsLevel: computeAudibleRmsLevel(levels, weights),
    stereoWidth: computeStereoWidth(levels),
  };
}

/** Inverts opposite-phase channels, which would cancel, and scales the sum so that it cannot clip. */
function computeDownmixWeights({ covariances, peaks }: Levels): number[] {
  const loudestIndex = findMaxIndex(
    covariances.map((row, index) => row[index]),
  );
  const gain = 1 / computeSum(peaks);
  return peaks.map((_, index) =>
    computeCorrelation(covariances, loudestIndex, index) < INVERTED_CORRELATION
      ? -gain
      : gain,
  );
}

function computeCorrelation(
  covariances: Levels['covariances'],
  row: number,
  column: number,
): number {
  const varianceProduct = covariances[row][row] * covariances[column][column];
  return varianceProduct > 0
    ? clamp(covariances[row][column] / Math.sqrt(varianceProduct), -1, 1)
    : 0;
}

function computeAudibleRmsLevel(
  { covariances, blockLevels }: Levels,
  weights: readonly number[],
): number {
  const variance = computeSum(
    covariances.flatMap((values, row) =>
      values.map((value, column) => value * weights[row] * weights[column]),
    ),
  );
  const silenceLevel =
    blockLevels[findMaxIndex(blockLevels)] * RELATIVE_SILENCE_LEVEL;
  const audibleFraction =
    blockLevels.filter(level => level > silenceLevel).length /
    blockLevels.length;
  return Math.sqrt(Math.max(variance, Number.EPSILON) / audibleFraction);
}

/** Width of the first two channels after their levels and polarity are equalised. */
function computeStereoWidth({ covariances }: Levels): number {
  if (covariances.length < 2) {
    return 0;
  }
  const variances = [covariances[0][0], covariances[1][1]];
  if (
    Math.min(...variances) <=
    Math.max(...variances) * RELATIVE_SILENCE_LEVEL ** 2
  ) {
    return 0;
  }
  const correlation = Math.abs(computeCorrelation(covariances, 0, 1));
  return Math.sqrt((1 - correlation) / (1 + correlation));
}
