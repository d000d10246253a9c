import type { ComparisonResult, Passage, TrackProfile } from '@akin/engine';
import { writeSummary } from '@akin/engine/src/summary/writeSummary';

/** Takes the steps on which the kick drum is struck. The other drums rest. */
export function createDrumPattern(kickSteps: number[], stepCount = 16) {
  const rests = Array.from({ length: stepCount }, () => false);
  return {
    kick: rests.map((_, step) => kickSteps.includes(step)),
    snare: rests,
    hiHat: rests,
  };
}

export function createPassage(fields: Partial<Passage> = {}): Passage {
  return {
    kind: 'shared_audio',
    aStartMs: 2000,
    aEndMs: 7000,
    bStartMs: 5000,
    bEndMs: 9000,
    transposeSemitones: 2,
    pitchShiftSemitones: 2.1,
    speedRatio: 1.25,
    similarity: 88,
    evidence: { kind: 'shared_audio' },
    ...fields,
  };
}

export const MELODY_PASSAGE = createPassage({
  kind: 'melody',
  evidence: {
    kind: 'melody',
    notesA: [
      { startMs: 2000, endMs: 4500, pitch: 69, isShared: true },
      { startMs: 4500, endMs: 7000, pitch: 72, isShared: false },
    ],
    notesB: [
      { startMs: 5000, endMs: 7000, pitch: 69, isShared: true },
      { startMs: 7000, endMs: 9000, pitch: 71, isShared: false },
    ],
  },
});

export const HARMONY_PASSAGE = createPassage({
  kind: 'harmony',
  similarity: 83,
  evidence: {
    kind: 'harmony',
    chordsA: [
      { startMs: 2000, endMs: 4500, chord: 'Am', isShared: true },
      { startMs: 4500, endMs: 7000, chord: 'F', isShared: false },
    ],
    chordsB: [
      { startMs: 5000, endMs: 7000, chord: 'Bm', isShared: true },
      { startMs: 7000, endMs: 9000, chord: 'F#', isShared: false },
    ],
  },
});

export const RHYTHM_PASSAGE = createPassage({
  kind: 'rhythm',
  transposeSemitones: 0,
  pitchShiftSemitones: 0,
  evidence: {
    kind: 'rhythm',
    patternA: createDrumPattern([0, 8]),
    patternB: createDrumPattern([0, 6, 10]),
    barDurationMs: 2000,
  },
});

export const PROFILE_A: TrackProfile = {
  durationMs: 12_000,
  isSoloMelody: false,
  key: 'A minor',
  keyConfidence: 0.9,
  bpm: 120.2,
  chords: [
    { startMs: 0, chord: 'Am' },
    { startMs: 4000, chord: 'F' },
    { startMs: 8000, chord: 'N' },
  ],
  progression: [
    { chord: 'Am', numeral: 'i' },
    { chord: 'F', numeral: 'VI' },
  ],
  drumPattern: createDrumPattern([0, 8]),
  instruments: ['voice', 'piano'],
  production: {
    brightness: 'warm',
    bassWeight: 'heavy',
    dynamics: 'balanced',
    stereoWidth: 'wide',
  },
};

export const PROFILE_B: TrackProfile = {
  ...PROFILE_A,
  durationMs: 11_000,
  key: 'F# minor',
  bpm: 150,
  chords: [{ startMs: 0, chord: 'F#m' }],
  progression: [{ chord: 'F#m', numeral: 'i' }],
  drumPattern: createDrumPattern([0, 6, 10]),
};

/** A result whose passages lie within the two test songs. */
export function createResult(
  fields: Partial<ComparisonResult> = {},
): ComparisonResult {
  const measurements: Omit<ComparisonResult, 'summary'> = {
    score: 71,
    band: 'High',
    dimensions: {
      harmony: { value: 82, chancePercentile: 99 },
      melody: { value: 84, chancePercentile: 97 },
      rhythm: { value: 63, chancePercentile: 90 },
      sound: { value: 35, chancePercentile: 60 },
      shared_audio: { value: 0, chancePercentile: 0 },
      other_version: null,
    },
    coverCheckStatus: 'off',
    passages: [MELODY_PASSAGE, HARMONY_PASSAGE],
    trackA: PROFILE_A,
    trackB: PROFILE_B,
    ...fields,
  };
  return { ...measurements, summary: writeSummary(measurements) };
}
