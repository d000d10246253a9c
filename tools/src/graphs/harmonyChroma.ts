import { getPitchClass } from '@akin/engine/src/harmony/notation';
import {
  ACTIVATION_CHANNELS,
  ACTIVATION_SIZE,
  CHROMA_POOL_SIZE,
  PITCH_CLASS_COUNT,
} from '@akin/engine/src/harmony/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

interface ChromaChannel {
  readonly weight: number;
  /** The semitones above an activated pitch class that it contributes to. */
  readonly intervals: Partial<
    Record<(typeof ACTIVATION_CHANNELS)[number], number[]>
  >;
}

const CHROMA_CHANNELS: readonly ChromaChannel[] = [
  { weight: 0.3, intervals: { major: [0, 4, 7], minor: [0, 3, 7] } },
  { weight: 0.3, intervals: { bass: [0] } },
  { weight: 1, intervals: { notes: [0] } },
];
/** Added to the squared norm, so that a frame close to the track's mean stays short. */
const NORM_FLOOR = 0.02;

/**
 * activations → `chroma` `[frame, channel * pitch class]` of about unit length. The
 * track's mean is subtracted, so that sharing a key is no similarity.
 */
export function buildChromaGraph(graph: GraphBuilder): void {
  const activations = graph.addCast(
    graph.addInput('activations', 'uint8', ['frame', ACTIVATION_SIZE]),
    'float32',
  );
  const pooled = graph.addNode(
    'AveragePool',
    [graph.addNode('Unsqueeze', [activations, [0, 1]])],
    {
      kernel_shape: [CHROMA_POOL_SIZE, 1],
      strides: [CHROMA_POOL_SIZE, 1],
    },
  );
  const chroma = graph.addNode('MatMul', [
    graph.addNode('Squeeze', [pooled, [0, 1]]),
    addProjection(graph),
  ]);
  const centred = graph.addNode('Sub', [
    chroma,
    graph.addNode('ReduceMean', [chroma], { axes: [0] }),
  ]);
  const squaredNorms = graph.addNode('ReduceSumSquare', [centred], {
    axes: [1],
  });
  graph.addOutput(
    'chroma',
    graph.addNode('Div', [
      centred,
      graph.addNode('Sqrt', [graph.addNode('Add', [squaredNorms, NORM_FLOOR])]),
    ]),
  );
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
        255
      );
    },
  );
}
