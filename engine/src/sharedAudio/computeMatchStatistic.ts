import { evaluateCurve, type Curve } from '../math/curve';
import { clamp } from '../math/statistics';
import type { Recurrence } from './measureRecurrence';
import type { Transform } from './parameters';
import type { MatchSummary } from './summariseMatch';

export type MatchMeasures = MatchSummary & Recurrence & Transform;

const CHANCE_PATTERN_SIMILARITY = 0.055;
/** Share that counts, by the pattern similarity beyond chance, relative to the similarity of the match. */
const PATTERN_SHARE_CURVE: Curve = [
  [0.1, 1],
  [0.42, 0],
];

/** Penalties are in units of detail similarity. Pure tones have little to differ in. */
const DENSITY_PENALTY_CURVE: Curve = [
  [0.55, 0.8],
  [0.6, 0.45],
  [0.63, 0.06],
  [0.68, 0],
];
/** One instrument in two tunes matches on some notes and not on the rest. */
const UNEVENNESS_PENALTY_CURVE: Curve = [
  [0.12, 0],
  [0.3, 0.18],
];
/** A sample with rests is uneven too, but its notes do not recur. */
const UNEVENNESS_WEIGHT_BY_NOTE_SIMILARITY: Curve = [
  [0.16, 0],
  [0.2, 1],
];
/** A synthesised note matches wherever the other track plays its pitch. */
const NOTE_PENALTY_CURVE: Curve = [
  [0.2, 0],
  [0.4, 1],
];
/** Notes also recur within a sample of a synthesiser, so that penalty spares a match that is even and short. */
const NOTE_WEIGHT_BY_UNEVENNESS: Curve = [
  [0.18, 0],
  [0.28, 1],
];
const NOTE_WEIGHT_BY_ACTIVE_MS: Curve = [
  [5000, 0],
  [8000, 1],
];

/** Lower bound of the similarity of the notes in a copy. A few notes can be very close by chance. */
const MIN_COPY_SIMILARITY_BY_ACTIVE_MS: Curve = [
  [4000, 0.63],
  [8000, 0.42],
];
/** A copy counts in full from this far above that bound. */
const COPY_SIMILARITY_MARGIN = 0.06;
const MAX_COPY_SHIFT_SEMITONES = 0.6;
const COPY_SPEED_TOLERANCE = 0.015;

/**
 * Returns the evidence that a match holds one recording: about 0.05 by chance, and 1 for
 * 4 s of identical audio. Two tracks that trigger the same drum samples or synthesiser
 * also share detail, so the part that those explain is removed, unless the match is a copy.
 */
export function computeMatchStatistic(match: MatchMeasures): number {
  const recordingShare = getPatternShare(match) * getNoteShare(match);
  return match.evidence * Math.max(recordingShare, getCopyShare(match));
}

/** Returns 0 for programmed drums, which match about as well one beat or half a bar later. */
function getPatternShare(match: MatchMeasures): number {
  const excess = match.patternSimilarity - CHANCE_PATTERN_SIMILARITY;
  return match.similarity > 0
    ? evaluateCurve(PATTERN_SHARE_CURVE, excess / match.similarity)
    : 0;
}

/** Returns the share of the detail similarity that replayed notes do not explain. */
function getNoteShare(match: MatchMeasures): number {
  const noteWeight = Math.max(
    evaluateCurve(NOTE_WEIGHT_BY_UNEVENNESS, match.unevenness),
    evaluateCurve(NOTE_WEIGHT_BY_ACTIVE_MS, match.activeMs),
  );
  const unevennessWeight = evaluateCurve(
    UNEVENNESS_WEIGHT_BY_NOTE_SIMILARITY,
    match.noteSimilarity,
  );
  const penalty =
    evaluateCurve(DENSITY_PENALTY_CURVE, match.density) +
    evaluateCurve(UNEVENNESS_PENALTY_CURVE, match.unevenness) *
      unevennessWeight +
    evaluateCurve(NOTE_PENALTY_CURVE, match.noteSimilarity) * noteWeight;
  return penalty < match.detailSimilarity
    ? 1 - penalty / match.detailSimilarity
    : 0;
}

/** Returns 1 if nearly every note matches closely. A copy may be out of tune, but is not in another key or tempo. */
function getCopyShare(match: MatchMeasures): number {
  const isUnchanged =
    Math.abs(match.pitchShiftSemitones) <= MAX_COPY_SHIFT_SEMITONES &&
    [1, 2 ** (match.pitchShiftSemitones / 12)].some(
      speedRatio =>
        Math.abs(match.speedRatio - speedRatio) <= COPY_SPEED_TOLERANCE,
    );
  const margin =
    match.similarity -
    2 * match.unevenness -
    evaluateCurve(MIN_COPY_SIMILARITY_BY_ACTIVE_MS, match.activeMs);
  return isUnchanged ? clamp(margin / COPY_SIMILARITY_MARGIN, 0, 1) : 0;
}
