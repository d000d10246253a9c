import {
  BLOCK_HOP_FRAME_COUNT,
  BLOCK_MARGIN_FRAME_COUNT,
  MATCHES_PER_TRANSFORM,
  SEGMENT_FRAME_COUNT,
  type Transform,
} from '@akin/engine/src/sharedAudio/parameters';
import {
  BIN_COUNT,
  BINS_PER_SEMITONE,
} from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addFramesInput, getTriangleWeight } from './operations';

/** The search works on steps of two frames and on bands of half a semitone. */
const FRAMES_PER_STEP = 2;
const BANDS_PER_SEMITONE = 2;
const BINS_PER_BAND = BINS_PER_SEMITONE / BANDS_PER_SEMITONE;

const SEGMENT_STEP_COUNT = SEGMENT_FRAME_COUNT / FRAMES_PER_STEP;
const HOP_STEP_COUNT = BLOCK_HOP_FRAME_COUNT / FRAMES_PER_STEP;
const MARGIN_STEP_COUNT = BLOCK_MARGIN_FRAME_COUNT / FRAMES_PER_STEP;
const BLOCK_STEP_COUNT = HOP_STEP_COUNT + 2 * MARGIN_STEP_COUNT;

/** B leaves out the bands of the largest pitch shift at each end. */
const MARGIN_BAND_COUNT = 4 * BANDS_PER_SEMITONE;
const BAND_COUNT_A = BIN_COUNT / BINS_PER_BAND;
const BAND_COUNT_B = BAND_COUNT_A - 2 * MARGIN_BAND_COUNT;

/** Modulation frequencies in cycles per block: 1.9 to 5.9 Hz. Higher ones do not survive a speed error of 3%. */
const LOWEST_MODULATION = 15;
const MODULATION_COUNT = 32;

/**
 * Cross-correlates each segment of A with each block of B under each transform.
 *
 * A correlation over time is a product of Fourier coefficients, so each modulation
 * frequency takes one matrix product over bands, and an inverse DFT gives every lag.
 * That is about 25 times less work than sliding the segments. A pitch shift is an
 * offset between bands, and a speed change scales the time axis of a segment's DFT.
 *
 * Each output is `[transform * MATCHES_PER_TRANSFORM]`: the `scores`, their `cells`
 * (`block * segmentCount + segment`) and the `frameOffsets` of the segment's centre in the block's hop.
 */
export function buildSearchGraph(
  graph: GraphBuilder,
  transforms: readonly Transform[],
): void {
  const segments = addSegments(graph);
  const blockSpectra = addBlockSpectra(graph);
  const speedRatios = [
    ...new Set(transforms.map(({ speedRatio }) => speedRatio)),
  ];
  const segmentSpectraBySpeed = speedRatios.map(speedRatio =>
    addSegmentSpectra(graph, segments, speedRatio),
  );
  const inverseBasis = graph.addConstant(
    [2 * MODULATION_COUNT, HOP_STEP_COUNT],
    (row, step) => getFourierWeight(row, MARGIN_STEP_COUNT + step),
  );

  const matches = transforms.map(({ pitchShiftSemitones, speedRatio }) => {
    const shiftedSpectra = addPitchShift(
      graph,
      segmentSpectraBySpeed[speedRatios.indexOf(speedRatio)],
      pitchShiftSemitones,
    );
    const crossSpectra = graph.addNode('Reshape', [
      graph.addNode('MatMul', [blockSpectra, shiftedSpectra]),
      [2 * MODULATION_COUNT, -1],
    ]);
    return addBestMatches(
      graph,
      graph.addNode('Gemm', [crossSpectra, inverseBasis], { transA: 1 }),
    );
  });
  for (const name of ['scores', 'cells', 'frameOffsets'] as const) {
    graph.addOutput(
      name,
      graph.addNode(
        'Concat',
        matches.map(match => match[name]),
        { axis: 0 },
      ),
    );
  }
}

/** Even rows are the cosines and odd rows the sines of the modulation frequencies. */
function getFourierWeight(row: number, step: number): number {
  const angle =
    (2 * Math.PI * (LOWEST_MODULATION + Math.floor(row / 2)) * step) /
    BLOCK_STEP_COUNT;
  return row % 2 === 0 ? Math.cos(angle) : Math.sin(angle);
}

