import { getSourceFrameCount } from '@akin/engine/src/sharedAudio/parameters';
import {
  BIN_COUNT,
  QUANTISATION_SCALE,
} from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addNormalisation } from './operations';

/** Interpolation shortens an active frame, but rarely to less than half its norm. */
const MIN_FRAME_NORM = 0.5 * QUANTISATION_SCALE;

/** Adds the input `framesA`, and returns it normalised as `[frameCount, bin]`. */
export function addFramesA(graph: GraphBuilder, frameCount: number): Value {
  return addNormalisation(
    graph,
    addFramesInput(graph, 'framesA', frameCount),
    MIN_FRAME_NORM,
  );
}

/**
 * Adds the input `framesB` and those of its alignment. Returns B resampled in time
 * and pitch onto A and normalised, as `[bin correction, frameCount, bin]`.
 */
export function addAlignedFramesB(
  graph: GraphBuilder,
  frameCount: number,
  binCorrections: readonly number[] = [0],
): Value {
  const sourceFrameCount = getSourceFrameCount(frameCount);
  const framePositions = graph.addNode('Add', [
    graph.addInput('centreFrameB', 'float32', [1]),
    graph.addNode('Div', [
      graph.addConstant([frameCount], frame => frame - frameCount / 2),
      graph.addInput('speedRatio', 'float32', [1]),
    ]),
  ]);
  const binPositions = graph.addNode('Add', [
    graph.addInput('binShift', 'float32', [1]),
    graph.addConstant(
      [binCorrections.length, BIN_COUNT],
      (index, bin) => bin + binCorrections[index],
    ),
  ]);
  const frames = addRowInterpolation(
    graph,
    addFramesInput(graph, 'framesB', sourceFrameCount),
    sourceFrameCount,
    framePositions,
  );
  const bins = addRowInterpolation(
    graph,
    graph.addNode('Transpose', [frames]),
    BIN_COUNT,
    binPositions,
  );
  return addNormalisation(
    graph,
    graph.addNode('Transpose', [bins], { perm: [0, 2, 1] }),
    MIN_FRAME_NORM,
  );
}

function addFramesInput(
  graph: GraphBuilder,
  name: string,
  frameCount: number,
): Value {
  return graph.addCast(
    graph.addInput(name, 'int8', [frameCount, BIN_COUNT]),
    'float32',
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
