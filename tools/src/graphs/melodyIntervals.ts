import {
  SPEED_RATIOS,
  WINDOW_STEP_COUNT,
} from '@akin/engine/src/melody/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

/** Fourier series of the similarity of two intervals, by their difference around the octave. */
const HARMONIC_AMPLITUDES = [1, 1, 0.95, 0.85, 0.7, 0.55];
const HARMONIC_COUNT = HARMONIC_AMPLITUDES.length;
const PEAK_RADIUS_STEPS = 6;
const PEAK_COUNT = 4;

/**
 * Compares the windows of A that are centred on `stepsA`, at every speed, with every
 * window of B, and outputs the best peaks as `[window, peak]`.
 *
 * The similarity of two windows is the weighted sum of `cos(intervalA − intervalB)` over
 * the intervals between every two of their steps, with an octave as one turn. That sum
 * equals `|Σ phasorA · conj(phasorB)|²`, so it takes one matrix product per harmonic.
 */
export function buildIntervalsGraph(graph: GraphBuilder): void {
  const products = graph.addNode('MatMul', [
    addWindowsOfA(graph),
    addWindowsOfB(graph),
  ]);
  const power = graph.addNode('ReduceSum', [
    graph.addNode('Mul', [products, products]),
    [0],
  ]);
  const similarities = graph.addNode('Reshape', [
    graph.addNode(
      'Add',
      graph.addMultiOutputNode('Split', [power], { axis: 1 }, 2),
    ),
    [-1, SPEED_RATIOS.length, 0],
  ]);
  addPeakOutputs(graph, similarities);
}

/** Returns `[harmonic, real then imaginary row of each window and speed, 2 * WINDOW_STEP_COUNT]`. */
function addWindowsOfA(graph: GraphBuilder): Value {
  const centres = graph.addInput('stepsA', 'int32', ['window']);
  const offsets = graph.addConstant(
    [SPEED_RATIOS.length, WINDOW_STEP_COUNT],
    (speedIndex, step) =>
      WINDOW_STEP_COUNT +
      Math.round((step - WINDOW_STEP_COUNT / 2) * SPEED_RATIOS[speedIndex]),
  );
  const indices = graph.addNode('Reshape', [
    graph.addNode('Add', [
      graph.addNode('Reshape', [centres, [-1, 1, 1]]),
      graph.addCast(offsets, 'int32'),
    ]),
    [-1, WINDOW_STEP_COUNT],
  ]);
  const [pitches, weights] = addContourInputs(
    graph,
    'A',
    WINDOW_STEP_COUNT,
  ).map(values => graph.addNode('Gather', [values, indices]));

  // Without its weighted mean, a window that stays on one note matches nothing.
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
  const rows = [
    [cosines, sines],
    [sines, graph.addNode('Neg', [cosines])],
  ].map(parts => graph.addNode('Concat', parts, { axis: 2 }));
  return graph.addNode('Concat', rows, { axis: 1 });
}

/** Returns `[harmonic, cosines then sines of a window, step of B at its centre]`. */
function addWindowsOfB(graph: GraphBuilder): Value {
  const [pitches, weights] = addContourInputs(
    graph,
    'B',
    WINDOW_STEP_COUNT / 2,
  );
  const shiftedParts = addPhasors(graph, pitches, weights).flatMap(part =>
    Array.from({ length: WINDOW_STEP_COUNT }, (_, step) =>
      graph.addNode('Slice', [part, [step], [step - WINDOW_STEP_COUNT], [2]]),
    ),
  );
  return graph.addNode('Concat', shiftedParts, { axis: 1 });
}

/** Returns the pitches and weights of one track, with `paddingSteps` zeros at each end. */
function addContourInputs(
  graph: GraphBuilder,
  track: 'A' | 'B',
  paddingSteps: number,
): Value[] {
  return ['pitches', 'weights'].map(name =>
    graph.addNode('Pad', [
      graph.addInput(`${name}${track}`, 'float32', [`step${track}`]),
      [paddingSteps, paddingSteps],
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

/** `similarities` is `[window, speed, step of B]`. */
function addPeakOutputs(graph: GraphBuilder, similarities: Value): void {
  const maxima = graph.addNode('ReduceMax', [similarities], { axes: [1] });
  const localMaxima = graph.addNode('MaxPool', [maxima], {
    kernel_shape: [2 * PEAK_RADIUS_STEPS + 1],
    pads: [PEAK_RADIUS_STEPS, PEAK_RADIUS_STEPS],
  });
  const peaks = graph.addNode('Where', [
    graph.addNode('Less', [maxima, localMaxima]),
    0,
    maxima,
  ]);
  const [peakSimilarities, peakSteps] = graph.addMultiOutputNode(
    'TopK',
    [peaks, [PEAK_COUNT]],
    {},
    2,
  );
  const similaritiesBySpeed = graph.addNode(
    'GatherElements',
    [
      similarities,
      graph.addNode('Tile', [peakSteps, [1, SPEED_RATIOS.length, 1]]),
    ],
    { axis: 2 },
  );
  graph.addOutput('similarities', peakSimilarities);
  graph.addOutput('stepsB', peakSteps, 'int32');
  graph.addOutput(
    'speedIndices',
    graph.addNode('ArgMax', [similaritiesBySpeed], { axis: 1 }),
    'int32',
  );
}
