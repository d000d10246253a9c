import {
  BLOCK_SIZE_SAMPLES,
  CHUNK_SIZE_SAMPLES,
  FILTER_RADIUS_SAMPLES,
} from '@akin/engine/src/signal/parameters';
import { INT16_FULL_SCALE } from '@akin/engine/src/signal/signal';

import type { GraphBuilder, GraphDefinitions, Value } from './graphBuilder';

/** Cut-off of the decimation filter in cycles per input sample: 5.3 kHz. */
const CUTOFF_FREQUENCY = 0.24;

export const SIGNAL_GRAPHS: GraphDefinitions = {
  signal_levels: buildLevelsGraph,
  signal_downmix: buildDownmixGraph,
};

/** Per-channel sums and extremes, products between channels, and the level of each block. */
function buildLevelsGraph(graph: GraphBuilder): void {
  const channels = graph.addInput('channels', 'float32', ['channel', 'sample']);
  graph.addOutput('sums', graph.addNode('ReduceSum', [channels, [1]]));
  graph.addOutput(
    'minima',
    graph.addNode('ReduceMin', [channels], { axes: [1] }),
  );
  graph.addOutput(
    'maxima',
    graph.addNode('ReduceMax', [channels], { axes: [1] }),
  );
  graph.addOutput(
    'products',
    graph.addNode('Gemm', [channels, channels], { transB: 1 }),
  );

  const blocks = graph.addNode('Reshape', [
    channels,
    [0, -1, BLOCK_SIZE_SAMPLES],
  ]);
  const centred = graph.addNode('Sub', [
    blocks,
    graph.addNode('ReduceMean', [blocks], { axes: [2] }),
  ]);
  const variances = graph.addNode(
    'ReduceMean',
    [graph.addNode('Mul', [centred, centred])],
    { axes: [2] },
  );
  graph.addOutput(
    'blockLevels',
    graph.addNode('Sqrt', [
      graph.addNode('ReduceMean', [variances], { axes: [0] }),
    ]),
  );
}

/** The weighted sum of the channels, at the full and at half the sample rate. */
function buildDownmixGraph(graph: GraphBuilder): void {
  const channels = graph.addInput('channels', 'float32', [
    'channel',
    CHUNK_SIZE_SAMPLES + 2 * FILTER_RADIUS_SAMPLES,
  ]);
  const weights = graph.addInput('weights', 'float32', [1, 'channel']);
  const offset = graph.addInput('offset', 'float32', [1]);
  const mono = graph.addNode('Sub', [
    graph.addNode('MatMul', [weights, channels]),
    offset,
  ]);

  const end = FILTER_RADIUS_SAMPLES + CHUNK_SIZE_SAMPLES;
  addInt16Output(
    graph,
    'samples',
    graph.addNode('Slice', [mono, [FILTER_RADIUS_SAMPLES], [end], [1]]),
  );
  addInt16Output(graph, 'halfRateSamples', addDecimation(graph, mono));
}

/** A windowed-sinc filter as a product of overlapping rows, which is faster than a one-channel Conv. */
function addDecimation(graph: GraphBuilder, mono: Value): Value {
  const rowSize = 2 * FILTER_RADIUS_SAMPLES;
  const rowCount = CHUNK_SIZE_SAMPLES / rowSize;
  const rows = graph.addNode('Reshape', [mono, [-1, rowSize]]);
  const rowPairs = graph.addNode(
    'Concat',
    [0, 1].map(shift =>
      graph.addNode('Slice', [rows, [shift], [shift + rowCount]]),
    ),
    { axis: 1 },
  );
  const filters = graph.addConstant(
    [2 * rowSize, rowSize / 2],
    (inputIndex, outputIndex) =>
      getFilterTap(inputIndex - FILTER_RADIUS_SAMPLES - 2 * outputIndex),
  );
  return graph.addNode('MatMul', [rowPairs, filters]);
}

function getFilterTap(distance: number): number {
  if (Math.abs(distance) >= FILTER_RADIUS_SAMPLES) {
    return 0;
  }
  const sinc =
    distance === 0
      ? 2 * CUTOFF_FREQUENCY
      : Math.sin(2 * Math.PI * CUTOFF_FREQUENCY * distance) /
        (Math.PI * distance);
  return (
    sinc * Math.cos((Math.PI * distance) / (2 * FILTER_RADIUS_SAMPLES)) ** 2
  );
}

function addInt16Output(
  graph: GraphBuilder,
  name: string,
  amplitudes: Value,
): void {
  const clipped = graph.addNode('Clip', [amplitudes, -1, 1]);
  graph.addOutput(
    name,
    graph.addNode('Mul', [clipped, INT16_FULL_SCALE]),
    'int16',
  );
}
