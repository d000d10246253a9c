import {
  BLOCK_HOP_FRAME_COUNT,
  BLOCK_MARGIN_FRAME_COUNT,
  SEGMENT_FRAME_COUNT,
} from '@akin/engine/src/sharedAudio/parameters';
import {
  BIN_COUNT,
  BINS_PER_SEMITONE,
} from '@akin/engine/src/sharedAudio/spectrogram';

import type { GraphBuilder, Value } from '../graphBuilder';
import { getTriangleWeight } from './operations';

/** The search works on steps of two frames and on bands of half a semitone. */
export const FRAMES_PER_STEP = 2;
const BANDS_PER_SEMITONE = 2;
const BINS_PER_BAND = BINS_PER_SEMITONE / BANDS_PER_SEMITONE;

const SEGMENT_STEP_COUNT = SEGMENT_FRAME_COUNT / FRAMES_PER_STEP;
const HOP_STEP_COUNT = BLOCK_HOP_FRAME_COUNT / FRAMES_PER_STEP;
const MARGIN_STEP_COUNT = BLOCK_MARGIN_FRAME_COUNT / FRAMES_PER_STEP;
const BLOCK_STEP_COUNT = HOP_STEP_COUNT + 2 * MARGIN_STEP_COUNT;

const BAND_COUNT = BIN_COUNT / BINS_PER_BAND;
/** B has empty bands for the largest pitch shift at each end. */
const MARGIN_BAND_COUNT = 4 * BANDS_PER_SEMITONE;
/** Makes every weight of the band filters a whole number. */
const FILTER_GAIN = 9;

/** Modulation frequencies in cycles per block: 2.3 to 6.3 Hz. Higher ones do not survive a speed error of 3%. */
const LOWEST_MODULATION = 18;
export const MODULATION_COUNT = 32;

/** Without VNNI, x86 adds two uint8 × int8 products in 16 bits. That is exact only up to this int8 magnitude. */
const MAX_SIGNED_COEFFICIENT = 63;
/** Gives the quantised Fourier coefficients of music an RMS of about 25. */
const COEFFICIENT_STEP = 8;

/** Even rows are the cosines and odd rows the sines of the modulation frequencies. */
function getFourierWeight(row: number, step: number, phase = 0): number {
  const modulation = LOWEST_MODULATION + Math.floor(row / 2);
  const angle = (2 * Math.PI * modulation * step) / BLOCK_STEP_COUNT - phase;
  return row % 2 === 0 ? Math.cos(angle) : Math.sin(angle);
}

/** Adds an input of frames and reduces it to `[band, step]`. */
function addReducedInput(
  graph: GraphBuilder,
  name: string,
  marginBandCount: number,
): Value {
  const stepSize = FRAMES_PER_STEP * BIN_COUNT;
  const steps = graph.addNode('Reshape', [
    graph.addInput(name, 'int8', [`${name}Count`, BIN_COUNT]),
    [-1, stepSize],
  ]);
  const bandCount = BAND_COUNT + 2 * marginBandCount;
  const weights = Uint8Array.from(
    { length: bandCount * stepSize },
    (_, index) => {
      const band = Math.floor(index / stepSize) - marginBandCount;
      const distance = (index % BIN_COUNT) + 0.5 - (band + 0.5) * BINS_PER_BAND;
      return Math.round(
        FILTER_GAIN * getTriangleWeight(distance, BINS_PER_BAND),
      );
    },
  );
  const bands = graph.addNode('MatMulInteger', [
    graph.addInitializer('uint8', [bandCount, stepSize], weights),
    graph.addNode('Transpose', [steps]),
  ]);
  return graph.addCast(bands, 'float32');
}

/** Returns `[band * segment, step]`. */
export function addSegments(graph: GraphBuilder): Value {
  return graph.addNode('Reshape', [
    addReducedInput(graph, 'framesA', 0),
    [-1, SEGMENT_STEP_COUNT],
  ]);
}

