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
const DFT_BIN_COUNT = Math.ceil(
  getFrequencyHz(UNTUNED_BIN_COUNT) / DFT_BIN_WIDTH_HZ,
);
/** Levels are stored in steps of 0.5 dB, with full scale at 255. */
const LEVEL_STEPS_PER_NEPER = 40 / Math.LN10;
/** Below this MIDI pitch the DFT is too coarse to show the tuning. */
const LOWEST_TUNING_PITCH = 52;

function getPitch(bin: number): number {
  return LOWEST_PITCH + (bin - 2) / BINS_PER_SEMITONE;
}

function getFrequencyHz(bin: number): number {
  return 440 * 2 ** ((getPitch(bin) - 69) / 12);
}

/**
 * samples → `levels` `[frame, UNTUNED_BIN_COUNT]` on a logarithmic frequency axis, and
 * `tuningPhasors` `[frame, 2]`, whose angle makes one turn per semitone of detuning.
 */
export function buildSpectrumGraph(graph: GraphBuilder): void {
  const dftMagnitudes = addMagnitudeSpectrum(
    graph,
    addSamplesInput(graph, SPECTRUM_FRAMING),
    SPECTRUM_FRAMING,
    { dftSize: DFT_SIZE, binCount: DFT_BIN_COUNT },
  );
  const triangularFilters = graph.addConstant(
    [UNTUNED_BIN_COUNT, DFT_BIN_COUNT],
    (bin, dftBin) => {
      const centreHz = getFrequencyHz(bin);
      const radiusHz = Math.max(
        DFT_BIN_WIDTH_HZ,
        getFrequencyHz(bin + 1) - centreHz,
      );
      return Math.max(
        0,
        1 - Math.abs(dftBin * DFT_BIN_WIDTH_HZ - centreHz) / radiusHz,
      );
    },
  );
  const magnitudes = graph.addNode('Transpose', [
    graph.addNode('MatMul', [triangularFilters, dftMagnitudes]),
  ]);
  const nepers = graph.addNode('Log', [
    graph.addNode('Add', [magnitudes, 1e-9]),
  ]);
  const levels = graph.addNode('Add', [
    graph.addNode('Mul', [nepers, LEVEL_STEPS_PER_NEPER]),
    255,
  ]);
  graph.addOutput('levels', graph.addNode('Clip', [levels, 0, 255]), 'uint8');
  graph.addOutput('tuningPhasors', addTuningPhasors(graph, magnitudes));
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
