import { z } from 'zod';

import { BANDS, DIMENSIONS, INSTRUMENTS, PASSAGE_KINDS } from './constants';

const percentageSchema = z.int().min(0).max(100);

/** `chord` is a root with an optional `m`, such as `F#m` or `Bb`; `N` is no chord. */
const chordSegmentSchema = z.object({ startMs: z.int(), chord: z.string() });

/** One bar per drum, at four steps per beat. A step is true where the drum is struck. */
const drumPatternSchema = z.object({
  kick: z.array(z.boolean()),
  snare: z.array(z.boolean()),
  hiHat: z.array(z.boolean()),
});

const productionSchema = z.object({
  brightness: z.enum(['warm', 'balanced', 'bright']),
  bassWeight: z.enum(['light', 'balanced', 'heavy']),
  dynamics: z.enum(['dense', 'balanced', 'open']),
  stereoWidth: z.enum(['mono', 'narrow', 'wide']),
});

/** What was measured in one track. Null or empty means that the track lacks it. */
const trackProfileSchema = z.object({
  durationMs: z.int(),
  /** True for an unaccompanied melody, such as a hummed take. */
  isSoloMelody: z.boolean(),
  /** Such as `F# minor` or `Bb major`. */
  key: z.string().nullable(),
  keyConfidence: z.number(),
  bpm: z.number().nullable(),
  chords: z.array(chordSegmentSchema),
  /** The main chord progression, with Roman numerals relative to `key`. */
  progression: z.array(z.object({ chord: z.string(), numeral: z.string() })),
  drumPattern: drumPatternSchema.nullable(),
  instruments: z.array(z.enum(INSTRUMENTS)),
  production: productionSchema.nullable(),
});

/** Evidence times are positions in the track that the note or chord belongs to. */
const evidenceSpanSchema = z.object({
  startMs: z.int(),
  endMs: z.int(),
  isShared: z.boolean(),
});
/** `pitch` is a MIDI note number; the notes of B are moved to the key and octave of A. */
const evidenceNoteSchema = evidenceSpanSchema.extend({ pitch: z.int() });
const evidenceChordSchema = evidenceSpanSchema.extend({ chord: z.string() });

const evidenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('melody'),
    notesA: z.array(evidenceNoteSchema),
    notesB: z.array(evidenceNoteSchema),
  }),
  z.object({
    kind: z.literal('harmony'),
    chordsA: z.array(evidenceChordSchema),
    chordsB: z.array(evidenceChordSchema),
  }),
  z.object({
    kind: z.literal('rhythm'),
    patternA: drumPatternSchema,
    patternB: drumPatternSchema,
    /** Length of one bar in A. The passage starts on step 0 of a bar. */
    barDurationMs: z.number(),
  }),
  z.object({ kind: z.literal('shared_audio') }),
]);

const passageSchema = z.object({
  kind: z.enum(PASSAGE_KINDS),
  aStartMs: z.int(),
  aEndMs: z.int(),
  bStartMs: z.int(),
  bEndMs: z.int(),
  /** Pitch of B relative to A, rounded. */
  transposeSemitones: z.int(),
  /** Pitch of B relative to A, including the tuning difference. */
  pitchShiftSemitones: z.number(),
  /** Speed of B relative to A: 1.1 means that B is 10% faster. */
  speedRatio: z.number(),
  similarity: percentageSchema,
  evidence: evidenceSchema,
});

const dimensionScoreSchema = z.object({
  value: percentageSchema,
  /** How many of 100 unrelated pairs of the same lengths match less closely. */
  chancePercentile: percentageSchema,
});

export const comparisonResultSchema = z.object({
  score: percentageSchema,
  band: z.enum(BANDS),
  summary: z.string(),
  /** Null for a dimension that was not measured. */
  dimensions: z.record(z.enum(DIMENSIONS), dimensionScoreSchema.nullable()),
  coverCheckStatus: z.enum(['off', 'done', 'failed']),
  passages: z.array(passageSchema),
  trackA: trackProfileSchema,
  trackB: trackProfileSchema,
});

export type Dimension = (typeof DIMENSIONS)[number];
export type PassageKind = (typeof PASSAGE_KINDS)[number];
export type Band = (typeof BANDS)[number];
export type Instrument = (typeof INSTRUMENTS)[number];
export type ChordSegment = z.infer<typeof chordSegmentSchema>;
export type DrumPattern = z.infer<typeof drumPatternSchema>;
export type Production = z.infer<typeof productionSchema>;
export type TrackProfile = z.infer<typeof trackProfileSchema>;
export type EvidenceNote = z.infer<typeof evidenceNoteSchema>;
export type EvidenceChord = z.infer<typeof evidenceChordSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Passage = z.infer<typeof passageSchema>;
export type DimensionScore = z.infer<typeof dimensionScoreSchema>;
export type ComparisonResult = z.infer<typeof comparisonResultSchema>;
