import type { GraphBuilder, Value } from './graphBuilder';

const FILTER_GROUP_SIZE = 24;

/** Multiplies `[input, frame]` by `filters`, one group at a time and without the inputs that a group ignores. */
export function addFilterbank(
  graph: GraphBuilder,
  filters: readonly number[][],
  magnitudes: Value,
): Value {
  const products: Value[] = [];
  for (let index = 0; index < filters.length; index += FILTER_GROUP_SIZE) {
    const group = filters.slice(index, index + FILTER_GROUP_SIZE);
    const inputIndices = group.flatMap(weights =>
      [...weights.keys()].filter(inputIndex => weights[inputIndex] > 0),
    );
    const start = Math.min(...inputIndices);
    const end = Math.max(...inputIndices) + 1;
    products.push(
      graph.addNode('MatMul', [
        graph.addConstant(
          [group.length, end - start],
          (row, column) => group[row][start + column],
        ),
        graph.addNode('Slice', [magnitudes, [start], [end]]),
      ]),
    );
  }
  return graph.addNode('Concat', products, { axis: 0 });
}
