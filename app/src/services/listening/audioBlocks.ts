import { SAMPLE_RATE_HZ, type DecodedAudio } from '@akin/engine';

import type { TimeSpan } from './excerpts';

const BLOCK_SIZE_SAMPLES = SAMPLE_RATE_HZ;
/** Holds ten stereo excerpts of the maximum duration with their margins. */
const MAX_BYTES_PER_TRACK = 69e6;

/** Parts of a track in blocks of one second, so that overlapping spans share their samples. */
export interface AudioBlocks {
  readonly channelCount: number;
  /** Block index to `[channel][sample]`. Blocks at and after the end of the track are short or empty. */
  readonly blocks: ReadonlyMap<number, readonly Float32Array[]>;
}

export interface AudioSegment {
  /** Position of the first sample within the span. */
  readonly startIndex: number;
  readonly channels: readonly Float32Array[];
}

export function countSamples({ startMs, endMs }: TimeSpan): number {
  return toSampleIndex(endMs) - toSampleIndex(startMs);
}

function toSampleIndex(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE_HZ) / 1000);
}

/** Copies `spans` out of `audio`, in their order, until `MAX_BYTES_PER_TRACK` is reached. */
export function cutBlocks(
  { channels }: DecodedAudio,
  spans: readonly TimeSpan[],
): AudioBlocks {
  const blockByteCount =
    channels.length * BLOCK_SIZE_SAMPLES * Float32Array.BYTES_PER_ELEMENT;
  const blockIndexes = [...new Set(spans.flatMap(listBlockIndexes))].slice(
    0,
    Math.floor(MAX_BYTES_PER_TRACK / blockByteCount),
  );
  return {
    channelCount: channels.length,
    blocks: new Map(
      blockIndexes.map(index => [
        index,
        channels.map(samples =>
          samples.slice(
            index * BLOCK_SIZE_SAMPLES,
            (index + 1) * BLOCK_SIZE_SAMPLES,
          ),
        ),
      ]),
    ),
  };
}

export function hasSpan({ blocks }: AudioBlocks, span: TimeSpan): boolean {
  return listBlockIndexes(span).every(index => blocks.has(index));
}

/** Returns views of the samples of `span`. They leave out whatever exceeds the track. */
export function listSegments(
  { blocks }: AudioBlocks,
  span: TimeSpan,
): AudioSegment[] {
  const sampleCount = countSamples(span);
  return listBlockIndexes(span).map(blockIndex => {
    const offset =
      blockIndex * BLOCK_SIZE_SAMPLES - toSampleIndex(span.startMs);
    return {
      startIndex: Math.max(0, offset),
      channels: (blocks.get(blockIndex) ?? []).map(samples =>
        samples.subarray(Math.max(0, -offset), sampleCount - offset),
      ),
    };
  });
}

function listBlockIndexes({ startMs, endMs }: TimeSpan): number[] {
  const startIndex = Math.max(
    0,
    Math.floor(toSampleIndex(startMs) / BLOCK_SIZE_SAMPLES),
  );
  const endIndex = Math.ceil(toSampleIndex(endMs) / BLOCK_SIZE_SAMPLES);
  return Array.from(
    { length: endIndex - startIndex },
    (_, offset) => startIndex + offset,
  );
}
