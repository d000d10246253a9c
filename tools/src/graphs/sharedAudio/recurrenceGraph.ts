import {
  NOTE_FRAME_COUNT,
  RECURRENCE_GRAPH,
  SEGMENT_FRAME_COUNT,
} from '@akin/engine/src/sharedAudio/parameters';

import type { GraphBuilder, Value } from '../graphBuilder';
import { addAlignedFramesB, addFramesA } from './alignedFrames';

const FRAME_COUNT = RECURRENCE_GRAPH.frameCountA;
const MAX_LAG = (FRAME_COUNT - SEGMENT_FRAME_COUNT) / 2;
const LAG_COUNT = 2 * MAX_LAG + 1;
/** At smaller lags a note still overlaps itself. */
const MIN_LAG = 7;
/** A pattern that repeats after 2 s or more may be a looped sample. */
const MAX_PATTERN_LAG = 80;
const NOTE_COUNT = Math.floor(SEGMENT_FRAME_COUNT / NOTE_FRAME_COUNT);

/** Compares one segment of each track with the other track at nearby lags. Outputs the fields of `Recurrence`. */
export function buildRecurrenceGraph(graph: GraphBuilder): void {
  const framesA = addFramesA(graph, FRAME_COUNT);
  const framesB = graph.addNode('Squeeze', [
    addAlignedFramesB(graph, FRAME_COUNT),
  ]);
  const recurrences = [
    addNoteSimilarities(graph, framesA, framesB),
    addNoteSimilarities(graph, framesB, framesA),
  ].map(noteSimilarities => addRecurrence(graph, noteSimilarities));
  for (const name of ['patternSimilarity', 'noteSimilarity'] as const) {
    graph.addOutput(
      name,
      graph.addNode(
        'Min',
        recurrences.map(recurrence => recurrence[name]),
      ),
    );
  }
}

/** Returns `[note, lag]`: the similarity of each note in the central segment of `frames` to `otherFrames`. */
function addNoteSimilarities(
  graph: GraphBuilder,
  frames: Value,
  otherFrames: Value,
): Value {
  const segment = graph.addNode('Slice', [
    frames,
    [MAX_LAG],
    [MAX_LAG + SEGMENT_FRAME_COUNT],
  ]);
  const similarities = graph.addNode('Reshape', [
    graph.addNode('Gemm', [segment, otherFrames], { transB: 1 }),
    [-1],
  ]);
  // Rows that are one cell longer turn the diagonals into columns.
  const skewed = graph.addNode('Reshape', [
    graph.addNode('Pad', [similarities, [0, SEGMENT_FRAME_COUNT]]),
    [SEGMENT_FRAME_COUNT, FRAME_COUNT + 1],
  ]);
  const noteWeights = graph.addConstant(
    [NOTE_COUNT, SEGMENT_FRAME_COUNT],
    (note, frame) =>
      Math.floor(frame / NOTE_FRAME_COUNT) === note ? 1 / NOTE_FRAME_COUNT : 0,
  );
  return graph.addNode('MatMul', [
    noteWeights,
    graph.addNode('Slice', [skewed, [0], [LAG_COUNT], [1]]),
  ]);
}

function addRecurrence(
  graph: GraphBuilder,
  noteSimilarities: Value,
): Record<'patternSimilarity' | 'noteSimilarity', Value> {
  const lagMeans = graph.addNode('ReduceMean', [noteSimilarities], {
    axes: [0],
  });
  // Where a loop repeats, all notes match at one lag. Subtracting its mean leaves the notes that recur singly.
  const singleNotes = graph.addNode('Sub', [noteSimilarities, lagMeans]);
  return {
    patternSimilarity: addMaxOverLags(graph, lagMeans, MAX_PATTERN_LAG),
    noteSimilarity: graph.addNode('ReduceMean', [
      addMaxOverLags(graph, singleNotes, MAX_LAG),
    ]),
  };
}

/** Reduces `[row, lag]` to the maximum of each row over lags of `MIN_LAG` to `maxLag` frames in either direction. */
function addMaxOverLags(
  graph: GraphBuilder,
  similarities: Value,
  maxLag: number,
): Value {
  const mask = graph.addConstant([LAG_COUNT], lagIndex => {
    const lag = Math.abs(lagIndex - MAX_LAG);
    return MIN_LAG <= lag && lag <= maxLag ? 1 : 0;
  });
  return graph.addNode(
    'ReduceMax',
    [graph.addNode('Mul', [similarities, mask])],
    { axes: [1] },
  );
}
