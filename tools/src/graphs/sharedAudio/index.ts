import {
  COMBINED_TRANSFORMS,
  SINGLE_TRANSFORMS,
} from '@akin/engine/src/sharedAudio/parameters';

import type { GraphDefinitions } from '../graphBuilder';
import { buildAlignmentGraph } from './alignmentGraph';
import { buildSearchGraph } from './searchGraph';
import { buildSpectrogramGraph } from './spectrogramGraph';

export const SHARED_AUDIO_GRAPHS: GraphDefinitions = {
  shared_audio_spectrogram: buildSpectrogramGraph,
  shared_audio_single_search: graph =>
    buildSearchGraph(graph, SINGLE_TRANSFORMS),
  shared_audio_combined_search: graph =>
    buildSearchGraph(graph, COMBINED_TRANSFORMS),
  shared_audio_alignment: buildAlignmentGraph,
};
