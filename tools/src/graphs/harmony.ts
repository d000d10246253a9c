import type { GraphDefinitions } from './graphBuilder';
import { buildAlignmentGraph } from './harmonyAlignment';
import { buildChromaGraph } from './harmonyChroma';
import { buildSpectrumGraph } from './harmonySpectrum';

export const HARMONY_GRAPHS: GraphDefinitions = {
  harmony_spectrum: buildSpectrumGraph,
  harmony_chroma: buildChromaGraph,
  harmony_alignment: buildAlignmentGraph,
};
