import { ALIGNMENT_ROW_COUNT } from '@akin/engine/src/harmony/parameters';

import type { GraphBuilder, Value } from './graphBuilder';

/**
 * Advances a Smith-Waterman alignment by `ALIGNMENT_ROW_COUNT` rows, for several
 * transpositions at once. With steps (1, 1), (1, 2) and (2, 1) a row depends only on the
 * two rows before it, which `state` carries between runs, so each row is a few vector operations.
 *
 * Outputs `nextState` and `maxScores` `[transposition]`; and for the first transposition
 * `scores` and cosine `similarities` `[row, column]`, and `bestColumns` `[row]`.
 */
export function buildAlignmentGraph(graph: GraphBuilder): void {
  const { innerProducts, normProducts } = addProducts(graph);
  const threshold = graph.addInput('threshold', 'float32', [1]);
  const cellGains = graph.addNode('Sub', [
    innerProducts,
    graph.addNode('Mul', [normProducts, threshold]),
  ]);
  addScoreOutputs(graph, cellGains);

  const percentages = graph.addNode('Div', [
    graph.addNode('Mul', [sliceFirstTransposition(graph, innerProducts), 100]),
    graph.addNode('Add', [normProducts, 1e-6]),
  ]);
  graph.addOutput('similarities', percentages, 'int8');
}

function addScoreOutputs(graph: GraphBuilder, cellGains: Value): void {
  const rowGains = splitRows(graph, cellGains, ALIGNMENT_ROW_COUNT);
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
  const firstScores = sliceFirstTransposition(graph, scores);
  graph.addOutput('scores', firstScores);
  graph.addOutput(
    'bestColumns',
    graph.addNode('ArgMax', [firstScores], { axis: 2 }),
    'int32',
  );
}

/** Returns `[row, transposition, column]` and `[row, 1, column]`. */
function addProducts(graph: GraphBuilder): {
  innerProducts: Value;
  normProducts: Value;
} {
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
  const innerProducts = graph.addNode('MatMul', [
    graph.addNode('Gather', [rowVectors, rotations], { axis: 1 }),
    graph.addNode('Transpose', [columnVectors]),
  ]);
  const [rowNorms, columnNorms] = [rowVectors, columnVectors].map(vectors =>
    graph.addNode('ReduceL2', [vectors], { axes: [1], keepdims: 0 }),
  );
  const normProducts = graph.addNode('Mul', [
    graph.addNode('Unsqueeze', [rowNorms, [1, 2]]),
    columnNorms,
  ]);
  return { innerProducts, normProducts };
}

function sliceFirstTransposition(graph: GraphBuilder, cells: Value): Value {
  return graph.addNode('Slice', [cells, [0], [1], [1]]);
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
