import { getChunkSampleCount } from '@akin/engine/src/signal/framing';
import { INT16_FULL_SCALE } from '@akin/engine/src/signal/signal';
import { createNoise } from '@akin/test/audio/synthesis';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { GraphBuilder } from '../graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from '../spectrum';

const FRAMING = {
  windowSizeSamples: 192,
  hopSizeSamples: 64,
  chunkFrameCount: 3,
  marginFrameCount: 0,
};

function computeDirectMagnitude(frame, bin, dftSize) {
  let [real, imaginary] = [0, 0];
  frame.forEach((sample, index) => {
    const windowed =
      (sample / INT16_FULL_SCALE) *
      Math.sin((Math.PI * index) / frame.length) ** 2;
    real += windowed * Math.cos((2 * Math.PI * bin * index) / dftSize);
    imaginary -= windowed * Math.sin((2 * Math.PI * bin * index) / dftSize);
  });
  return (4 * Math.hypot(real, imaginary)) / frame.length;
}

it.each([192, 352, 512])('equals a direct DFT of size %i', async dftSize => {
  const graph = new GraphBuilder();
  const options = { dftSize, binCount: 90 };
  graph.addOutput(
    'magnitudes',
    addMagnitudeSpectrum(
      graph,
      addSamplesInput(graph, FRAMING),
      FRAMING,
      options,
    ),
  );
  const session = await InferenceSession.create(graph.encodeModel('spectrum'));
  const samples = Int16Array.from(
    createNoise(1, INT16_FULL_SCALE).subarray(0, getChunkSampleCount(FRAMING)),
  );

  const { magnitudes } = await session.run({ samples: new Tensor(samples) });

  expect(magnitudes.dims).toEqual([90, 3]);
  magnitudes.data.forEach((magnitude, index) => {
    const frameStart = (index % 3) * FRAMING.hopSizeSamples;
    const frame = samples.subarray(
      frameStart,
      frameStart + FRAMING.windowSizeSamples,
    );
    expect(magnitude).toBeCloseTo(
      computeDirectMagnitude(frame, Math.floor(index / 3), dftSize),
      4,
    );
  });
});
