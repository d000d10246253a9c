import { COMPARISON_GRAPH } from '@akin/engine/src/sharedAudio/parameters';
import { BIN_COUNT } from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addAlignedFramesB, addFramesA } from './alignedFrames';
import {
  addInnerProduct,
  addNormalisation,
  addPooling,
  type Kernel,
} from './operations';

/** The detail is the difference from the mean of five frames. */
const DETAIL_KERNEL: Kernel = [5, 1];
/** Prevents a division by 0 in silence. */
const MIN_NORM = 0.01;

/** Outputs the fields of `FrameComparison` for each frame of one segment. */
export function buildComparisonGraph(graph: GraphBuilder): void {
  const segmentA = addFramesA(graph, COMPARISON_GRAPH.frameCountA);
  const segmentB = addAlignedFramesB(graph, COMPARISON_GRAPH.frameCountB);
  const segments = [segmentA, segmentB];
  graph.addOutput('similarities', addInnerProduct(graph, segmentA, segmentB));

  const [detailA, detailB] = segments.map(segment => addDetail(graph, segment));
  graph.addOutput(
    'detailSimilarities',
    addInnerProduct(graph, detailA, detailB),
  );

  const powers = segments.map(segment =>
    addInnerProduct(graph, segment, segment),
  );
  graph.addOutput('activities', graph.addNode('Mean', powers));

  const densities = segments.map(segment => addDensities(graph, segment));
  graph.addOutput('densities', graph.addNode('Max', densities));
}

/** Returns the fluctuation of `segment` above about 6 Hz, scaled to the norm of `segment`. */
function addDetail(graph: GraphBuilder, segment: Value): Value {
  const image = graph.addNode('Reshape', [segment, [1, 1, -1, BIN_COUNT]]);
  const detail = graph.addNode('Sub', [
    image,
    addPooling(graph, 'AveragePool', image, DETAIL_KERNEL),
  ]);
  const [segmentNorm, detailNorm] = [segment, detail].map(values =>
    graph.addNode('Sqrt', [
      graph.addNode('ReduceSum', [graph.addNode('Mul', [values, values])]),
    ]),
  );
  const gain = graph.addNode('Div', [
    segmentNorm,
    graph.addNode('Max', [detailNorm, MIN_NORM]),
  ]);
  return graph.addNode('Mul', [detail, gain]);
}

/** Returns the mean absolute value of each frame, relative to its RMS. */
function addDensities(graph: GraphBuilder, frames: Value): Value {
  const absoluteSums = graph.addNode('ReduceSum', [
    graph.addNode('Abs', [addNormalisation(graph, frames, MIN_NORM)]),
    [-1],
  ]);
  return graph.addNode('Div', [absoluteSums, Math.sqrt(BIN_COUNT)]);
}
