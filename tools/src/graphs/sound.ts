import { SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';
import {
  FREQUENCY_RANGES_HZ,
  ROW_FRAME_COUNT,
  SEGMENT_FRAME_COUNT,
  SOUND_FRAMING,
  TIMBRE_BAND_COUNT,
} from '@akin/engine/src/sound/parameters';

import {
  addBandSpectrogram,
  addRelativeSpectrum,
  type BandScale,
} from './bandSpectrogram';
import type { GraphBuilder, GraphDefinitions, Value } from './graphBuilder';
import { addWindowMatch } from './windowMatch';

const BAND_SCALE: BandScale = {
  bandCount: 128,
  lowestHz: 50,
  highestHz: 3400,
  offsetHz: 40,
  floorMagnitude: 2e-3,
};
/** The squared magnitudes of a Hann-windowed spectrum sum to this multiple of the signal's power. */
const WINDOW_POWER_GAIN = 3;
const POWER_FLOOR = 1e-10;

export const SOUND_GRAPHS: GraphDefinitions = {
  sound_spectrogram: buildSpectrogramGraph,
  sound_window_match: buildWindowMatchGraph,
};

/** The input of the `sound_instruments` model, and the measurements of timbre and production. */
function buildSpectrogramGraph(graph: GraphBuilder): void {
  const spectrum = addRelativeSpectrum(graph, SOUND_FRAMING);
  const spectrogram = addBandSpectrogram(
    graph,
    spectrum,
    SOUND_FRAMING,
    BAND_SCALE,
  );
  graph.addOutput('spectrogram', spectrogram);
  addTimbreOutputs(graph, spectrogram);
  addProductionOutputs(graph, spectrum);
}

function buildWindowMatchGraph(graph: GraphBuilder): void {
  addWindowMatch(graph, {
    elementType: 'int8',
    channelCount: TIMBRE_BAND_COUNT,
    strideRows: 1,
    trendPeriodRows: 1,
    trendRadiusPeriods: 10,
    trendShare: 1,
  });
}

/** Power and change of power per segment, and spectral shape per row, all in timbre bands. */
function addTimbreOutputs(graph: GraphBuilder, spectrogram: Value): void {
  const spacing = BAND_SCALE.bandCount / (TIMBRE_BAND_COUNT + 1);
  const filterbank = graph.addConstant(
    [BAND_SCALE.bandCount, TIMBRE_BAND_COUNT],
    (band, timbreBand) =>
      Math.max(0, 1 - Math.abs(band / spacing - timbreBand - 1)),
  );
  const magnitudes = graph.addNode('Exp', [spectrogram]);
  const previousFrames = Array.from(
    { length: SOUND_FRAMING.chunkFrameCount },
    (_, frame) => Math.abs(frame - 1),
  );
  const changes = graph.addNode('Sub', [
    magnitudes,
    graph.addNode('Gather', [magnitudes, previousFrames]),
  ]);
  const [bandPowers, fluxPowers] = [magnitudes, changes].map(value =>
    graph.addNode('MatMul', [graph.addNode('Mul', [value, value]), filterbank]),
  );
  graph.addOutput(
    'bandPowers',
    addFramePooling(graph, bandPowers, SEGMENT_FRAME_COUNT),
  );
  graph.addOutput(
    'fluxPowers',
    addFramePooling(graph, fluxPowers, SEGMENT_FRAME_COUNT),
  );

  const levels = addDecibels(
    graph,
    addFramePooling(graph, bandPowers, ROW_FRAME_COUNT),
  );
  const shapes = graph.addNode('Sub', [
    levels,
    graph.addNode('ReduceMean', [levels], { axes: [1] }),
  ]);
  graph.addOutput(
    'timbreSequence',
    graph.addNode('Clip', [graph.addNode('Mul', [shapes, 2]), -127, 127]),
    'int8',
  );
}

/** Power per frequency range, and levels in decibels relative to the RMS level of the track. */
function addProductionOutputs(graph: GraphBuilder, spectrum: Value): void {
  const { windowSizeSamples } = SOUND_FRAMING;
  const ranges = Object.values(FREQUENCY_RANGES_HZ);
  const filterbank = graph.addConstant(
    [ranges.length, windowSizeSamples / 2],
    (range, bin) => {
      const frequencyHz = (bin * SAMPLE_RATE_HZ) / windowSizeSamples;
      const [lowestHz, highestHz] = ranges[range];
      return frequencyHz >= lowestHz && frequencyHz < highestHz
        ? 1 / WINDOW_POWER_GAIN
        : 0;
    },
  );
  const rangePowers = graph.addNode('Transpose', [
    graph.addNode('MatMul', [
      filterbank,
      graph.addNode('Mul', [spectrum, spectrum]),
    ]),
  ]);
  const powers = graph.addNode('ReduceSum', [rangePowers, [1]]);
  graph.addOutput(
    'rangePowers',
    addFramePooling(graph, rangePowers, SEGMENT_FRAME_COUNT),
  );
  graph.addOutput(
    'levels',
    addDecibels(graph, addFramePooling(graph, powers, ROW_FRAME_COUNT)),
  );
  graph.addOutput(
    'segmentLevels',
    addDecibels(graph, addFramePooling(graph, powers, SEGMENT_FRAME_COUNT)),
  );
}

/** Averages `[frame, column]` over consecutive groups of `frameCount` frames. */
function addFramePooling(
  graph: GraphBuilder,
  value: Value,
  frameCount: number,
): Value {
  const groups = graph.addNode('Reshape', [
    value,
    [SOUND_FRAMING.chunkFrameCount / frameCount, frameCount, -1],
  ]);
  return graph.addNode('ReduceMean', [groups], { axes: [1], keepdims: 0 });
}

function addDecibels(graph: GraphBuilder, powers: Value): Value {
  return graph.addNode('Mul', [
    graph.addNode('Log', [graph.addNode('Add', [powers, POWER_FLOOR])]),
    10 / Math.LN10,
  ]);
}
