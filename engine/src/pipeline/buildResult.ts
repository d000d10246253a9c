import { getHarmonyEvidence } from '../harmony';
import { clamp } from '../math/statistics';
import { getMelodyEvidence } from '../melody';
import { selectSpans, type SelectedSpan } from '../result/passages';
import { DIMENSIONS, PASSAGE_KINDS } from '../result/constants';
import type { ComparisonResult, Evidence, Passage } from '../result/schemas';
import { computeScore, getBand } from '../result/score';
import { getRhythmEvidence } from '../rhythm';
import { writeSummary } from '../summary/writeSummary';
import { scoreDimension, type DimensionMatches } from './scoreDimension';
import { getTrackProfile, type TrackFeatures } from './trackFeatures';

/** Calibrates every match. `hasSoloMelody` is true when either track is an unaccompanied melody. */
export function scoreDimensions(
  matches: DimensionMatches,
  hasSoloMelody: boolean,
): ComparisonResult['dimensions'] {
  const entries = DIMENSIONS.map(dimension => {
    const scored = scoreDimension(dimension, matches, hasSoloMelody);
    return [
      dimension,
      scored && {
        value: scored.value,
        chancePercentile: scored.chancePercentile,
      },
    ];
  });
  return Object.fromEntries(entries) as ComparisonResult['dimensions'];
}

/** Turns uncalibrated matches into the score, the passages and the summary. */
export function buildResult(
  featuresA: TrackFeatures,
  featuresB: TrackFeatures,
  matches: DimensionMatches,
  coverCheckStatus: ComparisonResult['coverCheckStatus'],
): ComparisonResult {
  const trackA = getTrackProfile(featuresA);
  const trackB = getTrackProfile(featuresB);
  const hasSoloMelody = trackA.isSoloMelody || trackB.isSoloMelody;
  const dimensions = scoreDimensions(matches, hasSoloMelody);
  const score = computeScore(dimensions);

  const spans = PASSAGE_KINDS.flatMap(
    kind =>
      scoreDimension(kind, matches, hasSoloMelody)?.spans.map(span => ({
        ...span,
        kind,
      })) ?? [],
  );
  const passages = selectSpans(spans).map(span =>
    createPassage(span, featuresA, featuresB),
  );

  const measurements = {
    score,
    band: getBand(score),
    dimensions,
    coverCheckStatus,
    passages,
    trackA,
    trackB,
  };
  return { ...measurements, summary: writeSummary(measurements) };
}

function createPassage(
  span: SelectedSpan,
  featuresA: TrackFeatures,
  featuresB: TrackFeatures,
): Passage {
  const roundedSpan: SelectedSpan = {
    kind: span.kind,
    aStartMs: Math.round(clamp(span.aStartMs, 0, featuresA.durationMs)),
    aEndMs: Math.round(clamp(span.aEndMs, 0, featuresA.durationMs)),
    bStartMs: Math.round(clamp(span.bStartMs, 0, featuresB.durationMs)),
    bEndMs: Math.round(clamp(span.bEndMs, 0, featuresB.durationMs)),
    pitchShiftSemitones:
      roundSymmetrically(span.pitchShiftSemitones * 100) / 100,
    speedRatio: span.speedRatio,
    similarity: span.similarity,
  };
  return {
    ...roundedSpan,
    transposeSemitones: roundSymmetrically(span.pitchShiftSemitones),
    evidence: getEvidence(roundedSpan, featuresA, featuresB),
  };
}

/** Rounds halves away from zero, so that negation commutes with rounding. Never returns −0. */
function roundSymmetrically(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) || 0;
}

function getEvidence(
  span: SelectedSpan,
  featuresA: TrackFeatures,
  featuresB: TrackFeatures,
): Evidence {
  switch (span.kind) {
    case 'melody':
      return getMelodyEvidence(featuresA.melody, featuresB.melody, span);
    case 'harmony':
      return getHarmonyEvidence(featuresA.harmony, featuresB.harmony, span);
    case 'rhythm':
      return getRhythmEvidence(featuresA.rhythm, featuresB.rhythm, span);
    case 'shared_audio':
      return { kind: 'shared_audio' };
  }
}
