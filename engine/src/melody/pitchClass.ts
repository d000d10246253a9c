/** Removes whole octaves from `semitones`, leaving a value from −6 up to 6. */
export function wrapInterval(semitones: number): number {
  return (((semitones % 12) + 18) % 12) - 6;
}

/** Returns the circular mean distance of the voiced `pitches` from equal temperament, in semitones. */
export function estimateTuning(pitches: Float32Array): number {
  let cosineSum = 0;
  let sineSum = 0;
  for (let index = 0; index < pitches.length; index++) {
    if (pitches[index] > 0) {
      cosineSum += Math.cos(2 * Math.PI * pitches[index]);
      sineSum += Math.sin(2 * Math.PI * pitches[index]);
    }
  }
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}
