import type { GraphDefinitions } from '../graphBuilder';
import { buildAlignmentGraph } from './alignmentGraph';
import { buildComparisonGraph } from './comparisonGraph';
import { buildRecurrenceGraph } from './recurrenceGraph';
import { buildSearchGraph } from './searchGraph';
import { buildSpectrogramGraph } from './spectrogramGraph';

export const SHARED_AUDIO_GRAPHS: GraphDefinitions = {
  shared_audio_spectrogram: buildSpectrogramGraph,
  shared_audio_search: buildSearchGraph,
  shared_audio_alignment: buildAlignmentGraph,
  shared_audio_comparison: buildComparisonGraph,
  shared_audio_recurrence: buildRecurrenceGraph,
};
