import type { PassageSpan } from '../result/dimensionMatch';
import type { ChordSegment, Evidence, EvidenceChord } from '../result/schemas';
import type { HarmonyFeatures } from './harmonyFeatures';
import { isSameChord, NO_CHORD } from './notation';

/** A chord that reaches into the passage by less than this is left out. */
const MIN_CHORD_DURATION_MS = 350;
/** Two equal chords correspond when they overlap by this share of the shorter one. */
const MIN_OVERLAP_FRACTION = 0.3;

interface PassageChord {
  readonly evidence: EvidenceChord;
  /** Position within the passage, from 0 to 1. */
  readonly start: number;
  readonly end: number;
}

/** Lists the chords of both spans, and marks those that coincide after transposition. */
export function getHarmonyEvidence(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  span: PassageSpan,
): Evidence {
  const semitones = Math.round(
    span.pitchShiftSemitones - (b.tuningSemitones - a.tuningSemitones),
  );
  const chordsA = listPassageChords(a.chords, span.aStartMs, span.aEndMs);
  const chordsB = listPassageChords(b.chords, span.bStartMs, span.bEndMs);

  let indexA = 0;
  let indexB = 0;
  while (indexA < chordsA.length && indexB < chordsB.length) {
    const [chordA, chordB] = [chordsA[indexA], chordsB[indexB]];
    if (
      isSimultaneous(chordA, chordB) &&
      isSameChord(chordA.evidence.chord, chordB.evidence.chord, semitones)
    ) {
      chordA.evidence.isShared = true;
      chordB.evidence.isShared = true;
    }
    if (chordA.end < chordB.end) {
      indexA++;
    } else {
      indexB++;
    }
  }
  return {
    kind: 'harmony',
    chordsA: chordsA.map(chord => chord.evidence),
    chordsB: chordsB.map(chord => chord.evidence),
  };
}

function listPassageChords(
  chords: readonly ChordSegment[],
  startMs: number,
  endMs: number,
): PassageChord[] {
  return chords
    .map((segment, index) => ({
      chord: segment.chord,
      startMs: Math.max(segment.startMs, startMs),
      endMs: Math.min(chords[index + 1]?.startMs ?? endMs, endMs),
      isShared: false,
    }))
    .filter(
      evidence =>
        evidence.chord !== NO_CHORD &&
        evidence.endMs - evidence.startMs >= MIN_CHORD_DURATION_MS,
    )
    .map(evidence => ({
      evidence,
      start: (evidence.startMs - startMs) / (endMs - startMs),
      end: (evidence.endMs - startMs) / (endMs - startMs),
    }));
}

function isSimultaneous(a: PassageChord, b: PassageChord): boolean {
  const overlap = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return (
    overlap >= MIN_OVERLAP_FRACTION * Math.min(a.end - a.start, b.end - b.start)
  );
}
