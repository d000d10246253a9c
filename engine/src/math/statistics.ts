export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum;
}

/** Returns 0 for an empty array. */
export function computeMean(values: ArrayLike<number>): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the linearly interpolated quantile at `fraction` (0 to 1), or 0 for an empty array. */
export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  if (values.length === 0) {
    return 0;
  }
  const sorted = new Float64Array(values).sort();
  const position = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}

/** Returns the index of the first largest value. */
export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}
