import type { AnalysisContext } from '../inference/analysisContext';
import type { Contour } from './contour';
import type { Alignment } from './findBestSection';

/** Loops last 1 to 19 s. */
const MIN_PERIOD_STEPS = 10;
const MAX_PERIOD_STEPS = 200;
/** Fewer cycles cannot be recognised as a loop, and count in full. */
const MIN_CYCLE_COUNT = 1.5;
/** Below 1, so that further cycles still add a little. */
const DISCOUNT_EXPONENT = 0.85;
const MAX_PROBE_COUNT = 48;
/** Allows for the probes that fall between two notes. */
const MAX_MISMATCH_SHARE = 0.22;
const PITCH_TOLERANCE_SEMITONES = 0.5;

/**
 * Lowers the score of each alignment in which both tunes loop, because every cycle repeats the
 * same likeness, however slight. The result is sorted by score.
 */
export async function discountRepetition(
  a: Contour,
  b: Contour,
  alignments: readonly Alignment[],
  context: AnalysisContext,
): Promise<Alignment[]> {
  const discounted: Alignment[] = [];
  for (const { path, score } of alignments) {
    const stepsA = path.map(cell => cell.stepA);
    const stepsB = path.map(cell => cell.stepB);
    const cycleCount = Math.min(countCycles(a, stepsA), countCycles(b, stepsB));
    discounted.push({
      path,
      score: score * (MIN_CYCLE_COUNT / cycleCount) ** DISCOUNT_EXPONENT,
    });
    await context.yieldIfNeeded();
  }
  return discounted.sort((left, right) => right.score - left.score);
}

/** Returns how often the shortest loop fits between the first and last of `steps`, or `MIN_CYCLE_COUNT`. */
function countCycles(contour: Contour, steps: readonly number[]): number {
  const [startStep, endStep] = [steps[0], steps[steps.length - 1]];
  const stepCount = endStep - startStep;
  const maxPeriod = Math.min(MAX_PERIOD_STEPS, stepCount / MIN_CYCLE_COUNT);
  for (let period = MIN_PERIOD_STEPS; period <= maxPeriod; period++) {
    if (isRepeatedAfter(contour, startStep, endStep - period, period)) {
      return stepCount / period;
    }
  }
  return MIN_CYCLE_COUNT;
}

/** True if the notes from `startStep` to `endStep` recur `period` steps later. */
function isRepeatedAfter(
  { pitches, confidences }: Contour,
  startStep: number,
  endStep: number,
  period: number,
): boolean {
  const stride = Math.ceil((endStep - startStep) / MAX_PROBE_COUNT);
  let totalWeight = 0;
  let mismatchWeight = 0;
  for (let step = startStep; step < endStep; step += stride) {
    const interval = pitches[step + period] - pitches[step];
    totalWeight += confidences[step];
    if (Math.abs(interval) > PITCH_TOLERANCE_SEMITONES) {
      mismatchWeight += confidences[step];
    }
    if (mismatchWeight > MAX_MISMATCH_SHARE * MAX_PROBE_COUNT) {
      return false;
    }
  }
  return mismatchWeight < MAX_MISMATCH_SHARE * totalWeight;
}
