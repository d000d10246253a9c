import {
  countSamples,
  listSegments,
  type AudioBlocks,
  type AudioSegment,
} from './audioBlocks';
import { addMargins, sliceSpan, type TimeSpan } from './excerpts';

const WAVEFORM_LENGTH = 128;
/** An exponent above 1 keeps the beats of a dense mix visible. */
const WAVEFORM_CONTRAST = 1.5;
/** Levels are estimated from evenly spaced samples, because Hermes is too slow to read them all. */
const WAVEFORM_PROBE_COUNT = 97;
const LOUDNESS_PROBE_COUNT = 4999;

/** The audio of one side of an excerpt, at `SAMPLE_RATE_HZ`. */
export interface Clip {
  readonly channelCount: number;
  readonly sampleCount: number;
  readonly segments: readonly AudioSegment[];
  /** Amplitudes, where 1 is full scale. */
  readonly rmsLevel: number;
  readonly peakLevel: number;
  /** Evenly spaced levels from 0 to 100, over the span and its margins. */
  readonly waveform: readonly number[];
}

export function createClip(blocks: AudioBlocks, span: TimeSpan): Clip {
  return {
    channelCount: blocks.channelCount,
    sampleCount: countSamples(span),
    segments: listSegments(blocks, span),
    ...estimateLevels(blocks, span, LOUDNESS_PROBE_COUNT),
    waveform: computeWaveform(blocks, addMargins(span)),
  };
}

function computeWaveform(blocks: AudioBlocks, span: TimeSpan): number[] {
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const barSpan = sliceSpan(
      span,
      index / WAVEFORM_LENGTH,
      (index + 1) / WAVEFORM_LENGTH,
    );
    return estimateLevels(blocks, barSpan, WAVEFORM_PROBE_COUNT).rmsLevel;
  });
  const maxLevel = Math.max(...levels, Number.EPSILON);
  return levels.map(level => 100 * (level / maxLevel) ** WAVEFORM_CONTRAST);
}

function estimateLevels(
  blocks: AudioBlocks,
  span: TimeSpan,
  probeCount: number,
): Pick<Clip, 'rmsLevel' | 'peakLevel'> {
  const stride = countSamples(span) / probeCount;
  let sumOfSquares = 0;
  let maxSquare = 0;
  for (const samples of listSegments(blocks, span).flatMap(
    ({ channels }) => channels,
  )) {
    const { length } = samples;
    for (let position = 0; position < length; position += stride) {
      const sample = samples[position | 0];
      const square = sample * sample;
      sumOfSquares += square;
      maxSquare = square > maxSquare ? square : maxSquare;
    }
  }
  return {
    rmsLevel: Math.sqrt(sumOfSquares / (probeCount * blocks.channelCount)),
    peakLevel: Math.sqrt(maxSquare),
  };
}
