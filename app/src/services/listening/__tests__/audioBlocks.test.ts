import { MAX_TRACK_DURATION_MS, SAMPLE_RATE_HZ } from '@akin/engine';
import { sliceSeconds } from '@akin/test/audio/measurements';
import {
  createNoise,
  createSilence,
  toDecodedAudio,
} from '@akin/test/audio/synthesis';

import { cutBlocks, hasSpan, readSpan } from '../audioBlocks';
import { addMargins } from '../excerpts';

const LONGEST_CHANNEL = createSilence(MAX_TRACK_DURATION_MS / 1000);
const LONGEST_TRACK = toDecodedAudio(LONGEST_CHANNEL, LONGEST_CHANNEL);

it('reads back the exact samples of a span that crosses a block boundary', () => {
  const channels = [createNoise(2, 0.3, 1), createNoise(2, 0.3, 2)];
  const span = { startMs: 500, endMs: 1500 };

  const spanChannels = readSpan(cutBlocks({ channels }, [span]), span);

  expect(spanChannels).toEqual(
    channels.map(samples => sliceSeconds(samples, 0.5, 1.5)),
  );
});

it('pads a span with silence before the start and after the end of the track', () => {
  const span = { startMs: -1000, endMs: 3000 };
  const blocks = cutBlocks(toDecodedAudio(createSilence(1.5).fill(1)), [span]);

  const [samples] = readSpan(blocks, span);

  expect([
    samples.indexOf(1),
    samples.lastIndexOf(1) + 1,
    samples.length,
  ]).toEqual([1, 2.5, 4].map(seconds => seconds * SAMPLE_RATE_HZ));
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
