import { computeSum } from '@akin/engine/src/math/statistics';
import { MELODY_FRAMING } from '@akin/engine/src/melody/parameters';
import { HALF_SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';

import { addFilterbank } from './filterbank';
import type { GraphBuilder } from './graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from './spectrum';

/** The spectrum ends at 3.8 kHz, so that a copy sampled at 8 kHz has the same features. */
const SPECTRUM = { dftSize: MELODY_FRAMING.windowSizeSamples, binCount: 484 };
const DFT_BIN_WIDTH_HZ = HALF_SAMPLE_RATE_HZ / SPECTRUM.dftSize;
const LOWEST_PITCH = 30;
const BINS_PER_SEMITONE = 3;
const PITCH_BIN_COUNT = 228;
/** Magnitude, relative to the RMS level of the track, below which detail is ignored. */
const MAGNITUDE_FLOOR = 0.002;
/** Limits the depth of spectral valleys, which is mostly noise. */
const CONTRAST_FLOOR = 0.3;
/** One unit of the int8 output as a natural logarithm: 0.43 dB. */
const QUANTISATION_STEP = 0.05;

/**
 * Outputs `[3, pitch bin, frame]`: the log magnitude with a 64 ms window, then the
 * spectral contrast with 64 ms and 128 ms windows. Only a steady partial gains contrast
 * from the longer window, which separates most instruments from a voice.
 */
export function buildSpectrogramGraph(graph: GraphBuilder): void {
  const samples = graph.addNode('Div', [
    addSamplesInput(graph, MELODY_FRAMING),
    graph.addInput('rmsLevel', 'float32', [1]),
  ]);
  const pitchFilters = createTriangularFilters(
    Array.from(
      { length: SPECTRUM.binCount },
      (_, bin) => bin * DFT_BIN_WIDTH_HZ,
    ),
    centreHz => Math.max(DFT_BIN_WIDTH_HZ, 0.02 * centreHz),
  );
  const envelopeFilters = createTriangularFilters(
    Array.from({ length: PITCH_BIN_COUNT }, (_, bin) => getCentreHz(bin)),
    centreHz => 70 + 0.16 * centreHz,
  );

  const longSize = MELODY_FRAMING.windowSizeSamples;
  const [shortMagnitudes, longMagnitudes] = [
    addMagnitudeSpectrum(
      graph,
      graph.addNode('Slice', [samples, [longSize / 4], [-longSize / 4]]),
      { ...MELODY_FRAMING, windowSizeSamples: longSize / 2 },
      SPECTRUM,
    ),
    addMagnitudeSpectrum(graph, samples, MELODY_FRAMING, SPECTRUM),
  ].map(spectrum =>
    graph.addNode('Add', [
      addFilterbank(graph, pitchFilters, spectrum),
      MAGNITUDE_FLOOR,
    ]),
  );
  const envelope = addFilterbank(graph, envelopeFilters, shortMagnitudes);
  const contrasts = [shortMagnitudes, longMagnitudes].map(magnitudes =>
    graph.addNode('Add', [
      graph.addNode('Div', [magnitudes, envelope]),
      CONTRAST_FLOOR,
    ]),
  );
  const channels = graph.addNode('Concat', [shortMagnitudes, ...contrasts], {
    axis: 0,
  });
  const quantised = graph.addNode('QuantizeLinear', [
    graph.addNode('Log', [channels]),
    QUANTISATION_STEP,
    graph.addInitializer('int8', [], Int8Array.of(0)),
  ]);
  graph.addOutput(
    'spectrogram',
    graph.addNode('Reshape', [quantised, [3, PITCH_BIN_COUNT, -1]]),
    'int8',
  );
}

function getCentreHz(pitchBin: number): number {
  return 440 * 2 ** ((LOWEST_PITCH + pitchBin / BINS_PER_SEMITONE - 69) / 12);
}

/** Returns `[pitch bin, input]`, one filter with a sum of 1 around each pitch bin. */
function createTriangularFilters(
  inputFrequenciesHz: readonly number[],
  getRadiusHz: (centreHz: number) => number,
): number[][] {
  return Array.from({ length: PITCH_BIN_COUNT }, (_, pitchBin) => {
    const centreHz = getCentreHz(pitchBin);
    const weights = inputFrequenciesHz.map(frequencyHz =>
      Math.max(0, 1 - Math.abs(frequencyHz - centreHz) / getRadiusHz(centreHz)),
    );
    const sum = computeSum(weights);
    return weights.map(weight => weight / sum);
  });
}
