import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import { CLASS_COUNT } from './notation';

/** In units of log probability. */
const CHORD_CHANGE_COST = 3;
const FRAMES_PER_YIELD = 512;

/** Consecutive frames of one chord. */
export interface ChordRun {
  /** See `getTriad`. */
  readonly classIndex: number;
  readonly startFrame: number;
  readonly frameCount: number;
}

/** Finds the most probable chord sequence (Viterbi) in `[frame, class]` log probabilities. */
export async function decodeChords(
  logProbabilities: Float32Array,
  context: AnalysisContext,
): Promise<ChordRun[]> {
  const frameCount = logProbabilities.length / CLASS_COUNT;
  const pathScores = new Float64Array(CLASS_COUNT);
  const runStartFrames = new Int32Array(CLASS_COUNT);
  // The last run of the best path that ends at each frame.
  const lastRuns: ChordRun[] = [];
  let bestClass = 0;

  for (let frame = 0; frame < frameCount; frame++) {
    const changeScore = pathScores[bestClass] - CHORD_CHANGE_COST;
    for (let classIndex = 0; classIndex < CLASS_COUNT; classIndex++) {
      if (changeScore > pathScores[classIndex]) {
        pathScores[classIndex] = changeScore;
        runStartFrames[classIndex] = frame;
      }
      pathScores[classIndex] +=
        logProbabilities[frame * CLASS_COUNT + classIndex];
    }
    bestClass = findMaxIndex(pathScores);
    const startFrame = runStartFrames[bestClass];
    lastRuns.push({
      classIndex: bestClass,
      startFrame,
      frameCount: frame + 1 - startFrame,
    });
    if (frame % FRAMES_PER_YIELD === 0) {
      await context.yieldIfNeeded();
    }
  }

  const runs: ChordRun[] = [];
  for (
    let frame = frameCount - 1;
    frame >= 0;
    frame = lastRuns[frame].startFrame - 1
  ) {
    runs.push(lastRuns[frame]);
  }
  return runs.reverse();
}
