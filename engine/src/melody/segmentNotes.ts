const MAX_DEVIATION_SEMITONES = 0.7;
const MIN_NOTE_FRAME_COUNT = 4;

export interface Note {
  readonly startFrame: number;
  /** Exclusive. */
  readonly endFrame: number;
  /** Mean fractional MIDI pitch. */
  readonly pitch: number;
}

/** Returns the runs of steady pitch. Matching does not use them, because it works better on the contour. */
export function segmentNotes(pitches: Float32Array): Note[] {
  const notes: Note[] = [];
  let startFrame = 0;
  let pitch = pitches[0];
  for (let frame = 1; frame <= pitches.length; frame++) {
    if (Math.abs(pitches[frame] - pitch) <= MAX_DEVIATION_SEMITONES) {
      pitch += (pitches[frame] - pitch) / (frame - startFrame + 1);
      continue;
    }
    if (pitch > 0 && frame - startFrame >= MIN_NOTE_FRAME_COUNT) {
      notes.push({ startFrame, endFrame: frame, pitch });
    }
    startFrame = frame;
    pitch = pitches[frame];
  }
  return notes;
}
