import {
  ALIGNMENT_GRAPH,
  BIN_CORRECTIONS,
  FRAME_CORRECTIONS,
  RELATIVE_SPEED_CORRECTIONS,
  SEGMENT_FRAME_COUNT,
} from '@akin/engine/src/sharedAudio/parameters';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addAlignedFramesB, addFramesA } from './alignedFrames';

const MAX_LAG = (ALIGNMENT_GRAPH.frameCountA - SEGMENT_FRAME_COUNT) / 2;
const LAG_COUNT = 2 * MAX_LAG + 1;
/** Standard deviation in frames of the kernel that interpolates between lags. A narrower one favours whole lags. */
const LAG_KERNEL_WIDTH = 0.5;

/**
 * Averages the frame similarity matrix of one segment along the line of each correction
 * to its alignment. Outputs `correctionScores` as `[bin, speed * frame]` corrections.
 */
export function buildAlignmentGraph(graph: GraphBuilder): void {
  const framesA = addFramesA(graph, ALIGNMENT_GRAPH.frameCountA);
  const variantsB = addAlignedFramesB(
    graph,
    ALIGNMENT_GRAPH.frameCountB,
    BIN_CORRECTIONS,
  );
  const similarities = graph.addNode('Flatten', [
    graph.addNode('MatMul', [variantsB, graph.addNode('Transpose', [framesA])]),
  ]);
  const diagonalCells = Array.from(
    { length: LAG_COUNT * SEGMENT_FRAME_COUNT },
    (_, index) => {
      const frame = index % SEGMENT_FRAME_COUNT;
      const lagIndex = Math.floor(index / SEGMENT_FRAME_COUNT);
      return frame * ALIGNMENT_GRAPH.frameCountA + frame + lagIndex;
    },
  );
  graph.addOutput(
    'correctionScores',
    graph.addNode('MatMul', [
      graph.addNode('Gather', [similarities, diagonalCells], { axis: 1 }),
      addLineWeights(graph),
    ]),
  );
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
    graph.addConstant([LAG_COUNT, 1, 1, 1], lagIndex => lagIndex - MAX_LAG),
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
