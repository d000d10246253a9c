import {
  BIN_COUNT,
  BINS_PER_SEMITONE,
  FRAMING,
  QUANTISATION_SCALE,
} from '@akin/engine/src/sharedAudio/spectrogram';
import { HALF_SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';

import { addFilterbank } from '../filterbank';
import type { GraphBuilder, Value } from '../graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from '../spectrum';
import {
  addNormalisation,
  addPooling,
  getTriangleWeight,
  type Kernel,
} from './operations';
import { addPeakOutputs } from './peakOutputs';

const LOWEST_FREQUENCY_HZ = 130;
const DFT_BIN_WIDTH_HZ = HALF_SAMPLE_RATE_HZ / FRAMING.windowSizeSamples;
const DFT_BIN_COUNT = Math.ceil(
  getBinFrequencyHz(BIN_COUNT) / DFT_BIN_WIDTH_HZ,
);
/** Gain by frequency, as an exponent. It about flattens the spectrum of music. */
const TILT_EXPONENT = 0.7;

const FREQUENCY_MEAN_KERNEL: Kernel = [5, 1];
const TIME_MEAN_KERNEL: Kernel = [1, 13];
const SCALE_KERNEL: Kernel = [13, 13];

/** Variation is not amplified below these fractions of the local magnitude and of the track's level. */
const STEADY_VARIATION = 0.02;
const SILENT_VARIATION = 2e-4;
/** A frame in which every bin varies has a norm near 13. */
const MIN_ACTIVE_FRAME_NORM = 3;

/** Computes `SharedAudioFeatures` for one chunk. Intermediate values are `[1, 1, bin, frame]`. */
export function buildSpectrogramGraph(graph: GraphBuilder): void {
  const samples = graph.addNode('Div', [
    addSamplesInput(graph, FRAMING),
    graph.addInput('rmsLevel', 'float32', [1]),
  ]);
  const spectrum = addMagnitudeSpectrum(graph, samples, FRAMING, {
    dftSize: FRAMING.windowSizeSamples,
    binCount: DFT_BIN_COUNT,
  });
  const magnitudes = addLogFrequencyMagnitudes(graph, spectrum);
  const detail = [FREQUENCY_MEAN_KERNEL, TIME_MEAN_KERNEL].reduce(
    (values, kernel) =>
      graph.addNode('Sub', [
        values,
        addPooling(graph, 'AveragePool', values, kernel),
      ]),
    magnitudes,
  );
  const scale = addLocalScale(graph, detail, magnitudes);
  addSpectrogramOutputs(graph, graph.addNode('Div', [detail, scale]));
  addPeakOutputs(graph, spectrum);
}

function getBinFrequencyHz(bin: number): number {
  return LOWEST_FREQUENCY_HZ * 2 ** (bin / (12 * BINS_PER_SEMITONE));
}

function addLogFrequencyMagnitudes(
  graph: GraphBuilder,
  spectrum: Value,
): Value {
  const filters = Array.from({ length: BIN_COUNT }, (_row, bin) =>
    Array.from({ length: DFT_BIN_COUNT }, (_column, dftBin) =>
      getFilterWeight(bin, dftBin),
    ),
  );
  return graph.addNode('Reshape', [
    addFilterbank(graph, filters, spectrum),
    [1, 1, BIN_COUNT, -1],
  ]);
}

function getFilterWeight(bin: number, dftBin: number): number {
  const frequencyHz = getBinFrequencyHz(bin);
  const spacingHz = getBinFrequencyHz(bin + 1) - frequencyHz;
  return (
    (frequencyHz / LOWEST_FREQUENCY_HZ) ** TILT_EXPONENT *
    getTriangleWeight(
      dftBin - frequencyHz / DFT_BIN_WIDTH_HZ,
      Math.max(1, spacingHz / DFT_BIN_WIDTH_HZ),
    )
  );
}

/** The local RMS of `detail`, with floors for steady and for silent regions. */
function addLocalScale(
  graph: GraphBuilder,
  detail: Value,
  magnitudes: Value,
): Value {
  const steadyFloor = graph.addNode('Mul', [magnitudes, STEADY_VARIATION]);
  const power = graph.addNode(
    'Add',
    [detail, steadyFloor].map(values => graph.addNode('Mul', [values, values])),
  );
  return graph.addNode('Sqrt', [
    graph.addNode('Add', [
      addPooling(graph, 'AveragePool', power, SCALE_KERNEL),
      SILENT_VARIATION ** 2,
    ]),
  ]);
}

function addSpectrogramOutputs(graph: GraphBuilder, whitened: Value): void {
  const frames = addNormalisation(
    graph,
    graph.addNode('Transpose', [
      graph.addNode('Reshape', [whitened, [BIN_COUNT, -1]]),
    ]),
    MIN_ACTIVE_FRAME_NORM,
  );
  const scaled = graph.addNode('Mul', [frames, QUANTISATION_SCALE]);
  graph.addOutput(
    'spectrogram',
    graph.addNode('Clip', [scaled, -127, 127]),
    'int8',
  );

  // Summed over blocks of frames, which leaves less for JavaScript to add up.
  const blockPower = graph.addNode('Reshape', [
    graph.addNode('Mul', [frames, frames]),
    [-1, FRAMING.marginFrameCount * BIN_COUNT],
  ]);
  graph.addOutput(
    'activeFrameCounts',
    graph.addNode('ReduceSum', [blockPower, [1]]),
  );
}
