import { computePitchSimilarity } from './pitchClass';

const BINS_PER_SEMITONE = 4;
const BIN_COUNT = 12 * BINS_PER_SEMITONE;
/** Whole octaves that make the bin index of any interval positive. */
const BIN_OFFSET = 10 * BIN_COUNT;
const KERNEL_RADIUS_BINS = 5;
const KERNEL = Array.from({ length: 2 * KERNEL_RADIUS_BINS + 1 }, (_, index) =>
  computePitchSimilarity((index - KERNEL_RADIUS_BINS) / BINS_PER_SEMITONE),
);

/** Accumulates weights by pitch or interval, ignoring octaves. */
export class PitchClassHistogram {
  private readonly bins = new Float64Array(BIN_COUNT);

  addWeight(semitones: number, weight: number): void {
    this.bins[getUnwrappedBin(semitones) % BIN_COUNT] += weight;
  }

  /** Returns the sum of the weights, each multiplied by its pitch similarity to `semitones`. */
  getSimilarWeight(semitones: number): number {
    const { bins } = this;
    const firstBin = getUnwrappedBin(semitones) - KERNEL_RADIUS_BINS;
    let sum = 0;
    for (let index = 0; index < KERNEL.length; index++) {
      sum += KERNEL[index] * bins[(firstBin + index) % BIN_COUNT];
    }
    return sum;
  }
}

function getUnwrappedBin(semitones: number): number {
  return Math.round(semitones * BINS_PER_SEMITONE) + BIN_OFFSET;
}
