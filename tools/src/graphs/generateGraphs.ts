import { GraphBuilder, type GraphDefinitions } from './graphBuilder';
import { HARMONY_GRAPHS } from './harmony';
import { MELODY_GRAPHS } from './melody';
import { RHYTHM_GRAPHS } from './rhythm';
import { SHARED_AUDIO_GRAPHS } from './sharedAudio';
import { SIGNAL_GRAPHS } from './signal';
import { SOUND_GRAPHS } from './sound';

const GRAPHS: GraphDefinitions = {
  ...SIGNAL_GRAPHS,
  ...HARMONY_GRAPHS,
  ...MELODY_GRAPHS,
  ...RHYTHM_GRAPHS,
  ...SOUND_GRAPHS,
  ...SHARED_AUDIO_GRAPHS,
};

export const GRAPH_NAMES = Object.keys(GRAPHS);

/** Returns the contents of `<modelName>.onnx`. */
export function generateGraph(modelName: string): Uint8Array {
  const graph = new GraphBuilder();
  GRAPHS[modelName](graph);
  return graph.encodeModel(modelName);
}
