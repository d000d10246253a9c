import { findMaxIndex } from '../math/statistics';
import type { ScoreRow } from './alignSequences';

const MAX_PATH_COUNT = 4;
/** A passage is played at one speed, so its path may leave a straight line by only this many frames. */
const MAX_DRIFT_FRAMES = 2.5;

export interface PathCell {
  readonly row: number;
  readonly column: number;
  /** Score of the path up to and including this cell. */
  readonly score: number;
}

/** The part of an alignment path that gains most at a constant speed ratio. */
export interface PathSection {
  readonly start: PathCell;
  readonly end: PathCell;
  /** Score of the whole path. */
  readonly pathScore: number;
}

/** Traces the best alignments that share no frame of A, best first. */
export function tracePaths(
  rows: readonly ScoreRow[],
  warpCost: number,
): PathSection[] {
  const endScores = rows.map(({ scores, bestColumn }) => scores[bestColumn]);
  const unusedRows: (ScoreRow | null)[] = [...rows];
  const sections: PathSection[] = [];
  while (sections.length < MAX_PATH_COUNT) {
    const row = findMaxIndex(endScores);
    if (endScores[row] <= 0) {
      break;
    }
    const end = { row, column: rows[row].bestColumn, score: endScores[row] };
    const path = traceBack(unusedRows, end, warpCost);
    const inheritedScore = findPredecessor(rows, path[0], warpCost)?.score ?? 0;
    sections.push({
      ...findStraightSection(path),
      pathScore: end.score - inheritedScore,
    });

    // The score decays after the end of a path, and those rows must not end another.
    let lastRow = row;
    while (
      endScores[lastRow + 1] > 0 &&
      Math.abs(rows[lastRow + 1].bestColumn - end.column) <=
        2 * (lastRow + 1 - row)
    ) {
      lastRow++;
    }
    endScores.fill(0, path[0].row, lastRow + 1);
    unusedRows.fill(null, path[0].row, row + 1);
  }
  return sections;
}

function traceBack(
  rows: readonly (ScoreRow | null)[],
  end: PathCell,
  warpCost: number,
): PathCell[] {
  const path: PathCell[] = [];
  for (
    let cell: PathCell | null = end;
    cell;
    cell = findPredecessor(rows, cell, warpCost)
  ) {
    path.push(cell);
  }
  return path.reverse();
}

function findPredecessor(
  rows: readonly (ScoreRow | null)[],
  { row, column }: PathCell,
  warpCost: number,
): PathCell | null {
  const cells = [
    getCell(rows, row - 1, column - 1),
    getCell(rows, row - 1, column - 2),
    getCell(rows, row - 2, column - 1),
  ];
  const best =
    cells[
      findMaxIndex([
        cells[0].score,
        cells[1].score - warpCost,
        cells[2].score - warpCost,
      ])
    ];
  return best.score > 0 ? best : null;
}

function getCell(
  rows: readonly (ScoreRow | null)[],
  row: number,
  column: number,
): PathCell {
  return { row, column, score: rows[row]?.scores[column] ?? 0 };
}

/** Splits `path` at its largest deviation from a straight line until the parts are straight (Douglas and Peucker, 1973). */
function findStraightSection(
  path: readonly PathCell[],
): Pick<PathSection, 'start' | 'end'> {
  const [start, end] = [path[0], path[path.length - 1]];
  const slope = (end.column - start.column) / Math.max(1, end.row - start.row);
  const drifts = path.map(cell =>
    Math.abs(cell.column - start.column - slope * (cell.row - start.row)),
  );
  const splitIndex = findMaxIndex(drifts);
  if (drifts[splitIndex] <= MAX_DRIFT_FRAMES) {
    return { start, end };
  }
  const [left, right] = [
    path.slice(0, splitIndex + 1),
    path.slice(splitIndex),
  ].map(findStraightSection);
  return left.end.score - left.start.score >=
    right.end.score - right.start.score
    ? left
    : right;
}
