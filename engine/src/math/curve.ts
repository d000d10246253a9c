/** Points of a piecewise linear function, in ascending order of x. */
export type Curve = readonly (readonly [x: number, y: number])[];

/** Returns the value of `curve` at `x`. The curve is constant beyond its end points. */
export function evaluateCurve(curve: Curve, x: number): number {
  const upperIndex = curve.findIndex(([pointX]) => pointX > x);
  if (upperIndex === 0) {
    return curve[0][1];
  }
  if (upperIndex === -1) {
    return curve[curve.length - 1][1];
  }
  const [lowerX, lowerY] = curve[upperIndex - 1];
  const [upperX, upperY] = curve[upperIndex];
  return lowerY + ((upperY - lowerY) * (x - lowerX)) / (upperX - lowerX);
}
