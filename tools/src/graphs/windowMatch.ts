import type { ElementType, GraphBuilder, Value } from './graphBuilder';

interface WindowMatchOptions {
  readonly elementType: ElementType;
  readonly channelCount: number;
  /** Distance between the windows of B that are tried. */
  readonly strideRows: number;
  /** The trend averages rows that are multiples of this apart. It divides the sequence lengths. */
  readonly trendPeriodRows: number;
  readonly trendRadiusPeriods: number;
  /** Share of the trend that is subtracted. */
  readonly trendShare: number;
}

/** Keeps the similarity of two silent windows at 0. */
const ENERGY_FLOOR = 1e-6;

/** The graph of `matchWindows`. The similarity of windows `a` and `b` is `2 a·b / (a·a + b·b)`. */
export function addWindowMatch(
  graph: GraphBuilder,
  options: WindowMatchOptions,
): void {
  const windowRows = graph.addInput('windowRows', 'int32', ['window', 'row']);
  // [window, channel, row] and [1, channel, row]
  const [windows, sequenceB] = [
    graph.addNode('Gather', [
      addSequence(graph, 'sequenceA', options),
      windowRows,
    ]),
    graph.addNode('Unsqueeze', [addSequence(graph, 'sequenceB', options), [0]]),
  ].map(value => graph.addNode('Transpose', [value], { perm: [0, 2, 1] }));

  const strides = [options.strideRows];
  const energiesA = graph.addNode('ReduceSumSquare', [windows], {
    axes: [1, 2],
  });
  const ones = graph.addNode('Expand', [
    graph.addConstant([1, 1, 1], () => 1),
    graph.addNode('Shape', [windowRows], { start: 1 }),
  ]);
  const energiesB = graph.addNode(
    'Conv',
    [graph.addNode('ReduceSumSquare', [sequenceB], { axes: [1] }), ones],
    { strides },
  );
  // [window, position in B]
  const halfSimilarities = graph.addNode('Div', [
    graph.addNode('Squeeze', [
      graph.addNode('Conv', [sequenceB, windows], { strides }),
      [0],
    ]),
    graph.addNode('Flatten', [
      graph.addNode('Sum', [energiesA, ENERGY_FLOOR, energiesB]),
    ]),
  ]);

  const bestPositions = graph.addNode('ArgMax', [halfSimilarities], {
    axis: 1,
  });
  graph.addOutput(
    'startRows',
    graph.addNode('Mul', [bestPositions, [options.strideRows]]),
    'int32',
  );
  graph.addOutput(
    'similarities',
    graph.addNode('Mul', [
      graph.addNode('ReduceMax', [halfSimilarities], { axes: [1] }),
      2,
    ]),
  );
  graph.addOutput('energies', energiesA);
}

/** Adds the input `name` as `[row, channel]`, and returns it without its trend. */
function addSequence(
  graph: GraphBuilder,
  name: string,
  {
    elementType,
    channelCount,
    trendPeriodRows,
    trendRadiusPeriods,
    trendShare,
  }: WindowMatchOptions,
): Value {
  const input = graph.addInput(name, elementType, [`${name}Row`, channelCount]);
  const periods = graph.addNode('Reshape', [
    graph.addCast(input, 'float32'),
    [1, 1, -1, trendPeriodRows * channelCount],
  ]);
  const trend = graph.addNode('AveragePool', [periods], {
    kernel_shape: [2 * trendRadiusPeriods + 1, 1],
    pads: [trendRadiusPeriods, 0, trendRadiusPeriods, 0],
  });
  return graph.addNode('Reshape', [
    graph.addNode('Sub', [periods, graph.addNode('Mul', [trend, trendShare])]),
    [-1, channelCount],
  ]);
}
