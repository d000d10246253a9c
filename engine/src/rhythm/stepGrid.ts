import { STEPS_PER_BEAT } from './parameters';

/** Beats divided into equal steps. Step 0 is the first beat. */
export interface StepGrid {
  /** At least two beat times in milliseconds. */
  readonly beatGrid: readonly number[];
  readonly stepsPerBeat: number;
}

/**
 * Returns grids with corresponding steps when B counts `octaveFactor` beats for
 * each beat of A. The steps are sixteenth notes of the slower count.
 */
export function createGridPair(
  beatGridA: readonly number[],
  beatGridB: readonly number[],
  octaveFactor: number,
): [StepGrid, StepGrid] {
  const stepsPerBeat = STEPS_PER_BEAT * Math.min(1, octaveFactor);
  return [
    { beatGrid: beatGridA, stepsPerBeat },
    { beatGrid: beatGridB, stepsPerBeat: stepsPerBeat / octaveFactor },
  ];
}

export function getStepCount({ beatGrid, stepsPerBeat }: StepGrid): number {
  return (beatGrid.length - 1) * stepsPerBeat;
}

export function getStepTime(
  { beatGrid, stepsPerBeat }: StepGrid,
  step: number,
): number {
  const beat = Math.min(Math.floor(step / stepsPerBeat), beatGrid.length - 2);
  return (
    beatGrid[beat] +
    (step / stepsPerBeat - beat) * (beatGrid[beat + 1] - beatGrid[beat])
  );
}

/** Converts ascending times to fractional steps, extrapolating beyond the grid. */
export function convertToSteps(
  { beatGrid, stepsPerBeat }: StepGrid,
  timesMs: ArrayLike<number>,
): number[] {
  const steps: number[] = [];
  const lastBeat = beatGrid.length - 2;
  let beat = 0;
  for (let index = 0, count = timesMs.length; index < count; index++) {
    const timeMs = timesMs[index];
    while (beat < lastBeat && beatGrid[beat + 1] <= timeMs) {
      beat++;
    }
    const phase =
      (timeMs - beatGrid[beat]) / (beatGrid[beat + 1] - beatGrid[beat]);
    steps[index] = (beat + phase) * stepsPerBeat;
  }
  return steps;
}
