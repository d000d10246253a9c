import type { PassageSpan } from '../result/dimensionMatch';
import type { Evidence, EvidenceNote } from '../result/schemas';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS } from './parameters';
import { segmentNotes } from './segmentNotes';

/** Returns the notes of both spans for one piano roll. */
export function getMelodyEvidence(
  a: MelodyFeatures,
  b: MelodyFeatures,
  span: PassageSpan,
): Evidence {
  const notesA = listNotes(a, span.aStartMs, span.aEndMs, 0);
  const notesB = listNotes(
    b,
    span.bStartMs,
    span.bEndMs,
    span.pitchShiftSemitones,
  );
  const toTimeInA = (timeMs: number): number =>
    span.aStartMs + (timeMs - span.bStartMs) * span.speedRatio;
  for (const noteA of notesA) {
    for (const noteB of notesB) {
      if (
        noteA.pitch === noteB.pitch &&
        toTimeInA(noteB.startMs) < noteA.endMs &&
        noteA.startMs < toTimeInA(noteB.endMs)
      ) {
        noteA.isShared = true;
        noteB.isShared = true;
      }
    }
  }
  return { kind: 'melody', notesA, notesB };
}

function listNotes(
  { pitches }: MelodyFeatures,
  startMs: number,
  endMs: number,
  shift: number,
): EvidenceNote[] {
  const firstFrame = Math.ceil(startMs / HOP_MS);
  return segmentNotes(pitches.subarray(firstFrame, endMs / HOP_MS)).map(
    note => ({
      startMs: Math.round((firstFrame + note.startFrame) * HOP_MS),
      endMs: Math.round((firstFrame + note.endFrame) * HOP_MS),
      pitch: Math.round(note.pitch - shift),
      isShared: false,
    }),
  );
}
