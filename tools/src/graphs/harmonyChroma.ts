import { getPitchClass } from '@akin/engine/src/harmony/notation';
import {
  ACTIVATION_CHANNELS,
  ACTIVATION_SIZE,
  CHROMA_HOP_FRAMES,
  MAX_ACTIVATION,
  PITCH_CLASS_COUNT,
  type ActivationChannel,
} from '@akin/engine/src/harmony/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

interface ChromaChannel {
  readonly weight: number;
  /** The semitones above an activated pitch class that it contributes to. */
  readonly intervals: Partial<Record<ActivationChannel, number[]>>;
}

const CHROMA_CHANNELS: readonly ChromaChannel[] = [
  { weight: 0.3, intervals: { major: [0, 4, 7], minor: [0, 3, 7] } },
  { weight: 0.3, intervals: { bass: [0] } },
  { weight: 1, intervals: { notes: [0] } },
];

/** activations → `chroma` `[step, channel * pitch class]`: chord tones, bass and sounding notes. */
export function buildChromaGraph(graph: GraphBuilder): void {
  const activations = graph.addCast(
    graph.addInput('activations', 'uint8', ['frame', ACTIVATION_SIZE]),
    'float32',
  );
  const pooled = graph.addNode(
    'AveragePool',
    [graph.addNode('Unsqueeze', [activations, [0, 1]])],
    {
      kernel_shape: [CHROMA_HOP_FRAMES, 1],
      strides: [CHROMA_HOP_FRAMES, 1],
    },
  );
  const chroma = graph.addNode('MatMul', [
    graph.addNode('Squeeze', [pooled, [0, 1]]),
    addProjection(graph),
  ]);
  graph.addOutput('chroma', chroma);
}

/** Maps activations to the chroma channels, each with a mean of zero over the pitch classes. */
function addProjection(graph: GraphBuilder): Value {
  return graph.addConstant(
    [ACTIVATION_SIZE, CHROMA_CHANNELS.length * PITCH_CLASS_COUNT],
    (source, target) => {
      const channel = CHROMA_CHANNELS[Math.floor(target / PITCH_CLASS_COUNT)];
      const intervals =
        channel.intervals[
          ACTIVATION_CHANNELS[Math.floor(source / PITCH_CLASS_COUNT)]
        ] ?? [];
      const contribution = Number(
        intervals.includes(getPitchClass(target - source)),
      );
      return (
        (channel.weight *
          (contribution - intervals.length / PITCH_CLASS_COUNT)) /
        MAX_ACTIVATION
      );
    },
  );
}
