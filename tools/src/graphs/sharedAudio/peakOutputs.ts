import {
  PEAK_BIN_COUNT,
  PEAK_BLOCK_FRAME_COUNT,
  PEAKS_PER_BLOCK,
} from '@akin/engine/src/sharedAudio/peaks';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addPooling, type Kernel } from './operations';

const LOWEST_DFT_BIN = 12;
/** An onset is the rise over the mean of the last 0.6 s. */
const HISTORY_FRAME_COUNT = 25;
/** The rise is divided by this power of that mean. At 0 loud notes take every peak, and at 1 noise does. */
const HISTORY_EXPONENT = 0.4;
const MIN_HISTORY_MAGNITUDE = 1e-4;
const PEAK_KERNEL: Kernel = [5, 9];
/** Weaker onsets are the noise of silence or the ripple of a steady tone. */
const MIN_PEAK_STRENGTH = 0.03;
const STRENGTH_STEPS_PER_NEPER = 40;

/** Adds the outputs of `PeakFeatures`. Onsets keep their time under reverberation, unlike the maxima of held notes. */
export function addPeakOutputs(graph: GraphBuilder, spectrum: Value): void {
  const onsets = addOnsetStrengths(graph, spectrum);
  const isPeak = graph.addNode('Equal', [
    onsets,
    addPooling(graph, 'MaxPool', onsets, PEAK_KERNEL),
  ]);
  const peaks = graph.addNode('Reshape', [
    graph.addNode('Mul', [onsets, graph.addCast(isPeak, 'float32')]),
    [PEAK_BIN_COUNT, -1, PEAK_BLOCK_FRAME_COUNT],
  ]);
  const blocks = graph.addNode('Flatten', [
    graph.addNode('Transpose', [peaks], { perm: [1, 0, 2] }),
  ]);
  const [strengths, cells] = graph.addMultiOutputNode(
    'TopK',
    [blocks, [PEAKS_PER_BLOCK]],
    {},
    2,
  );
  const logStrengths = graph.addNode('Log', [
    graph.addNode('Max', [
      graph.addNode('Div', [strengths, MIN_PEAK_STRENGTH]),
      1,
    ]),
  ]);
  graph.addOutput('peakCells', cells, 'int16');
  graph.addOutput(
    'peakStrengths',
    graph.addNode('Min', [
      graph.addNode('Mul', [logStrengths, STRENGTH_STEPS_PER_NEPER]),
      255,
    ]),
    'uint8',
  );
}

/** Returns `[1, 1, PEAK_BIN_COUNT, frame]`. */
function addOnsetStrengths(graph: GraphBuilder, spectrum: Value): Value {
  const magnitudes = graph.addNode('Mul', [
    graph.addNode('Slice', [
      spectrum,
      [LOWEST_DFT_BIN],
      [LOWEST_DFT_BIN + PEAK_BIN_COUNT],
    ]),
    // This gain flattens pink noise.
    graph.addConstant([1, 1, PEAK_BIN_COUNT, 1], (_batch, _channel, bin) =>
      Math.sqrt(1 + bin / LOWEST_DFT_BIN),
    ),
  ]);
  const history = graph.addNode('AveragePool', [magnitudes], {
    kernel_shape: [1, HISTORY_FRAME_COUNT],
    pads: [0, HISTORY_FRAME_COUNT - 1, 0, 0],
  });
  // Log and Exp are vectorised in ONNX Runtime, and Pow is not.
  const logHistory = graph.addNode('Log', [
    graph.addNode('Add', [history, MIN_HISTORY_MAGNITUDE]),
  ]);
  return graph.addNode('Mul', [
    graph.addNode('Sub', [magnitudes, history]),
    graph.addNode('Exp', [
      graph.addNode('Mul', [logHistory, -HISTORY_EXPONENT]),
    ]),
  ]);
}
