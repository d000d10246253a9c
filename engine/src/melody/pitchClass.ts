/** Standard deviation of the pitch difference between two performances of one note. */
const PITCH_DEVIATION_SEMITONES = 0.6;

/** Removes whole octaves from `semitones`, leaving a value from −6 up to 6. */
export function wrapInterval(semitones: number): number {
  return (((semitones % 12) + 18) % 12) - 6;
}

/** Returns 1 for an interval of whole octaves, falling to 0.25 at one semitone. */
export function computePitchSimilarity(semitones: number): number {
  const distance = wrapInterval(semitones) / PITCH_DEVIATION_SEMITONES;
  return Math.exp(-0.5 * distance * distance);
}

/** Returns the weighted circular mean distance of `pitches` from equal temperament, in semitones. */
export function estimateTuning(
  pitches: ArrayLike<number>,
  weights: ArrayLike<number>,
): number {
  let cosineSum = 0;
  let sineSum = 0;
  for (let index = 0; index < pitches.length; index++) {
    cosineSum += weights[index] * Math.cos(2 * Math.PI * pitches[index]);
    sineSum += weights[index] * Math.sin(2 * Math.PI * pitches[index]);
  }
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}
