import {
  BAND_COUNT,
  COMMON_PERIOD_STEPS,
  ONSET_KINDS,
  RHYTHM_FRAMING,
} from '@akin/engine/src/rhythm/parameters';

import { addBandSpectrogram, addRelativeSpectrum } from './bandSpectrogram';
import type { GraphBuilder, GraphDefinitions } from './graphBuilder';
import { addWindowMatch } from './windowMatch';

export const RHYTHM_GRAPHS: GraphDefinitions = {
  rhythm_spectrogram: buildSpectrogramGraph,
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

/** Removing most of what repeats every two beats leaves what is particular to a rhythm. */
function buildWindowMatchGraph(graph: GraphBuilder): void {
  addWindowMatch(graph, {
    elementType: 'float32',
    channelCount: ONSET_KINDS.length,
    strideRows: 2,
    trendPeriodRows: COMMON_PERIOD_STEPS,
    trendRadiusPeriods: 3,
    trendShare: 0.9,
  });
}
