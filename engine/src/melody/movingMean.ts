/** Returns, for each index, the mean of the `values` that lie within `radius` of it. */
export function computeMovingMean(
  values: Float32Array,
  radius: number,
): Float32Array {
  const { length } = values;
  const cumulativeSums = new Float64Array(length + 1);
  for (let index = 0; index < length; index++) {
    cumulativeSums[index + 1] = cumulativeSums[index] + values[index];
  }
  const means = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    const start = index > radius ? index - radius : 0;
    const end = index + radius < length ? index + radius + 1 : length;
    means[index] =
      (cumulativeSums[end] - cumulativeSums[start]) / (end - start);
  }
  return means;
}
