import {
  PEAK_COUNT_PER_WINDOW,
  SPEED_RATIOS,
  WINDOW_SIZE_ROWS,
} from '@akin/engine/src/melody/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

/** Fourier series of the similarity of two intervals, by their difference around the octave. */
const HARMONIC_AMPLITUDES = [1, 1, 0.95, 0.85, 0.7, 0.55];
const HARMONIC_COUNT = HARMONIC_AMPLITUDES.length;
const PEAK_RADIUS_ROWS = 6;

/**
 * Compares the windows of A that are centred on `rowsA`, at every speed, with every
 * window of B, and outputs the best peaks as `[window, peak]`.
 *
 * The similarity of two windows is the weighted sum of `cos(intervalA − intervalB)` over
 * the intervals between every two of their rows, with an octave as one turn. That sum
 * equals `|Σ phasorA · conj(phasorB)|²`, so it takes one matrix product per harmonic.
 */
export function buildIntervalsGraph(graph: GraphBuilder): void {
  const products = graph.addNode('MatMul', [
    addWindowsOfA(graph),
    addWindowsOfB(graph),
  ]);
  const termCount = 2 * HARMONIC_COUNT;
  const squares = graph.addNode('Reshape', [
    graph.addNode('Mul', [products, products]),
    [termCount, -1, 0],
  ]);
  // Split and Sum are several times faster than ReduceSum over a first axis.
  const similarities = graph.addNode('Reshape', [
    graph.addNode(
      'Sum',
      graph.addMultiOutputNode('Split', [squares], {}, termCount),
    ),
    [-1, SPEED_RATIOS.length, 0],
  ]);
  addPeakOutputs(graph, similarities);
}

/** Returns `[harmonic, real then imaginary factors of each window and speed, 2 * WINDOW_SIZE_ROWS]`. */
function addWindowsOfA(graph: GraphBuilder): Value {
  const centres = graph.addInput('rowsA', 'int32', ['window']);
  const offsets = graph.addConstant(
    [SPEED_RATIOS.length, WINDOW_SIZE_ROWS],
    (speedIndex, row) =>
      WINDOW_SIZE_ROWS +
      Math.round((row - WINDOW_SIZE_ROWS / 2) * SPEED_RATIOS[speedIndex]),
  );
  const indices = graph.addNode('Reshape', [
    graph.addNode('Add', [
      graph.addNode('Reshape', [centres, [-1, 1, 1]]),
      graph.addCast(offsets, 'int32'),
    ]),
    [-1, WINDOW_SIZE_ROWS],
  ]);
  const [pitches, weights] = addContourInputs(graph, 'A', WINDOW_SIZE_ROWS).map(
    values => graph.addNode('Gather', [values, indices]),
  );

  // Subtracting the weighted mean makes a window that stays on one note match nothing.
  const weightFractions = graph.addNode('LpNormalization', [weights], { p: 1 });
  const [cosines, sines] = addPhasors(graph, pitches, weights).map(part =>
    graph.addNode('Sub', [
      part,
      graph.addNode('Mul', [
        weightFractions,
        graph.addNode('ReduceSum', [part, [2]]),
      ]),
    ]),
  );
  const factors = [
    [cosines, sines],
    [sines, graph.addNode('Neg', [cosines])],
  ].map(parts => graph.addNode('Concat', parts, { axis: 2 }));
  return graph.addNode('Concat', factors, { axis: 1 });
}

/** Returns `[harmonic, cosines then sines of a window, row of B at its centre]`. */
function addWindowsOfB(graph: GraphBuilder): Value {
  const [pitches, weights] = addContourInputs(graph, 'B', WINDOW_SIZE_ROWS / 2);
  const shiftedParts = addPhasors(graph, pitches, weights).flatMap(part =>
    Array.from({ length: WINDOW_SIZE_ROWS }, (_, row) =>
      graph.addNode('Slice', [part, [row], [row - WINDOW_SIZE_ROWS], [2]]),
    ),
  );
  return graph.addNode('Concat', shiftedParts, { axis: 1 });
}

/** Returns the pitches and weights of one track, with `paddingRows` zeros at each end. */
function addContourInputs(
  graph: GraphBuilder,
  track: 'A' | 'B',
  paddingRows: number,
): Value[] {
  return ['pitches', 'weights'].map(name =>
    graph.addNode('Pad', [
      graph.addInput(`${name}${track}`, 'float32', [`row${track}`]),
      [paddingRows, paddingRows],
    ]),
  );
}

/** Returns the weighted cosines and sines of the pitch angles, with the harmonic as first of three axes. */
function addPhasors(
  graph: GraphBuilder,
  pitches: Value,
  weights: Value,
): Value[] {
  const angles = graph.addNode('Mul', [
    pitches,
    graph.addConstant(
      [HARMONIC_COUNT, 1, 1],
      index => (2 * Math.PI * (index + 1)) / 12,
    ),
  ]);
  const amplitudes = graph.addNode('Mul', [
    weights,
    graph.addConstant(
      [HARMONIC_COUNT, 1, 1],
      index => HARMONIC_AMPLITUDES[index],
    ),
  ]);
  return ['Cos', 'Sin'].map(opType =>
    graph.addNode('Mul', [graph.addNode(opType, [angles]), amplitudes]),
  );
}

/** `similarities` is `[window, speed, row of B]`. */
function addPeakOutputs(graph: GraphBuilder, similarities: Value): void {
  const maxima = graph.addNode('ReduceMax', [similarities], { axes: [1] });
  const localMaxima = graph.addNode('MaxPool', [maxima], {
    kernel_shape: [2 * PEAK_RADIUS_ROWS + 1],
    pads: [PEAK_RADIUS_ROWS, PEAK_RADIUS_ROWS],
  });
  const peaks = graph.addNode('Where', [
    graph.addNode('Less', [maxima, localMaxima]),
    0,
    maxima,
  ]);
  const [peakSimilarities, peakRows] = graph.addMultiOutputNode(
    'TopK',
    [peaks, [PEAK_COUNT_PER_WINDOW]],
    {},
    2,
  );
  const similaritiesBySpeed = graph.addNode(
    'GatherElements',
    [
      similarities,
      graph.addNode('Tile', [peakRows, [1, SPEED_RATIOS.length, 1]]),
    ],
    { axis: 2 },
  );
  graph.addOutput('similarities', peakSimilarities);
  graph.addOutput('rowsB', peakRows, 'int32');
  graph.addOutput(
    'speedIndices',
    graph.addNode('ArgMax', [similaritiesBySpeed], { axis: 1 }),
    'int32',
  );
}