/** Returns int8 `[modulation, 2 * BAND_COUNT, segment]`, with time 0 at the centre of a segment. */
export function addSegmentSpectra(
  graph: GraphBuilder,
  segments: Value,
  speedRatio: number,
): Value {
  const centreStep = (SEGMENT_STEP_COUNT - 1) / 2;
  const basis = graph.addConstant(
    [2 * MODULATION_COUNT, SEGMENT_STEP_COUNT],
    (row, step) =>
      getFourierWeight(row, (step - centreStep) / speedRatio) /
      Math.sqrt(SEGMENT_STEP_COUNT / 2),
  );
  const limit = MAX_SIGNED_COEFFICIENT * COEFFICIENT_STEP;
  const coefficients = graph.addNode('QuantizeLinear', [
    graph.addNode('Clip', [
      graph.addNode('Gemm', [basis, segments], { transB: 1 }),
      -limit,
      limit,
    ]),
    COEFFICIENT_STEP,
    graph.addInitializer('int8', [], Int8Array.of(0)),
  ]);
  return graph.addNode('Reshape', [
    coefficients,
    [MODULATION_COUNT, 2 * BAND_COUNT, -1],
  ]);
}

/**
 * Returns uint8 `[2 * modulation, block, cosine and sine, band]`. Each modulation appears again with
 * its phase turned by 90°, so that one real matrix product gives both parts of the cross-spectrum.
 */
export function addBlockSpectra(graph: GraphBuilder, zeroPoint: Value): Value {
  const bandCount = BAND_COUNT + 2 * MARGIN_BAND_COUNT;
  const hops = graph.addNode('Reshape', [
    addReducedInput(graph, 'framesB', MARGIN_BAND_COUNT),
    [bandCount, -1, HOP_STEP_COUNT],
  ]);
  const blocks = graph.addNode(
    'Concat',
    [
      graph.addNode('Slice', [hops, [0], [-1], [1]]),
      graph.addNode('Slice', [
        hops,
        [1, 0],
        [Number.MAX_SAFE_INTEGER, 2 * MARGIN_STEP_COUNT],
        [1, 2],
      ]),
    ],
    { axis: 2 },
  );
  const basis = graph.addConstant(
    [MODULATION_COUNT, 2, 2, BLOCK_STEP_COUNT],
    (modulation, phaseIndex, part, step) =>
      getFourierWeight(
        2 * modulation + part,
        step,
        (phaseIndex * Math.PI) / 2,
      ) / Math.sqrt(BLOCK_STEP_COUNT / 2),
  );
  const spectra = graph.addNode(
    'Gemm',
    [basis, blocks].map(value =>
      graph.addNode('Reshape', [value, [-1, BLOCK_STEP_COUNT]]),
    ),
    { transB: 1 },
  );
  const coefficients = graph.addNode('Reshape', [
    graph.addNode('QuantizeLinear', [spectra, COEFFICIENT_STEP, zeroPoint]),
    [2 * MODULATION_COUNT, 2 * bandCount, -1],
  ]);
  return graph.addNode('Reshape', [
    graph.addNode('Transpose', [coefficients], { perm: [0, 2, 1] }),
    [2 * MODULATION_COUNT, -1, 2, bandCount],
  ]);
}

/** Returns `[modulation, 2 * shift * block, 2 * BAND_COUNT]`: the bands of B to which each shift moves those of A. */
export function addPitchShifts(
  graph: GraphBuilder,
  blockSpectra: Value,
  pitchShiftsSemitones: readonly number[],
): Value {
  const shiftedSpectra = pitchShiftsSemitones.map(semitones => {
    const firstBand = MARGIN_BAND_COUNT + semitones * BANDS_PER_SEMITONE;
    return graph.addNode('Slice', [
      blockSpectra,
      [firstBand],
      [firstBand + BAND_COUNT],
      [3],
    ]);
  });
  return graph.addNode('Reshape', [
    graph.addNode('Concat', shiftedSpectra, { axis: 1 }),
    [MODULATION_COUNT, -1, 2 * BAND_COUNT],
  ]);
}

/** Returns `[2 * modulation, step]`: the inverse DFT for the steps in the hop of a block. */
export function addInverseBasis(graph: GraphBuilder): Value {
  return graph.addConstant(
    [2 * MODULATION_COUNT, HOP_STEP_COUNT],
    (row, step) => getFourierWeight(row, MARGIN_STEP_COUNT + step),
  );
}
