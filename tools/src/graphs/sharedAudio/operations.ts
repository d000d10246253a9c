import type { GraphBuilder, Value } from '../graphBuilder';

/** A triangular filter of unit area that reaches 0 at `radius`. */
export function getTriangleWeight(distance: number, radius: number): number {
  return Math.max(0, 1 - Math.abs(distance) / radius) / radius;
}

/** Sums the products of `left` and `right` along the last axis, which keeps a length of 1. */
export function addInnerProduct(
  graph: GraphBuilder,
  left: Value,
  right: Value,
): Value {
  return graph.addNode('ReduceSum', [
    graph.addNode('Mul', [left, right]),
    [-1],
  ]);
}

/** Scales each vector along the last axis to unit norm. One with a norm below `minNorm` stays proportionally shorter. */
export function addNormalisation(
  graph: GraphBuilder,
  vectors: Value,
  minNorm: number,
): Value {
  const norms = graph.addNode('Sqrt', [
    addInnerProduct(graph, vectors, vectors),
  ]);
  return graph.addNode('Div', [
    vectors,
    graph.addNode('Max', [norms, minNorm]),
  ]);
}

/** The odd sizes of a neighbourhood. */
export type Kernel = readonly [rowCount: number, columnCount: number];

/** Pools `values` (`[1, 1, row, column]`) over the neighbourhood centred on each cell. */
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