/** Adds an input of frames and reduces it to `[step, bandCount]`, with the bands centred in the range. */
function addReducedInput(
  graph: GraphBuilder,
  name: string,
  bandCount: number,
): Value {
  const frames = addFramesInput(graph, name, `${name}Count`);
  const steps = graph.addNode(
    'ReduceSum',
    [graph.addNode('Reshape', [frames, [-1, FRAMES_PER_STEP, BIN_COUNT]]), [1]],
    { keepdims: 0 },
  );
  const firstBand = (BAND_COUNT_A - bandCount) / 2;
  const filterbank = graph.addConstant([BIN_COUNT, bandCount], (bin, band) =>
    getTriangleWeight(
      bin - (firstBand + band + 0.5) * BINS_PER_BAND + 0.5,
      BINS_PER_BAND,
    ),
  );
  return graph.addNode('MatMul', [steps, filterbank]);
}

/** Returns `[step, band * segment]`. */
function addSegments(graph: GraphBuilder): Value {
  const segments = graph.addNode('Reshape', [
    addReducedInput(graph, 'framesA', BAND_COUNT_A),
    [-1, SEGMENT_STEP_COUNT * BAND_COUNT_A],
  ]);
  return graph.addNode('Reshape', [
    graph.addNode('Transpose', [segments]),
    [SEGMENT_STEP_COUNT, -1],
  ]);
}

/** Returns `[modulation, cosine and sine, band, segment]`, with time 0 at the centre of a segment. */
function addSegmentSpectra(
  graph: GraphBuilder,
  segments: Value,
  speedRatio: number,
): Value {
  const basis = graph.addConstant(
    [2 * MODULATION_COUNT, SEGMENT_STEP_COUNT],
    (row, step) =>
      getFourierWeight(row, (step - (SEGMENT_STEP_COUNT - 1) / 2) / speedRatio),
  );
  return graph.addNode('Reshape', [
    graph.addNode('MatMul', [basis, segments]),
    [MODULATION_COUNT, 2, BAND_COUNT_A, -1],
  ]);
}

/** Returns `[modulation, 2 * BAND_COUNT_B, segment]`: the bands that the shift moves onto those of B. */
function addPitchShift(
  graph: GraphBuilder,
  segmentSpectra: Value,
  pitchShiftSemitones: number,
): Value {
  const firstBand =
    MARGIN_BAND_COUNT - pitchShiftSemitones * BANDS_PER_SEMITONE;
  return graph.addNode('Reshape', [
    graph.addNode('Slice', [
      segmentSpectra,
      [firstBand],
      [firstBand + BAND_COUNT_B],
      [2],
    ]),
    [MODULATION_COUNT, 2 * BAND_COUNT_B, -1],
  ]);
}

/**
 * Returns `[modulation, 2 * block, 2 * BAND_COUNT_B]`, laid out as `[cosine, sine; sine, -cosine]`
 * so that one real matrix product gives both parts of the cross-spectrum.
 */
function addBlockSpectra(graph: GraphBuilder): Value {
  const hops = graph.addNode('Reshape', [
    addReducedInput(graph, 'framesB', BAND_COUNT_B),
    [-1, HOP_STEP_COUNT, BAND_COUNT_B],
  ]);
  const blocks = graph.addNode(
    'Concat',
    [
      graph.addNode('Slice', [hops, [0], [-1]]),
      graph.addNode('Slice', [
        hops,
        [1, 0],
        [Number.MAX_SAFE_INTEGER, 2 * MARGIN_STEP_COUNT],
      ]),
    ],
    { axis: 1 },
  );
  const [cosines, sines] = [0, 1].map(part => {
    const basis = graph.addConstant(
      [MODULATION_COUNT, BLOCK_STEP_COUNT],
      (modulation, step) => getFourierWeight(2 * modulation + part, step),
    );
    return graph.addNode(
      'Transpose',
      [graph.addNode('MatMul', [basis, blocks])],
      { perm: [1, 0, 2] },
    );
  });
  const rows = [
    [cosines, sines],
    [sines, graph.addNode('Neg', [cosines])],
  ].map(row => graph.addNode('Concat', row, { axis: 2 }));
  return graph.addNode('Concat', rows, { axis: 1 });
}

/** Selects the cells of `correlations` (`[cell, step]`) with the highest peaks. */
function addBestMatches(
  graph: GraphBuilder,
  correlations: Value,
): Record<'scores' | 'cells' | 'frameOffsets', Value> {
  const peaks = graph.addNode('ReduceMax', [correlations], {
    axes: [1],
    keepdims: 0,
  });
  const [scores, cells] = graph.addMultiOutputNode(
    'TopK',
    [peaks, [MATCHES_PER_TRANSFORM]],
    {},
    2,
  );
  const peakSteps = graph.addNode(
    'ArgMax',
    [graph.addNode('Gather', [correlations, cells])],
    { axis: 1, keepdims: 0 },
  );
  return {
    scores,
    cells,
    frameOffsets: graph.addNode('Mul', [
      graph.addCast(peakSteps, 'float32'),
      FRAMES_PER_STEP,
    ]),
  };
}
