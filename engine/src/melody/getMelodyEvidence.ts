import { computeQuantile } from '../math/statistics';
import type { PassageSpan } from '../result/dimensionMatch';
import type { Evidence } from '../result/schemas';
import type { MelodyFeatures } from './melodyFeatures';
import { estimateTuning, wrapInterval } from './pitchClass';
import { segmentNotes, type Note } from './segmentNotes';

const PITCH_TOLERANCE_SEMITONES = 0.65;
/** Two singers seldom place a note at exactly the same time. */
const TIME_TOLERANCE_MS = 120;

/** Returns the notes of both spans for one piano roll, in the key and octave of A. */
export function getMelodyEvidence(
  a: MelodyFeatures,
  b: MelodyFeatures,
  span: PassageSpan,
): Evidence {
  const notesA = segmentNotes(a.pitches, span.aStartMs, span.aEndMs);
  const notesB = segmentNotes(b.pitches, span.bStartMs, span.bEndMs);
  const registerDifference = getMedianPitch(notesB) - getMedianPitch(notesA);
  const interval =
    span.pitchShiftSemitones +
    12 * Math.round((registerDifference - span.pitchShiftSemitones) / 12);
  const tuning = estimateTuning(
    notesA.map(note => note.pitch),
    notesA.map(note => note.endMs - note.startMs),
  );

  /** True if the pitches agree and the middle of the shorter note lies within the longer one. */
  function isSameNote(noteA: Note, noteB: Note): boolean {
    const distanceMs =
      getCentreMs(noteA) -
      span.aStartMs -
      (getCentreMs(noteB) - span.bStartMs) * span.speedRatio;
    const durationMs = Math.max(
      noteA.endMs - noteA.startMs,
      (noteB.endMs - noteB.startMs) * span.speedRatio,
    );
    return (
      Math.abs(distanceMs) <= durationMs / 2 + TIME_TOLERANCE_MS &&
      Math.abs(wrapInterval(noteB.pitch - interval - noteA.pitch)) <=
        PITCH_TOLERANCE_SEMITONES
    );
  }

  const partnersByNoteB = notesB.map(noteB =>
    notesA.filter(noteA => isSameNote(noteA, noteB)),
  );
  const sharedNotesA = new Set(partnersByNoteB.flat());
  return {
    kind: 'melody',
    notesA: notesA.map(note => ({
      ...note,
      pitch: Math.round(note.pitch - tuning),
      isShared: sharedNotesA.has(note),
    })),
    notesB: notesB.map((note, index) => {
      // A shared note is drawn on the row of its partner, even if it lies an octave away.
      const [partner] = partnersByNoteB[index];
      const pitch = partner ? partner.pitch : note.pitch - interval;
      return {
        ...note,
        pitch: Math.round(pitch - tuning),
        isShared: partner !== undefined,
      };
    }),
  };
}

function getMedianPitch(notes: readonly Note[]): number {
  return computeQuantile(
    notes.map(note => note.pitch),
    0.5,
  );
}

function getCentreMs({ startMs, endMs }: Note): number {
  return (startMs + endMs) / 2;
}
