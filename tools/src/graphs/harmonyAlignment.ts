import { ALIGNMENT_ROW_COUNT } from '@akin/engine/src/harmony/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

/**
 * Advances a Smith-Waterman alignment by `ALIGNMENT_ROW_COUNT` rows, for several
 * transpositions at once. With steps (1, 1), (1, 2) and (2, 1) a row depends only on the
 * two rows before it, which `state` carries between runs, so each row is a few vector operations.
 *
 * Outputs `nextState`, `maxScores` `[transposition]`, and the `scores` `[row, column]`
 * and `bestColumns` `[row]` of the first transposition.
 */
export function buildAlignmentGraph(graph: GraphBuilder): void {
  const rowGains = splitRows(graph, addCellGains(graph), ALIGNMENT_ROW_COUNT);
  const warpCost = graph.addInput('warpCost', 'float32', [1]);
  const state = graph.addInput('state', 'float32', [
    2,
    'transposition',
    'column',
  ]);

  const shiftedRows = splitRows(graph, state, 2).map(row =>
    shiftRight(graph, row),
  );
  const rows = rowGains.map(gains => {
    const [twoRowsBack, diagonal] = shiftedRows.slice(-2);
    const twoColumnsBack = shiftRight(graph, diagonal);
    const warped = graph.addNode('Sub', [
      graph.addNode('Max', [twoRowsBack, twoColumnsBack]),
      warpCost,
    ]);
    const row = graph.addNode('Relu', [
      graph.addNode('Add', [gains, graph.addNode('Max', [diagonal, warped])]),
    ]);
    shiftedRows.push(shiftRight(graph, row));
    return row;
  });

  const scores = graph.addNode('Concat', rows, { axis: 0 });
  const rowMaxima = graph.addNode('ReduceMax', [scores], {
    axes: [2],
    keepdims: 0,
  });
  graph.addOutput(
    'nextState',
    graph.addNode('Concat', rows.slice(-2), { axis: 0 }),
  );
  graph.addOutput(
    'maxScores',
    graph.addNode('ReduceMax', [rowMaxima], { axes: [0], keepdims: 0 }),
  );
  const firstScores = graph.addNode('Slice', [scores, [0], [1], [1]]);
  graph.addOutput('scores', firstScores);
  graph.addOutput(
    'bestColumns',
    graph.addNode('ArgMax', [firstScores], { axis: 2 }),
    'int32',
  );
}

/** Returns `(cosine - threshold)` times both vectors' lengths, as `[row, transposition, column]`. */
function addCellGains(graph: GraphBuilder): Value {
  const rowVectors = graph.addInput('rowVectors', 'float32', [
    ALIGNMENT_ROW_COUNT,
    'element',
  ]);
  const columnVectors = graph.addInput('columnVectors', 'float32', [
    'column',
    'element',
  ]);
  const rotations = graph.addInput('rotations', 'int32', [
    'transposition',
    'element',
  ]);
  const similarities = graph.addNode('MatMul', [
    graph.addNode('Gather', [rowVectors, rotations], { axis: 1 }),
    graph.addNode('Transpose', [columnVectors]),
  ]);
  const [rowNorms, columnNorms] = [rowVectors, columnVectors].map(vectors =>
    graph.addNode('ReduceL2', [vectors], { axes: [1], keepdims: 0 }),
  );
  const thresholds = graph.addNode('Mul', [
    graph.addNode('Unsqueeze', [rowNorms, [1, 2]]),
    graph.addNode('Mul', [
      columnNorms,
      graph.addInput('threshold', 'float32', [1]),
    ]),
  ]);
  return graph.addNode('Sub', [similarities, thresholds]);
}

function splitRows(
  graph: GraphBuilder,
  rows: Value,
  rowCount: number,
): Value[] {
  return graph.addMultiOutputNode('Split', [rows], { axis: 0 }, rowCount);
}

/** Moves a row by one column, inserting a zero. A negative pad removes an element. */
function shiftRight(graph: GraphBuilder, row: Value): Value {
  return graph.addNode('Pad', [row, [0, 0, 1, 0, 0, -1]]);
}
