import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { matchWindows, type WindowMatch } from '../math/matchWindows';
import { compareGrooves } from './compareGrooves';
import {
  COMMON_PERIOD_STEPS,
  ONSET_KINDS,
  STEPS_PER_BEAT,
  type OnsetKind,
} from './parameters';
import type { RhythmFeatures } from './rhythmFeatures';
import {
  convertToSteps,
  createGridPair,
  getStepCount,
  type StepGrid,
} from './stepGrid';

const WINDOW_STEP_COUNT = 32 * STEPS_PER_BEAT;
/** The hi-hat counts least, because a band-limited copy loses it. */
const ONSET_WEIGHTS: Readonly<Record<OnsetKind, number>> = {
  kick: 1,
  snare: 1,
  hiHat: 0.2,
  bassNote: 0.4,
  note: 0.5,
  lowAttack: 1.1,
  middleAttack: 1.3,
  highAttack: 1.3,
};

export interface RhythmAlignment {
  readonly gridA: StepGrid;
  readonly gridB: StepGrid;
  readonly windowStepCount: number;
  /** The best match in B of the window at each bar of A. Rows are steps. */
  readonly windows: readonly WindowMatch[];
  /** Similarity of what repeats every two beats, which the windows mostly ignore. */
  readonly grooveSimilarity: number;
}

/** Compares onsets step by step, taking `octaveFactor` beats of B for each beat of A. */
export async function alignRhythms(
  a: RhythmFeatures,
  b: RhythmFeatures,
  octaveFactor: number,
  context: AnalysisContext,
): Promise<RhythmAlignment> {
  const [gridA, gridB] = createGridPair(a.beatGrid, b.beatGrid, octaveFactor);
  const startRows = a.downbeatIndices.map(beat => beat * gridA.stepsPerBeat);
  const windowStepCount = Math.min(
    WINDOW_STEP_COUNT,
    getStepCount(gridA) - startRows[0],
    getStepCount(gridB),
  );
  const sequenceA = await computeStepStrengths(a, gridA, context);
  const sequenceB = await computeStepStrengths(b, gridB, context);
  const windows = await matchWindows(
    {
      modelName: 'rhythm_window_match',
      sequenceA,
      sequenceB,
      startRows,
      rowCount: windowStepCount,
    },
    context,
  );
  return {
    gridA,
    gridB,
    windowStepCount,
    windows,
    grooveSimilarity: compareGrooves(sequenceA, sequenceB),
  };
}

/**
 * Returns `[step, onset kind]`, padded to whole common periods. An onset between
 * two steps is shared between them, which preserves swing.
 */
async function computeStepStrengths(
  { onsets }: RhythmFeatures,
  grid: StepGrid,
  context: AnalysisContext,
): Promise<Tensor> {
  const kindCount = ONSET_KINDS.length;
  const stepCount = getStepCount(grid);
  const rowCount =
    Math.ceil((stepCount + 1) / COMMON_PERIOD_STEPS) * COMMON_PERIOD_STEPS;
  const data = new Float32Array(rowCount * kindCount);
  for (const [column, kind] of ONSET_KINDS.entries()) {
    const { timesMs, strengths } = onsets[kind];
    const weight = ONSET_WEIGHTS[kind];
    const steps = convertToSteps(grid, timesMs);
    for (let index = 0; index < steps.length; index++) {
      if (steps[index] > -0.5 && steps[index] < stepCount) {
        const step = steps[index] < 0 ? 0 : steps[index];
        const fraction = step % 1;
        const cell = (step - fraction) * kindCount + column;
        const strength = weight * strengths[index];
        data[cell] += strength * (1 - fraction);
        data[cell + kindCount] += strength * fraction;
      }
    }
    await context.yieldIfNeeded();
  }
  return { data, dims: [rowCount, kindCount] };
}
