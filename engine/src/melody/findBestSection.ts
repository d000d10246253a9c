import type { PathCell } from './extendPath';

export interface Alignment {
  /** One cell per row of A, in order of time. */
  readonly path: readonly PathCell[];
  readonly score: number;
}

/** Returns the consecutive cells of `path` with the largest sum of `score − cellCost` (Kadane's algorithm). */
export function findBestSection(
  path: readonly PathCell[],
  cellCost = 0,
): Alignment {
  let best = { startIndex: 0, endIndex: 0, score: 0 };
  let startIndex = 0;
  let score = 0;
  for (let index = 0; index < path.length; index++) {
    score += path[index].score - cellCost;
    if (score <= 0) {
      startIndex = index + 1;
      score = 0;
    } else if (score > best.score) {
      best = { startIndex, endIndex: index + 1, score };
    }
  }
  return {
    path: path.slice(best.startIndex, best.endIndex),
    score: best.score,
  };
}
