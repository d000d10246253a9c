import type { AnalysisContext } from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import { computeQuantile, computeSum } from '../math/statistics';
import { findSteadyRuns, type SteadyRun } from './findSteadyRuns';

/** The further a note strays from its pitch, the longer it must last to be unlike a spoken syllable. */
const NOTE_CRITERIA = {
  sung: { toleranceSemitones: 0.5, minFrameCount: 6 },
  played: { toleranceSemitones: 0.08, minFrameCount: 3 },
  wideVibrato: { toleranceSemitones: 2, minFrameCount: 16 },
};
/** 33 s. */
const SECTION_SIZE_FRAMES = 1024;
/** 1 s. */
const MIN_NOTE_FRAME_COUNT = 31;
/** Limits the effect of octave errors on the spread. */
const MAX_NOTE_DISTANCE_SEMITONES = 4;

/** Required spread in semitones by the falling share of glides: spoken syllables mostly fall. */
const MIN_SPREAD_CURVE: Curve = [
  [0.5, 0.3],
  [0.58, 0.55],
  [0.63, 1],
];
/** Factor of the required spread by `Lead.instrumentShare`: only a bare voice is likely to be speech. */
const SPREAD_FACTOR_CURVE: Curve = [
  [0.003, 1],
  [0.02, 0.5],
  [0.06, 0.25],
  [0.6, 0.1],
];

/** A glide is a pitch change of this size over one of `GLIDE_LAGS_FRAMES`. */
const MIN_GLIDE_SEMITONES = 0.03;
const MAX_GLIDE_SEMITONES = 1;
const GLIDE_LAGS_FRAMES = [2, 6];
/** Added to both directions, so that a few glides give a share near 0.5. */
const GLIDE_PSEUDOCOUNT = 5;

/**
 * True if `pitches` (0 when unvoiced) holds notes of different pitches. The measure is their
 * spread: the distance of held notes from the main pitch, averaged over all voiced frames.
 * Lively speech holds no pitch, and monotonous speech or a drone holds only one.
 */
export async function detectMelody(
  pitches: Float32Array,
  instrumentShare: number,
  context: AnalysisContext,
): Promise<boolean> {
  const minDistanceSum =
    evaluateCurve(MIN_SPREAD_CURVE, computeFallingShare(pitches)) *
    evaluateCurve(SPREAD_FACTOR_CURVE, instrumentShare) *
    pitches.filter(pitch => pitch > 0).length;

  for (const criterion of Object.values(NOTE_CRITERIA)) {
    let noteFrameCount = 0;
    let distanceSum = 0;
    for (let start = 0; start < pitches.length; start += SECTION_SIZE_FRAMES) {
      await context.yieldIfNeeded();
      const notes = findSteadyRuns(
        pitches.subarray(start, start + SECTION_SIZE_FRAMES),
        criterion.toleranceSemitones,
      ).filter(run => run.length >= criterion.minFrameCount);
      noteFrameCount += computeSum(notes.map(note => note.length));
      distanceSum += sumDistancesFromMedian(notes);
      if (
        noteFrameCount >= MIN_NOTE_FRAME_COUNT &&
        distanceSum >= minDistanceSum
      ) {
        return true;
      }
    }
  }
  return false;
}

function computeFallingShare(pitches: Float32Array): number {
  let glideCount = 2 * GLIDE_PSEUDOCOUNT;
  let fallingCount = GLIDE_PSEUDOCOUNT;
  for (const lag of GLIDE_LAGS_FRAMES) {
    for (let frame = lag; frame < pitches.length; frame++) {
      const change = pitches[frame] - pitches[frame - lag];
      const size = change < 0 ? -change : change;
      if (size > MIN_GLIDE_SEMITONES && size < MAX_GLIDE_SEMITONES) {
        glideCount++;
        fallingCount += change < 0 ? 1 : 0;
      }
    }
  }
  return fallingCount / glideCount;
}

/** Returns the sum, over the frames of `notes`, of the distance in semitones from their median pitch. */
function sumDistancesFromMedian(notes: readonly SteadyRun[]): number {
  const medianPitch = computeQuantile(
    notes.flatMap(note => Array<number>(note.length).fill(note.pitch)),
    0.5,
  );
  return computeSum(
    notes.map(
      ({ pitch, length }) =>
        length *
        Math.min(MAX_NOTE_DISTANCE_SEMITONES, Math.abs(pitch - medianPitch)),
    ),
  );
}
