import { BIN_COUNT } from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';

/** A triangular filter of unit area that reaches 0 at `radius`. */
export function getTriangleWeight(distance: number, radius: number): number {
  return Math.max(0, 1 - Math.abs(distance) / radius) / radius;
}

/** Adds an input of stored spectrogram frames, and returns it as float32 `[frame, BIN_COUNT]`. */
export function addFramesInput(
  graph: GraphBuilder,
  name: string,
  frameCount: number | string,
): Value {
  return graph.addCast(
    graph.addInput(name, 'int8', [frameCount, BIN_COUNT]),
    'float32',
  );
}

/** Sums the products of `left` and `right` along `axis`, which keeps a length of 1. */
export function addInnerProduct(
  graph: GraphBuilder,
  left: Value,
  right: Value,
  axis: number,
): Value {
  return graph.addNode('ReduceSum', [
    graph.addNode('Mul', [left, right]),
    [axis],
  ]);
}

/** Scales each vector along `axis` to unit norm. One with a norm below `minNorm` stays proportionally shorter. */
export function addNormalisation(
  graph: GraphBuilder,
  vectors: Value,
  { axis, minNorm }: { axis: number; minNorm: number },
): Value {
  const norms = graph.addNode('Sqrt', [
    addInnerProduct(graph, vectors, vectors, axis),
  ]);
  return graph.addNode('Div', [
    vectors,
    graph.addNode('Max', [norms, minNorm]),
  ]);
}

/** The odd sizes of a neighbourhood. */
export type Kernel = readonly [binCount: number, frameCount: number];

/** Pools `values` (`[1, 1, bin, frame]`) over the neighbourhood centred on each cell. */
export function addPooling(
  graph: GraphBuilder,
  opType: 'AveragePool' | 'MaxPool',
  values: Value,
  kernel: Kernel,
): Value {
  const radii = kernel.map(size => (size - 1) / 2);
  return graph.addNode(opType, [values], {
    kernel_shape: kernel,
    pads: [...radii, ...radii],
  });
}
