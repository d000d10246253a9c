import {
  ALIGNMENT_MARGIN_FRAME_COUNT,
  ALIGNMENT_SOURCE_FRAME_COUNT,
  BIN_CORRECTIONS,
  FRAME_CORRECTIONS,
  RELATIVE_SPEED_CORRECTIONS,
  SEGMENT_FRAME_COUNT,
} from '@akin/engine/src/sharedAudio/parameters';
import {
  BIN_COUNT,
  QUANTISATION_SCALE,
} from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';
import {
  addFramesInput,
  addInnerProduct,
  addNormalisation,
} from './operations';

/** Frames are columns in this graph. */
const BIN_AXIS = -2;
/** Interpolation shortens an active frame, but rarely to less than half its norm. */
const FRAME_NORMALISATION = {
  axis: BIN_AXIS,
  minNorm: 0.5 * QUANTISATION_SCALE,
};
const DIRECTION_NORMALISATION = { axis: BIN_AXIS, minNorm: 0.01 };
const LAG_COUNT = 2 * ALIGNMENT_MARGIN_FRAME_COUNT + 1;
/** Standard deviation in frames of the kernel that interpolates between lags. A narrower one favours whole lags. */
const LAG_KERNEL_WIDTH = 0.5;

/**
 * Resamples B in time and pitch onto one segment of A. Outputs the fields of each
 * `FrameComparison`, and `correctionScores` as `[bin, speed * frame]` corrections.
 */
export function buildAlignmentGraph(graph: GraphBuilder): void {
  const framesA = addNormalisation(
    graph,
    graph.addNode('Transpose', [
      addFramesInput(graph, 'framesA', SEGMENT_FRAME_COUNT + LAG_COUNT - 1),
    ]),
    FRAME_NORMALISATION,
  );
  const variantsB = addResampledVariants(graph);
  graph.addOutput(
    'correctionScores',
    addCorrectionScores(graph, framesA, variantsB),
  );
  addFrameOutputs(
    graph,
    framesA,
    graph.addNode('Gather', [variantsB, [BIN_CORRECTIONS.indexOf(0)]]),
  );
}

/** Returns B as `[bin correction, bin, frame]`. */
function addResampledVariants(graph: GraphBuilder): Value {
  const source = addFramesInput(graph, 'framesB', ALIGNMENT_SOURCE_FRAME_COUNT);
  const framePositions = graph.addNode('Add', [
    graph.addInput('centreFrameB', 'float32', [1]),
    graph.addNode('Div', [
      graph.addConstant(
        [SEGMENT_FRAME_COUNT],
        frame => frame - SEGMENT_FRAME_COUNT / 2,
      ),
      graph.addInput('speedRatio', 'float32', [1]),
    ]),
  ]);
  const binPositions = graph.addNode('Add', [
    graph.addInput('binShift', 'float32', [1]),
    graph.addConstant(
      [BIN_CORRECTIONS.length, BIN_COUNT],
      (index, bin) => bin + BIN_CORRECTIONS[index],
    ),
  ]);
  const frames = addRowInterpolation(
    graph,
    source,
    ALIGNMENT_SOURCE_FRAME_COUNT,
    framePositions,
  );
  return addNormalisation(
    graph,
    addRowInterpolation(
      graph,
      graph.addNode('Transpose', [frames]),
      BIN_COUNT,
      binPositions,
    ),
    FRAME_NORMALISATION,
  );
}

/** Reads `rows` at fractional `positions` by linear interpolation. Positions outside them read zeros. */
function addRowInterpolation(
  graph: GraphBuilder,
  rows: Value,
  rowCount: number,
  positions: Value,
): Value {
  // Gather counts index -1 from the end, where it finds the padding.
  const padded = graph.addNode('Pad', [rows, [0, 0, 1, 0]]);
  const clipped = graph.addNode('Clip', [positions, -1, rowCount]);
  const lowerPositions = graph.addNode('Floor', [clipped]);
  const [lower, upper] = [lowerPositions, graph.addNode('Ceil', [clipped])].map(
    indices =>
      graph.addNode('Gather', [padded, graph.addCast(indices, 'int64')]),
  );
  const fractions = graph.addNode('Unsqueeze', [
    graph.addNode('Sub', [clipped, lowerPositions]),
    [-1],
  ]);
  return graph.addNode('Add', [
    lower,
    graph.addNode('Mul', [graph.addNode('Sub', [upper, lower]), fractions]),
  ]);
}

