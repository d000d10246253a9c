import { context } from '@akin/test/audio/engine';

import { mapChunks } from '../framing';

const FRAMING = {
  windowSizeSamples: 4,
  hopSizeSamples: 2,
  chunkFrameCount: 4,
  marginFrameCount: 2,
};
const RAMP = Int16Array.from({ length: 19 }, (_, index) => index);

/** Returns the centre sample of every `frameStride`-th frame. */
async function readFrameCentres(frameStride) {
  const { centres } = await mapChunks(RAMP, FRAMING, context, async chunk => {
    const data = Int16Array.from(
      { length: 8 / frameStride },
      (_, row) => chunk.data[2 * frameStride * row + 2],
    );
    return { centres: { data, dims: [data.length] } };
  });
  return [...centres.data];
}

it('centres frame i on sample i * hopSizeSamples across chunks', async () => {
  expect(await readFrameCentres(1)).toEqual([
    0, 2, 4, 6, 8, 10, 12, 14, 16, 18,
  ]);
});

it('joins an output that is pooled over time', async () => {
  expect(await readFrameCentres(2)).toEqual([0, 4, 8, 12, 16]);
});
