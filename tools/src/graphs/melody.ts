import type { GraphDefinitions } from './graphBuilder';
import { buildIntervalsGraph } from './melodyIntervals';
import { buildSpectrogramGraph } from './melodySpectrogram';

export const MELODY_GRAPHS: GraphDefinitions = {
  melody_spectrogram: buildSpectrogramGraph,
  melody_intervals: buildIntervalsGraph,
};
