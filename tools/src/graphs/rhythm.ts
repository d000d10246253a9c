import {
  ATTACK_KINDS,
  BAND_COUNT,
  COMMON_PERIOD_STEPS,
  ONSET_KINDS,
  RHYTHM_FRAMING,
} from '@akin/engine/src/rhythm/parameters';

import { addBandSpectrogram, addRelativeSpectrum } from './bandSpectrogram';
import type { GraphBuilder, GraphDefinitions } from './graphBuilder';
import { addWindowMatch } from './windowMatch';

/** The bands of each of `ATTACK_KINDS`, which end near 300 Hz, 1.2 kHz and 3.3 kHz. */
const ATTACK_BAND_LIMITS = [0, 10, 27, 44];

export const RHYTHM_GRAPHS: GraphDefinitions = {
  rhythm_spectrogram: buildSpectrogramGraph,
  rhythm_attacks: buildAttacksGraph,
  rhythm_window_match: buildWindowMatchGraph,
};

/** The input of the `rhythm_activations` model. */
function buildSpectrogramGraph(graph: GraphBuilder): void {
  const spectrum = addRelativeSpectrum(graph, RHYTHM_FRAMING);
  graph.addOutput(
    'spectrogram',
    addBandSpectrogram(graph, spectrum, RHYTHM_FRAMING, {
      bandCount: BAND_COUNT,
      lowestHz: 43,
      highestHz: 9500,
      offsetHz: 380,
      floorMagnitude: 5e-4,
    }),
  );
}

/** The mean rise of the log magnitudes across each frame, limited to 1, as `[1, frame, attack kind]`. */
function buildAttacksGraph(graph: GraphBuilder): void {
  const padded = graph.addNode(
    'Pad',
    [
      graph.addInput('spectrogram', 'float32', [1, 'frame', BAND_COUNT]),
      [0, 1, 0, 0, 1, 0],
    ],
    { mode: 'edge' },
  );
  const changes = graph.addNode('Sub', [
    graph.addNode('Slice', [padded, [2], [Number.MAX_SAFE_INTEGER], [1]]),
    graph.addNode('Slice', [padded, [0], [-2], [1]]),
  ]);
  const filterbank = graph.addConstant(
    [BAND_COUNT, ATTACK_KINDS.length],
    (band, kind) => {
      const [start, end] = ATTACK_BAND_LIMITS.slice(kind);
      return band >= start && band < end ? 1 / (end - start) : 0;
    },
  );
  const rises = graph.addNode('MatMul', [
    graph.addNode('Relu', [changes]),
    filterbank,
  ]);
  graph.addOutput('activations', graph.addNode('Tanh', [rises]));
}

/** Removing most of what repeats every two beats leaves what is particular to a rhythm. */
function buildWindowMatchGraph(graph: GraphBuilder): void {
  addWindowMatch(graph, {
    elementType: 'float32',
    channelCount: ONSET_KINDS.length,
    strideRows: 2,
    trendPeriodRows: COMMON_PERIOD_STEPS,
    trendRadiusPeriods: 3,
    trendShare: 0.93,
  });
}
