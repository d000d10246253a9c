import {
  BINS_PER_SEMITONE,
  LOWEST_PITCH,
  SPECTRUM_FRAMING,
  UNTUNED_BIN_COUNT,
} from '@akin/engine/src/harmony/parameters';
import { HALF_SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';

import type { GraphBuilder, Value } from './graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from './spectrum';

const DFT_SIZE = SPECTRUM_FRAMING.windowSizeSamples;
const DFT_BIN_WIDTH_HZ = HALF_SAMPLE_RATE_HZ / DFT_SIZE;
const DFT_BIN_COUNT = Math.ceil(getDftPosition(UNTUNED_BIN_COUNT)) + 1;
/** The filterbank is applied in bands, which skips most of its zeros. */
const BAND_BIN_COUNT = 32;
/** Levels are stored in steps of 0.5 dB, with full scale at 255. */
const LEVEL_STEPS_PER_NEPER = 40 / Math.LN10;
/** Below this MIDI pitch the DFT is too coarse to show the tuning. */
const LOWEST_TUNING_PITCH = 52;

function getPitch(bin: number): number {
  return LOWEST_PITCH + (bin - 2) / BINS_PER_SEMITONE;
}

/** Returns the fractional DFT bin at the centre of `bin`. */
function getDftPosition(bin: number): number {
  return (440 * 2 ** ((getPitch(bin) - 69) / 12)) / DFT_BIN_WIDTH_HZ;
}

/**
 * samples → `levels` `[frame, UNTUNED_BIN_COUNT]` on a logarithmic frequency axis,
 * `peakMagnitudes` `[frame]`, and `tuningPhasors` `[frame, 2]`, whose angle makes
 * one turn per semitone of detuning.
 */
export function buildSpectrumGraph(graph: GraphBuilder): void {
  const dftMagnitudes = addMagnitudeSpectrum(
    graph,
    addSamplesInput(graph, SPECTRUM_FRAMING),
    SPECTRUM_FRAMING,
    { dftSize: DFT_SIZE, binCount: DFT_BIN_COUNT },
  );
  const bands = Array.from(
    { length: Math.ceil(UNTUNED_BIN_COUNT / BAND_BIN_COUNT) },
    (_, band) => addFilterBand(graph, dftMagnitudes, band * BAND_BIN_COUNT),
  );
  const magnitudes = graph.addNode('Transpose', [
    graph.addNode('Concat', bands, { axis: 0 }),
  ]);
  const nepers = graph.addNode('Log', [
    graph.addNode('Add', [magnitudes, 1e-9]),
  ]);
  const levels = graph.addNode('Add', [
    graph.addNode('Mul', [nepers, LEVEL_STEPS_PER_NEPER]),
    255,
  ]);
  graph.addOutput('levels', graph.addNode('Clip', [levels, 0, 255]), 'uint8');
  graph.addOutput(
    'peakMagnitudes',
    graph.addNode('ReduceMax', [magnitudes], { axes: [1] }),
  );
  graph.addOutput('tuningPhasors', addTuningPhasors(graph, magnitudes));
}

/** Applies the triangular filters from `firstBin` on to the DFT bins that they cover. */
function addFilterBand(
  graph: GraphBuilder,
  dftMagnitudes: Value,
  firstBin: number,
): Value {
  const endBin = Math.min(firstBin + BAND_BIN_COUNT, UNTUNED_BIN_COUNT);
  const firstDftBin = Math.floor(getDftPosition(firstBin - 1));
  const endDftBin = Math.ceil(getDftPosition(endBin)) + 1;
  const filters = graph.addConstant(
    [endBin - firstBin, endDftBin - firstDftBin],
    (row, column) => {
      const centre = getDftPosition(firstBin + row);
      const radius = Math.max(1, getDftPosition(firstBin + row + 1) - centre);
      return Math.max(0, 1 - Math.abs(firstDftBin + column - centre) / radius);
    },
  );
  return graph.addNode('MatMul', [
    filters,
    graph.addNode('Slice', [dftMagnitudes, [firstDftBin], [endDftBin]]),
  ]);
}

function addTuningPhasors(graph: GraphBuilder, magnitudes: Value): Value {
  const pitchRange = getPitch(UNTUNED_BIN_COUNT) - LOWEST_TUNING_PITCH;
  // The taper keeps a smooth spectrum from contributing.
  const basis = graph.addConstant([UNTUNED_BIN_COUNT, 2], (bin, part) => {
    const pitch = getPitch(bin);
    const taper = Math.sin(
      (Math.PI * Math.max(0, pitch - LOWEST_TUNING_PITCH)) / pitchRange,
    );
    return taper * Math.cos(2 * Math.PI * pitch - (part * Math.PI) / 2);
  });
  return graph.addNode('MatMul', [graph.addNode('Sqrt', [magnitudes]), basis]);
}
