import { MAX_TRACK_DURATION_MS, SAMPLE_RATE_HZ } from '@akin/engine';
import { sliceSeconds } from '@akin/test/audio/measurements';
import {
  createNoise,
  createSilence,
  toDecodedAudio,
} from '@akin/test/audio/synthesis';

import { cutBlocks, hasSpan, listSegments } from '../audioBlocks';
import { addMargins } from '../excerpts';

const LONGEST_CHANNEL = createSilence(MAX_TRACK_DURATION_MS / 1000);
const LONGEST_TRACK = toDecodedAudio(LONGEST_CHANNEL, LONGEST_CHANNEL);

it('returns the exact samples of a span that crosses a block boundary', () => {
  const samples = createNoise(2);
  const span = { startMs: 500, endMs: 1500 };

  const segments = listSegments(
    cutBlocks(toDecodedAudio(samples), [span]),
    span,
  );

  expect(segments).toEqual([
    { startIndex: 0, channels: [sliceSeconds(samples, 0.5, 1)] },
    {
      startIndex: SAMPLE_RATE_HZ / 2,
      channels: [sliceSeconds(samples, 1, 1.5)],
    },
  ]);
});

it('leaves out the parts of a span before the start and after the end of the track', () => {
  const samples = createNoise(0.5);
  const span = { startMs: -1000, endMs: 1000 };

  const segments = listSegments(
    cutBlocks(toDecodedAudio(samples), [span]),
    span,
  );

  expect(segments).toEqual([
    { startIndex: SAMPLE_RATE_HZ, channels: [samples] },
  ]);
});

it('holds under 70 MB of a 15-minute stereo track', () => {
  const { blocks } = cutBlocks(LONGEST_TRACK, [
    { startMs: 0, endMs: MAX_TRACK_DURATION_MS },
  ]);

  const byteCount = [...blocks.values()]
    .flat()
    .reduce((sum, samples) => sum + samples.buffer.byteLength, 0);
  expect(byteCount).toBeLessThan(70e6);
});

it('holds ten separate excerpts of the maximum duration', () => {
  const spans = Array.from({ length: 10 }, (_, index) =>
    addMargins({
      startMs: 60_000 * index + 4500,
      endMs: 60_000 * index + 34_500,
    }),
  );

  const blocks = cutBlocks(LONGEST_TRACK, spans);

  expect(spans.filter(span => !hasSpan(blocks, span))).toEqual([]);
});
