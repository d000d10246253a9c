import type { GraphDefinitions } from './graphBuilder';
import { buildAlignmentGraph } from './harmonyAlignment';
import { buildChromaGraph } from './harmonyChroma';
import { buildSpectrumGraph } from './harmonySpectrum';
import { buildWeightingGraph } from './harmonyWeighting';

export const HARMONY_GRAPHS: GraphDefinitions = {
  harmony_spectrum: buildSpectrumGraph,
  harmony_chroma: buildChromaGraph,
  harmony_weighting: buildWeightingGraph,
  harmony_alignment: buildAlignmentGraph,
};
