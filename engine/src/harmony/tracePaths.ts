import { findMaxIndex } from '../math/statistics';
import type { ScoreRow } from './alignSequences';

const MAX_PATH_COUNT = 4;
const MIN_CELL_COUNT = 3;

export interface PathCell {
  readonly row: number;
  readonly column: number;
  /** Score of the best alignment that ends in this cell. */
  readonly score: number;
}

interface AlignmentPath {
  readonly cells: readonly PathCell[];
  readonly score: number;
}

/** Returns the best alignments that share no row, best first. */
export function tracePaths(
  rows: readonly ScoreRow[],
  warpCost: number,
): AlignmentPath[] {
  const ends = rows
    .map(({ bestColumn }, row) => getCell(rows, row, bestColumn))
    .sort((left, right) => right.score - left.score || left.row - right.row);
  const isRowUsed = rows.map(() => false);
  const paths: AlignmentPath[] = [];

  for (const end of ends) {
    const cells: PathCell[] = [];
    let cell = end;
    while (cell.score > 0 && !isRowUsed[cell.row]) {
      cells.push(cell);
      cell = findPredecessor(rows, cell, warpCost);
    }
    isRowUsed.fill(true, Math.max(0, cell.row + 1), end.row + 1);
    // A path that continues an earlier one is credited only with what it adds.
    const score = end.score - cell.score;
    if (score > 0 && cells.length >= MIN_CELL_COUNT) {
      paths.push({ cells: cells.reverse(), score });
    }
  }
  return paths
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_PATH_COUNT);
}

function findPredecessor(
  rows: readonly ScoreRow[],
  { row, column }: PathCell,
  warpCost: number,
): PathCell {
  const cells = [
    getCell(rows, row - 1, column - 1),
    getCell(rows, row - 1, column - 2),
    getCell(rows, row - 2, column - 1),
  ];
  return cells[
    findMaxIndex([
      cells[0].score,
      cells[1].score - warpCost,
      cells[2].score - warpCost,
    ])
  ];
}

/** A cell outside the matrix has a score of 0. */
function getCell(
  rows: readonly ScoreRow[],
  row: number,
  column: number,
): PathCell {
  return { row, column, score: rows[row]?.scores[column] ?? 0 };
}
