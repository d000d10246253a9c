import { findMaxIndex } from '../math/statistics';
import type { Contour } from './contour';
import type { PathCell } from './extendPath';
import { findBestSection, type Alignment } from './findBestSection';
import { computeMovingMean } from './movingMean';
import { HOP_MS, STEP_SIZE_FRAMES } from './parameters';

const MAX_PHRASE_COUNT = 5;
const ROW_DURATION_MS = STEP_SIZE_FRAMES * HOP_MS;
const MIN_PHRASE_ROWS = Math.ceil(3000 / ROW_DURATION_MS);
const MIN_SPLIT_ROWS = Math.ceil(8000 / ROW_DURATION_MS);
const MAX_PHRASE_ROWS = Math.floor(20_000 / ROW_DURATION_MS);
/** A phrase loses the cells at its ends that score less than this on average, such as rests. */
const MIN_EDGE_CELL_SCORE = 0.1;
/** An alignment or a phrase below this share of the best one is not listed. */
const MIN_RELATIVE_SCORE = 0.3;
const REST_RADIUS_ROWS = 1;

/**
 * Cuts `alignments`, which are sorted by score, into the best phrases that do not overlap.
 * The whole alignment is the evidence for its phrases: the best one takes its score,
 * and the others less as far as their cells score less.
 */
export function selectPhrases(
  a: Contour,
  b: Contour,
  alignments: readonly Alignment[],
): Alignment[] {
  const selected: Alignment[] = [];
  for (const alignment of alignments) {
    if (
      selected.length >= MAX_PHRASE_COUNT ||
      alignment.score < MIN_RELATIVE_SCORE * alignments[0].score
    ) {
      break;
    }
    for (const phrase of listPhrases(a, b, alignment)) {
      if (!selected.some(other => isOverlapping(other.path, phrase.path))) {
        selected.push(phrase);
      }
    }
  }
  return selected.slice(0, MAX_PHRASE_COUNT);
}

function listPhrases(
  a: Contour,
  b: Contour,
  alignment: Alignment,
): Alignment[] {
  const phrases = splitAtRests(a, b, alignment.path)
    .map(path => findBestSection(path, MIN_EDGE_CELL_SCORE))
    .filter(phrase => phrase.path.length >= MIN_PHRASE_ROWS)
    .sort((left, right) => right.score - left.score);
  return phrases
    .filter(phrase => phrase.score >= MIN_RELATIVE_SCORE * phrases[0].score)
    .map(phrase => ({
      path: phrase.path,
      score:
        alignment.score *
        Math.min(1, getMeanCellScore(phrase) / getMeanCellScore(phrases[0])),
    }));
}

/** Cuts `path` into parts of `MIN_SPLIT_ROWS` to `MAX_PHRASE_ROWS`, each at its clearest rest. */
function splitAtRests(
  a: Contour,
  b: Contour,
  path: readonly PathCell[],
): (readonly PathCell[])[] {
  const parts: (readonly PathCell[])[] = [];
  let startIndex = 0;
  while (path.length - startIndex > MAX_PHRASE_ROWS) {
    const firstIndex = startIndex + MIN_SPLIT_ROWS;
    const lastIndex = Math.min(
      startIndex + MAX_PHRASE_ROWS,
      path.length - MIN_SPLIT_ROWS,
    );
    const silences = Float32Array.from(
      path.slice(firstIndex, lastIndex),
      cell => -a.confidences[cell.stepA] - b.confidences[cell.stepB],
    );
    const splitIndex =
      firstIndex + findMaxIndex(computeMovingMean(silences, REST_RADIUS_ROWS));
    parts.push(path.slice(startIndex, splitIndex));
    startIndex = splitIndex;
  }
  return [...parts, path.slice(startIndex)];
}

function getMeanCellScore({ path, score }: Alignment): number {
  return score / path.length;
}

function isOverlapping(
  left: readonly PathCell[],
  right: readonly PathCell[],
): boolean {
  return (['stepA', 'stepB'] as const).every(
    axis =>
      left[0][axis] <= right[right.length - 1][axis] &&
      right[0][axis] <= left[left.length - 1][axis],
  );
}
