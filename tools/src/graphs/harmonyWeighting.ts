import { LOOP_LAGS } from '@akin/engine/src/harmony/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

const TRACK_MEAN_WEIGHT = 0.92;
/** The mean of a short track holds much of its progression, so it is diluted with this many zero vectors. */
const MEAN_PADDING_STEPS = 8;
/** A vector much shorter than this, such as that of silence, is not scaled up to unit length. */
const NORM_FLOOR = 0.07;
const MAX_LAG = Math.max(...LOOP_LAGS);
const REPETITION_RADIUS_STEPS = 7;
/** The weight of a step falls from 1 to `REPEATED_WEIGHT` between these similarities to its past. */
const NOVEL_SIMILARITY = 0.35;
const REPEATED_SIMILARITY = 0.8;
const REPEATED_WEIGHT = 0.15;

/**
 * `vectors` `[step, element]` → `weightedVectors` and their `totalWeight`. The squared
 * length of a weighted vector, at most 1, says how much a match of that step is worth.
 *
 * Subtracting the track's mean makes a shared key count for little, and shortening
 * the vectors that repeat the last few bars does the same for a shared loop.
 */
export function buildWeightingGraph(graph: GraphBuilder): void {
  const centred = subtractTrackMean(
    graph,
    graph.addInput('vectors', 'float32', ['step', 'element']),
  );
  const squaredNorms = graph.addNode('ReduceSumSquare', [centred], {
    axes: [1],
  });
  const directions = graph.addNode('Div', [
    centred,
    graph.addNode('Sqrt', [
      graph.addNode('Add', [squaredNorms, NORM_FLOOR ** 2]),
    ]),
  ]);

  const slope =
    (REPEATED_WEIGHT - 1) / (REPEATED_SIMILARITY - NOVEL_SIMILARITY);
  const excess = graph.addNode('Sub', [
    addRepetition(graph, directions),
    NOVEL_SIMILARITY,
  ]);
  const weights = graph.addNode('Clip', [
    graph.addNode('Add', [graph.addNode('Mul', [excess, slope]), 1]),
    REPEATED_WEIGHT,
    1,
  ]);
  const weighted = graph.addNode('Mul', [
    directions,
    graph.addNode('Sqrt', [weights]),
  ]);
  graph.addOutput('weightedVectors', weighted);
  graph.addOutput('totalWeight', graph.addNode('ReduceSumSquare', [weighted]));
}

/** A vector shorter than the mean loses proportionally less of it, so that silence stays zero. */
function subtractTrackMean(graph: GraphBuilder, vectors: Value): Value {
  const padded = graph.addNode('Pad', [vectors, [MEAN_PADDING_STEPS, 0, 0, 0]]);
  const mean = graph.addNode('Mul', [
    graph.addNode('ReduceMean', [padded], { axes: [0] }),
    TRACK_MEAN_WEIGHT,
  ]);
  const [norms, meanNorm] = [vectors, mean].map(value =>
    graph.addNode('ReduceL2', [value], { axes: [1] }),
  );
  const shares = graph.addNode('Min', [
    graph.addNode('Div', [norms, graph.addNode('Add', [meanNorm, 1e-6])]),
    1,
  ]);
  return graph.addNode('Sub', [vectors, graph.addNode('Mul', [mean, shares])]);
}

/** Returns `[step, 1]`: the mean similarity of the surrounding steps to those at the best lag before. */
function addRepetition(graph: GraphBuilder, directions: Value): Value {
  const padded = graph.addNode('Pad', [directions, [MAX_LAG, 0, 0, 0]]);
  const similaritiesByLag = LOOP_LAGS.map(lag => {
    const delayed = graph.addNode('Slice', [padded, [MAX_LAG - lag], [-lag]]);
    return graph.addNode('ReduceSum', [
      graph.addNode('Mul', [directions, delayed]),
      [1],
    ]);
  });
  const similarities = graph.addNode('Concat', similaritiesByLag, { axis: 1 });
  const smoothed = graph.addNode(
    'AveragePool',
    [graph.addNode('Unsqueeze', [similarities, [0, 1]])],
    {
      kernel_shape: [2 * REPETITION_RADIUS_STEPS + 1, 1],
      pads: [REPETITION_RADIUS_STEPS, 0, REPETITION_RADIUS_STEPS, 0],
    },
  );
  return graph.addNode(
    'ReduceMax',
    [graph.addNode('Squeeze', [smoothed, [0, 1]])],
    { axes: [1] },
  );
}
