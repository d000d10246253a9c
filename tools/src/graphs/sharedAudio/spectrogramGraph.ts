import {
  BIN_COUNT,
  BINS_PER_SEMITONE,
  FRAMING,
  PEAK_BLOCK_FRAME_COUNT,
  PEAKS_PER_BLOCK,
  QUANTISATION_SCALE,
} from '@akin/engine/src/sharedAudio/spectrogram';
import { HALF_SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from '../spectrum';
import { addNormalisation, getTriangleWeight } from './operations';

const LOWEST_FREQUENCY_HZ = 130;
const DFT_BIN_WIDTH_HZ = HALF_SAMPLE_RATE_HZ / FRAMING.windowSizeSamples;
/** Gain by frequency, as an exponent. It about flattens the spectrum of music. */
const TILT_EXPONENT = 0.7;

/** Sizes of neighbourhoods, as bins by frames. */
type Kernel = readonly [binCount: number, frameCount: number];
const FREQUENCY_MEAN_KERNEL: Kernel = [5, 1];
const TIME_MEAN_KERNEL: Kernel = [1, 13];
const SCALE_KERNEL: Kernel = [13, 13];
const ONSET_MEAN_KERNEL: Kernel = [1, 5];
const PEAK_KERNEL: Kernel = [7, 9];
/** An onset is the rise over the mean around this many frames earlier. */
const ONSET_LAG_FRAME_COUNT = 4;

/** Variation is not amplified below these fractions of the local magnitude and of the track's level. */
const STEADY_VARIATION = 0.02;
const SILENT_VARIATION = 2e-4;
/** A frame in which every bin varies has a norm near 13. */
const MIN_ACTIVE_FRAME_NORM = 3;

const MIN_PEAK_STRENGTH = 0.04;
const STRENGTH_STEPS_PER_NEPER = 40;

/** Computes `SharedAudioFeatures` for one chunk. Intermediate values are `[1, 1, bin, frame]`. */
export function buildSpectrogramGraph(graph: GraphBuilder): void {
  const magnitudes = addMagnitudes(graph);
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
  addPeakOutputs(graph, magnitudes, scale);
}

function getBinFrequencyHz(bin: number): number {
  return LOWEST_FREQUENCY_HZ * 2 ** (bin / (12 * BINS_PER_SEMITONE));
}

/** Magnitudes on a logarithmic frequency axis, relative to the level of the track. */
function addMagnitudes(graph: GraphBuilder): Value {
  const binCount = Math.ceil(getBinFrequencyHz(BIN_COUNT) / DFT_BIN_WIDTH_HZ);
  const spectrum = addMagnitudeSpectrum(
    graph,
    addSamplesInput(graph, FRAMING),
    FRAMING,
    {
      dftSize: FRAMING.windowSizeSamples,
      binCount,
    },
  );
  const filterbank = graph.addConstant([BIN_COUNT, binCount], (bin, dftBin) => {
    const frequencyHz = getBinFrequencyHz(bin);
    const spacingHz = getBinFrequencyHz(bin + 1) - frequencyHz;
    return (
      (frequencyHz / LOWEST_FREQUENCY_HZ) ** TILT_EXPONENT *
      getTriangleWeight(
        dftBin - frequencyHz / DFT_BIN_WIDTH_HZ,
        Math.max(1, spacingHz / DFT_BIN_WIDTH_HZ),
      )
    );
  });
  const magnitudes = graph.addNode('Div', [
    graph.addNode('MatMul', [filterbank, spectrum]),
    graph.addInput('rmsLevel', 'float32', [1]),
  ]);
  return graph.addNode('Reshape', [magnitudes, [1, 1, BIN_COUNT, -1]]);
}

function addPooling(
  graph: GraphBuilder,
  opType: 'AveragePool' | 'MaxPool',
  values: Value,
  kernel: Kernel,
): Value {
  const radii = kernel.map(size => (size - 1) / 2);
  return graph.addNode(opType, [values], {
    kernel_shape: kernel,
    pads: [...radii, ...radii],
  });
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
    { axis: 1, minNorm: MIN_ACTIVE_FRAME_NORM },
  );
  const scaled = graph.addNode('Mul', [frames, QUANTISATION_SCALE]);
  graph.addOutput(
    'spectrogram',
    graph.addNode('Clip', [scaled, -127, 127]),
    'int8',
  );

  const blockPower = graph.addNode('Reshape', [
    graph.addNode('Mul', [frames, frames]),
    [-1, PEAK_BLOCK_FRAME_COUNT * BIN_COUNT],
  ]);
  graph.addOutput(
    'activeFrameCounts',
    graph.addNode('ReduceSum', [blockPower, [1]]),
  );
}

/**
 * Peaks are onsets of partials, which keep their time under reverberation. Dividing by
 * the square root of the scale spreads them over the spectrum, yet favours those above noise.
 */
function addPeakOutputs(
  graph: GraphBuilder,
  magnitudes: Value,
  scale: Value,
): void {
  const earlierMeans = graph.addNode('Pad', [
    addPooling(graph, 'AveragePool', magnitudes, ONSET_MEAN_KERNEL),
    [0, 0, 0, ONSET_LAG_FRAME_COUNT, 0, 0, 0, -ONSET_LAG_FRAME_COUNT],
  ]);
  const onsets = graph.addNode('Div', [
    graph.addNode('Sub', [magnitudes, earlierMeans]),
    graph.addNode('Sqrt', [scale]),
  ]);
  const isPeak = graph.addNode('Equal', [
    onsets,
    addPooling(graph, 'MaxPool', onsets, PEAK_KERNEL),
  ]);
  const peaks = graph.addNode('Reshape', [
    graph.addNode('Mul', [onsets, graph.addCast(isPeak, 'float32')]),
    [BIN_COUNT, -1, PEAK_BLOCK_FRAME_COUNT],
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