/** Averages the frame similarity matrix along the line of each speed and frame correction. */
function addCorrectionScores(
  graph: GraphBuilder,
  framesA: Value,
  variantsB: Value,
): Value {
  const similarities = graph.addNode('Flatten', [
    graph.addNode('MatMul', [graph.addNode('Transpose', [framesA]), variantsB]),
  ]);
  const diagonalCells = Array.from(
    { length: LAG_COUNT * SEGMENT_FRAME_COUNT },
    (_, index) => {
      const frame = index % SEGMENT_FRAME_COUNT;
      const lagIndex = Math.floor(index / SEGMENT_FRAME_COUNT);
      return (frame + lagIndex) * SEGMENT_FRAME_COUNT + frame;
    },
  );
  return graph.addNode('MatMul', [
    graph.addNode('Gather', [similarities, diagonalCells], { axis: 1 }),
    addLineWeights(graph),
  ]);
}

/** Returns `[lag * frame, line]`. ONNX Runtime folds it into a constant on loading, which keeps the file small. */
function addLineWeights(graph: GraphBuilder): Value {
  const lineLags = graph.addNode('Add', [
    graph.addConstant(
      [SEGMENT_FRAME_COUNT, RELATIVE_SPEED_CORRECTIONS.length, 1],
      (frame, index) =>
        (frame - SEGMENT_FRAME_COUNT / 2) * RELATIVE_SPEED_CORRECTIONS[index],
    ),
    graph.addConstant(
      [FRAME_CORRECTIONS.length],
      index => FRAME_CORRECTIONS[index],
    ),
  ]);
  const distances = graph.addNode('Sub', [
    graph.addConstant(
      [LAG_COUNT, 1, 1, 1],
      lagIndex => lagIndex - ALIGNMENT_MARGIN_FRAME_COUNT,
    ),
    lineLags,
  ]);
  const exponents = graph.addNode('Div', [
    graph.addNode('Mul', [distances, distances]),
    -2 * LAG_KERNEL_WIDTH ** 2,
  ]);
  const weights = graph.addNode('Div', [
    graph.addNode('Softmax', [exponents], { axis: 0 }),
    SEGMENT_FRAME_COUNT,
  ]);
  return graph.addNode('Flatten', [weights], { axis: 2 });
}

function addFrameOutputs(
  graph: GraphBuilder,
  framesA: Value,
  segmentB: Value,
): void {
  const [previousA, segmentA, nextA] = [-1, 0, 1].map(lag => {
    const start = ALIGNMENT_MARGIN_FRAME_COUNT + lag;
    return graph.addNode('Slice', [
      framesA,
      [start],
      [start + SEGMENT_FRAME_COUNT],
      [1],
    ]);
  });
  const segments = [segmentA, segmentB];
  const similarities = addInnerProduct(graph, segmentA, segmentB, BIN_AXIS);
  graph.addOutput('similarities', similarities);

  const powers = segments.map(segment =>
    addInnerProduct(graph, segment, segment, BIN_AXIS),
  );
  graph.addOutput('activities', graph.addNode('Mean', powers));

  const derivativeA = addNormalisation(
    graph,
    graph.addNode('Sub', [nextA, previousA]),
    DIRECTION_NORMALISATION,
  );
  const residual = graph.addNode('Sub', [
    segmentB,
    graph.addNode('Mul', [segmentA, similarities]),
  ]);
  graph.addOutput(
    'timingErrors',
    addInnerProduct(graph, derivativeA, residual, BIN_AXIS),
  );

  const absoluteSums = segments.map(segment =>
    graph.addNode('ReduceSum', [
      graph.addNode('Abs', [
        addNormalisation(graph, segment, DIRECTION_NORMALISATION),
      ]),
      [BIN_AXIS],
    ]),
  );
  graph.addOutput(
    'densities',
    graph.addNode('Div', [
      graph.addNode('Max', absoluteSums),
      Math.sqrt(BIN_COUNT),
    ]),
  );
}
