import { FRAME_DURATION_MS } from './parameters';

const MIN_STRENGTH = 0.08;

/** Parallel arrays in order of time. */
export interface Peaks {
  readonly timesMs: Int32Array;
  /** The activation at each peak, from 0 to 1. */
  readonly strengths: Float32Array;
}

/** Returns the local maxima of `activation`, each timed by the centroid of three frames. */
export function pickPeaks(activation: Float32Array): Peaks {
  const timesMs: number[] = [];
  const strengths: number[] = [];
  const frameCount = activation.length;
  let previous = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const value = activation[frame];
    if (value >= MIN_STRENGTH && value > previous) {
      const next = frame + 1 < frameCount ? activation[frame + 1] : 0;
      if (value >= next) {
        const offset = (next - previous) / (previous + value + next);
        timesMs.push((frame + offset) * FRAME_DURATION_MS);
        strengths.push(value);
      }
    }
    previous = value;
  }
  return {
    timesMs: new Int32Array(timesMs),
    strengths: new Float32Array(strengths),
  };
}

export function selectPeakTimes(
  { timesMs, strengths }: Peaks,
  minStrength: number,
): number[] {
  const selectedMs: number[] = [];
  for (let index = 0; index < timesMs.length; index++) {
    if (strengths[index] >= minStrength) {
      selectedMs.push(timesMs[index]);
    }
  }
  return selectedMs;
}
