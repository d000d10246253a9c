import {
  MATCHES_PER_GROUP,
  TRANSFORM_GROUPS,
} from '@akin/engine/src/sharedAudio/parameters';

import type { GraphBuilder, Value } from '../graphBuilder';
import {
  addBlockSpectra,
  addInverseBasis,
  addPitchShifts,
  addSegments,
  addSegmentSpectra,
  FRAMES_PER_STEP,
  MODULATION_COUNT,
} from './modulationSpectra';

const MATCH_FIELDS = ['scores', 'cells', 'correlations'] as const;

/**
 * Cross-correlates each segment of A with each block of B under each transform.
 *
 * A correlation over time is a product of Fourier coefficients, so each modulation
 * frequency takes one matrix product over bands, and an inverse DFT gives every lag.
 * That is about 25 times less work than sliding the segments. A pitch shift is an
 * offset between bands, and a speed change scales the time axis of a segment's DFT.
 *
 * Each output is `[group * MATCHES_PER_GROUP]`: the `scores`, their `cells` (flat indices into
 * `[pitch shift, block, segment]`) and the `frameOffsets` of the segment's centre in the block's hop.
 */
export function buildSearchGraph(graph: GraphBuilder): void {
  const segments = addSegments(graph);
  const zeroPoint = graph.addInitializer('uint8', [], Uint8Array.of(128));
  const blockSpectra = addBlockSpectra(graph, zeroPoint);
  const inverseBasis = addInverseBasis(graph);
  const pitchShiftLists = [
    ...new Set(TRANSFORM_GROUPS.map(group => group.pitchShiftsSemitones)),
  ];
  const shiftedSpectra = pitchShiftLists.map(pitchShifts =>
    addPitchShifts(graph, blockSpectra, pitchShifts),
  );

  const matches = TRANSFORM_GROUPS.map(group => {
    const products = graph.addNode('MatMulInteger', [
      shiftedSpectra[pitchShiftLists.indexOf(group.pitchShiftsSemitones)],
      addSegmentSpectra(graph, segments, group.speedRatio),
      zeroPoint,
    ]);
    const crossSpectra = graph.addNode('Reshape', [
      graph.addCast(products, 'float32'),
      [2 * MODULATION_COUNT, -1],
    ]);
    return addBestMatches(
      graph,
      graph.addNode('Gemm', [crossSpectra, inverseBasis], { transA: 1 }),
    );
  });
  const [scores, cells, correlations] = MATCH_FIELDS.map(field =>
    graph.addNode(
      'Concat',
      matches.map(match => match[field]),
      { axis: 0 },
    ),
  );
  const peakSteps = graph.addNode('ArgMax', [correlations], { axis: 1 });
  graph.addOutput('scores', scores);
  graph.addOutput('cells', cells);
  graph.addOutput(
    'frameOffsets',
    graph.addNode('Mul', [
      graph.addCast(peakSteps, 'float32'),
      FRAMES_PER_STEP,
    ]),
  );
}

/** Selects the cells of `correlations` (`[cell, step]`) with the highest peaks. */
function addBestMatches(
  graph: GraphBuilder,
  correlations: Value,
): Record<(typeof MATCH_FIELDS)[number], Value> {
  const peaks = graph.addNode('ReduceMax', [correlations], {
    axes: [1],
    keepdims: 0,
  });
  const [scores, cells] = graph.addMultiOutputNode(
    'TopK',
    [peaks, [MATCHES_PER_GROUP]],
    {},
    2,
  );
  return {
    scores,
    cells,
    correlations: graph.addNode('Gather', [correlations, cells]),
  };
}
