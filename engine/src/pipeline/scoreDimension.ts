import { scoreMatch, type Calibration } from '../calibration/scoreMatch';
import { HARMONY_CALIBRATION } from '../harmony';
import { MELODY_CALIBRATION, SOLO_MELODY_CALIBRATION } from '../melody';
import { fuseOtherVersion, OTHER_VERSION_CALIBRATION } from '../otherVersion';
import type { DimensionMatch, ScoredDimension } from '../result/dimensionMatch';
import type { Dimension } from '../result/schemas';
import { RHYTHM_CALIBRATION } from '../rhythm';
import { SHARED_AUDIO_CALIBRATION } from '../sharedAudio';
import { SOUND_CALIBRATION } from '../sound';

/** Uncalibrated matches. A dimension is absent if it was not run, and null if a track lacks it. */
export type DimensionMatches = Partial<
  Record<Dimension, DimensionMatch | null>
>;

const CALIBRATIONS: Readonly<Record<Dimension, Calibration>> = {
  harmony: HARMONY_CALIBRATION,
  melody: MELODY_CALIBRATION,
  rhythm: RHYTHM_CALIBRATION,
  sound: SOUND_CALIBRATION,
  shared_audio: SHARED_AUDIO_CALIBRATION,
  other_version: OTHER_VERSION_CALIBRATION,
};

/** An unaccompanied melody has no chords, drums or mix, so those dimensions are not measured. */
const SOLO_CALIBRATIONS: Readonly<Partial<Record<Dimension, Calibration>>> = {
  melody: SOLO_MELODY_CALIBRATION,
  shared_audio: SHARED_AUDIO_CALIBRATION,
  other_version: OTHER_VERSION_CALIBRATION,
};

/** Returns the match that the calibration of `dimension` applies to. */
export function getFusedMatch(
  dimension: Dimension,
  matches: DimensionMatches,
): DimensionMatch | null {
  const match = matches[dimension] ?? null;
  return match && dimension === 'other_version'
    ? fuseOtherVersion(match, matches.melody ?? null)
    : match;
}

/**
 * Returns undefined for a dimension that is not measured. `hasSoloMelody` is
 * true when either track is an unaccompanied melody.
 */
export function getCalibration(
  dimension: Dimension,
  hasSoloMelody: boolean,
): Calibration | undefined {
  return (hasSoloMelody ? SOLO_CALIBRATIONS : CALIBRATIONS)[dimension];
}

export function scoreDimension(
  dimension: Dimension,
  matches: DimensionMatches,
  hasSoloMelody: boolean,
): ScoredDimension | null {
  const calibration = getCalibration(dimension, hasSoloMelody);
  const match = getFusedMatch(dimension, matches);
  return match && calibration ? scoreMatch(match, calibration) : null;
}
