/** How far a sung note strays from its mean pitch. */
const SUNG_NOTE_TOLERANCE_SEMITONES = 0.7;

export interface SteadyRun {
  readonly startIndex: number;
  readonly length: number;
  /** Mean fractional MIDI pitch. */
  readonly pitch: number;
}

/** Divides `pitches`, in which 0 is a rest, into runs that stay near their mean pitch. */
export function findSteadyRuns(
  pitches: Float32Array,
  toleranceSemitones = SUNG_NOTE_TOLERANCE_SEMITONES,
): SteadyRun[] {
  const runs: SteadyRun[] = [];
  let startIndex = 0;
  while (startIndex < pitches.length) {
    let pitch = pitches[startIndex];
    let length = 1;
    while (
      Math.abs(pitches[startIndex + length] - pitch) <= toleranceSemitones
    ) {
      pitch += (pitches[startIndex + length] - pitch) / (length + 1);
      length++;
    }
    if (pitch > 0) {
      runs.push({ startIndex, length, pitch });
    }
    startIndex += length;
  }
  return runs;
}
