import { readSpan, toSampleIndex, type AudioBlocks } from './audioBlocks';
import { addMargins, type TimeSpan } from './excerpts';

const WAVEFORM_LENGTH = 128;
/** An exponent above 1 keeps the beats of a dense mix visible. */
const WAVEFORM_CONTRAST = 1.5;
/** Levels are estimated from evenly spaced samples, because Hermes is too slow to read them all. */
const WAVEFORM_PROBE_COUNT = 97;
const LOUDNESS_PROBE_COUNT = 4999;

/** The audio of one side of an excerpt. */
export interface Clip {
  /** `[channel][sample]` at `SAMPLE_RATE_HZ`. */
  readonly channels: readonly Float32Array[];
  /** Amplitudes, where 1 is full scale. */
  readonly rmsLevel: number;
  readonly peakLevel: number;
  /** Evenly spaced levels from 0 to 100, over the span and its margins. */
  readonly waveform: readonly number[];
}

export function createClip(blocks: AudioBlocks, span: TimeSpan): Clip {
  const visibleSpan = addMargins(span);
  const visibleChannels = readSpan(blocks, visibleSpan);
  const offset = toSampleIndex(visibleSpan.startMs);
  const channels = visibleChannels.map(samples =>
    samples.subarray(
      toSampleIndex(span.startMs) - offset,
      toSampleIndex(span.endMs) - offset,
    ),
  );
  return {
    channels,
    ...estimateLevels(channels, LOUDNESS_PROBE_COUNT),
    waveform: computeWaveform(visibleChannels),
  };
}

function computeWaveform(channels: readonly Float32Array[]): number[] {
  const bucketSize = channels[0].length / WAVEFORM_LENGTH;
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const bucket = channels.map(samples =>
      samples.subarray(index * bucketSize, (index + 1) * bucketSize),
    );
    return estimateLevels(bucket, WAVEFORM_PROBE_COUNT).rmsLevel;
  });
  const maxLevel = Math.max(...levels, Number.EPSILON);
  return levels.map(level => 100 * (level / maxLevel) ** WAVEFORM_CONTRAST);
}

function estimateLevels(
  channels: readonly Float32Array[],
  probeCount: number,
): Pick<Clip, 'rmsLevel' | 'peakLevel'> {
  let sumOfSquares = 0;
  let maxSquare = 0;
  for (const samples of channels) {
    const stride = samples.length / probeCount;
    for (let probeIndex = 0; probeIndex < probeCount; probeIndex++) {
      const sample = samples[(probeIndex * stride) | 0];
      const square = sample * sample;
      sumOfSquares += square;
      maxSquare = square > maxSquare ? square : maxSquare;
    }
  }
  return {
    rmsLevel: Math.sqrt(sumOfSquares / (probeCount * channels.length)),
    peakLevel: Math.sqrt(maxSquare),
  };
}
