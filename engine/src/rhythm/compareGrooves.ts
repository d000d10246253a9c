import type { Tensor } from '../inference/inferenceRuntime';
import { computeMean, computeSum } from '../math/statistics';
import { COMMON_PERIOD_STEPS, ONSET_KINDS } from './parameters';

const GROOVE_SIZE = COMMON_PERIOD_STEPS * ONSET_KINDS.length;
/** Either track may start on any eighth note of the period. */
const ROTATIONS_STEPS = [0, 2, 4, 6];

/** Compares the mean two-beat patterns of two `[step, onset kind]` sequences. Equal patterns give 1. */
export function compareGrooves(sequenceA: Tensor, sequenceB: Tensor): number {
  const [grooveA, grooveB] = [sequenceA, sequenceB].map(computeGroove);
  const energy = computeSum([...grooveA, ...grooveB].map(value => value ** 2));
  const products = ROTATIONS_STEPS.map(rotation =>
    computeSum(
      grooveA.map(
        (value, index) =>
          value *
          grooveB[(index + rotation * ONSET_KINDS.length) % GROOVE_SIZE],
      ),
    ),
  );
  return (2 * Math.max(...products)) / (energy + Number.EPSILON);
}

function computeGroove({ data, dims: [stepCount] }: Tensor): number[] {
  const sums = new Float64Array(GROOVE_SIZE);
  for (let index = 0, count = data.length; index < count; index++) {
    sums[index % GROOVE_SIZE] += data[index];
  }
  const mean = computeMean(sums);
  return Array.from(sums, sum => (sum - mean) / stepCount);
}
