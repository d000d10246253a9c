import { evaluateCurve, type Curve } from '../math/curve';
import { findMaxIndex } from '../math/statistics';
import type { Peaks } from './pickPeaks';

const BIN_WIDTH_MS = 10;
/** 231 to 50 BPM. */
const MIN_PERIOD_BINS = 26;
const MAX_PERIOD_BINS = 120;
/** Intervals within this distance of a period support it. */
const TOLERANCE_BINS = 6;
/** Weight by BPM. It rises, because an even pulse is just as regular at half its tempo. */
const TEMPO_WEIGHT_CURVE: Curve = [
  [50, 0.7],
  [70, 0.93],
  [100, 0.97],
  [200, 1],
];

export interface BeatPeriod {
  readonly periodMs: number;
  /** Near 1 when every peak is followed by others one and two periods later, and near 0 when none is. */
  readonly regularity: number;
}

/** Finds the most frequent interval between the peaks of the beat activation. */
export function estimateBeatPeriod(beatPeaks: Peaks): BeatPeriod {
  const histogram = computeIntervalHistogram(beatPeaks);
  const candidates: BeatPeriod[] = [];
  for (let bin = MIN_PERIOD_BINS; bin <= MAX_PERIOD_BINS; bin++) {
    candidates.push({
      periodMs: bin * BIN_WIDTH_MS,
      regularity:
        (sumAroundBin(histogram, bin) + sumAroundBin(histogram, 2 * bin)) / 2,
    });
  }
  const scores = candidates.map(
    ({ periodMs, regularity }) =>
      regularity * evaluateCurve(TEMPO_WEIGHT_CURVE, 60_000 / periodMs),
  );
  return candidates[findMaxIndex(scores)];
}

/** The normalised autocorrelation of the squared peaks. Squaring suppresses weak off-beat peaks. */
function computeIntervalHistogram({ timesMs, strengths }: Peaks): Float32Array {
  const binCount = 2 * MAX_PERIOD_BINS + TOLERANCE_BINS;
  const histogram = new Float32Array(binCount);
  const peakCount = timesMs.length;
  for (let first = 0; first < peakCount; first++) {
    for (let second = first; second < peakCount; second++) {
      const bin = Math.round((timesMs[second] - timesMs[first]) / BIN_WIDTH_MS);
      if (bin >= binCount) {
        break;
      }
      const product = strengths[first] * strengths[second];
      histogram[bin] += product * product;
    }
  }
  return histogram.map(value => value / (histogram[0] + Number.EPSILON));
}

/** The weights are flat near `bin`, so that rounding to frames favours no period. */
function sumAroundBin(histogram: Float32Array, bin: number): number {
  let sum = histogram[bin];
  for (let distance = 1; distance < TOLERANCE_BINS; distance++) {
    sum +=
      (histogram[bin - distance] + histogram[bin + distance]) *
      (1 - (distance / TOLERANCE_BINS) ** 2);
  }
  return sum;
}
