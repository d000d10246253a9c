import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { computeMean, findMaxIndex } from '../math/statistics';
import { copyPadded } from '../signal/channelChunk';
import { getPitchClass } from './notation';
import { ALIGNMENT_ROW_COUNT } from './parameters';
import type { PitchClassVectors } from './trackSequence';

/** The first of equally good transpositions wins. */
const ALL_TRANSPOSITIONS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6];
/** How many of the next best transpositions make up `Alignment.backgroundScore`. */
const BACKGROUND_TRANSPOSITION_COUNT = 5;

/** The vectors of A are the rows of the alignment matrix, and those of B its columns. */
interface AlignmentProblem {
  readonly a: PitchClassVectors;
  readonly b: PitchClassVectors;
  /** Cosine similarity above which an aligned pair of vectors adds to the score. */
  readonly threshold: number;
  /** Cost of skipping a vector of either sequence. */
  readonly warpCost: number;
}

interface Alignment {
  readonly score: number;
  /** Pitch of B relative to A, from −5 to 6 semitones. */
  readonly transposition: number;
  /** Mean score of the next best transpositions: what these two tracks reach by chance. */
  readonly backgroundScore: number;
}

/** The alignments that end at one vector of A. */
export interface ScoreRow {
  /** Score of the best alignment that ends at each vector of B. */
  readonly scores: Float32Array;
  /** Cosine similarity to each vector of B, in percent. */
  readonly similarities: Int8Array;
  readonly bestColumn: number;
}

interface BlockOutputs {
  readonly nextState: Tensor<Float32Array>;
  readonly maxScores: Tensor<Float32Array>;
  readonly scores: Tensor<Float32Array>;
  readonly similarities: Tensor<Int8Array>;
  readonly bestColumns: Tensor<Int32Array>;
}

/** Finds the score of the best local alignment over all twelve transpositions. */
export async function alignSequences(
  problem: AlignmentProblem,
  context: AnalysisContext,
): Promise<Alignment> {
  let scores = ALL_TRANSPOSITIONS.map(() => 0);
  await alignBlocks(problem, ALL_TRANSPOSITIONS, context, ({ maxScores }) => {
    scores = scores.map((score, index) =>
      Math.max(score, maxScores.data[index]),
    );
  });
  const [score, ...otherScores] = [...scores].sort(
    (left, right) => right - left,
  );
  return {
    score,
    transposition: ALL_TRANSPOSITIONS[findMaxIndex(scores)],
    backgroundScore: computeMean(
      otherScores.slice(0, BACKGROUND_TRANSPOSITION_COUNT),
    ),
  };
}

/** Returns the alignment matrix of one transposition. */
export async function computeScoreRows(
  problem: AlignmentProblem,
  transposition: number,
  context: AnalysisContext,
): Promise<ScoreRow[]> {
  const [columnCount] = problem.b.dims;
  const rows: ScoreRow[] = [];
  await alignBlocks(problem, [transposition], context, block => {
    block.bestColumns.data.forEach((bestColumn, row) => {
      const [start, end] = [row * columnCount, (row + 1) * columnCount];
      rows.push({
        scores: block.scores.data.subarray(start, end),
        similarities: block.similarities.data.subarray(start, end),
        bestColumn,
      });
    });
  });
  return rows.slice(0, problem.a.dims[0]);
}

async function alignBlocks(
  { a, b, threshold, warpCost }: AlignmentProblem,
  transpositions: readonly number[],
  context: AnalysisContext,
  onBlock: (outputs: BlockOutputs) => void,
): Promise<void> {
  const [rowCount, vectorSize] = a.dims;
  const [columnCount] = b.dims;
  const rowVectors = new Float32Array(ALIGNMENT_ROW_COUNT * vectorSize);
  const inputs = {
    rowVectors: { data: rowVectors, dims: [ALIGNMENT_ROW_COUNT, vectorSize] },
    columnVectors: b,
    rotations: createRotations(transpositions, vectorSize),
    threshold: { data: Float32Array.of(threshold), dims: [1] },
    warpCost: { data: Float32Array.of(warpCost), dims: [1] },
  };
  let state: Tensor = {
    data: new Float32Array(2 * transpositions.length * columnCount),
    dims: [2, transpositions.length, columnCount],
  };
  for (let row = 0; row < rowCount; row += ALIGNMENT_ROW_COUNT) {
    copyPadded(a.data, row * vectorSize, rowVectors);
    const outputs: BlockOutputs = await context.runModel('harmony_alignment', {
      ...inputs,
      state,
    });
    state = outputs.nextState;
    onBlock(outputs);
    context.reportProgress(Math.min(1, (row + ALIGNMENT_ROW_COUNT) / rowCount));
  }
}

/** Returns, for each transposition, the source index of every element of a transposed vector. */
function createRotations(
  transpositions: readonly number[],
  vectorSize: number,
): Tensor<Int32Array> {
  const indices = transpositions.flatMap(semitones =>
    Array.from(
      { length: vectorSize },
      (_, index) =>
        index - getPitchClass(index) + getPitchClass(index - semitones),
    ),
  );
  return {
    data: Int32Array.from(indices),
    dims: [transpositions.length, vectorSize],
  };
}
