import type { AnalysisContext } from '../inference/analysisContext';
import { clamp } from '../math/statistics';
import { findSteadyRuns } from './findSteadyRuns';
import { computeMovingMean } from './movingMean';
import { estimateTuning } from './pitchClass';
import { PitchClassHistogram } from './pitchClassHistogram';
import type { Steps } from './poolSteps';

/** The frequency of a pitch class is measured over the surrounding 12 s. */
const SURPRISAL_RADIUS_STEPS = 64;
/** Phrasing and height are relative to the surrounding 6 s. */
const CONTEXT_RADIUS_STEPS = 32;
const MAX_WEIGHT = 2;
const MIN_NOTE_CONFIDENCE = 0.2;
/** Beyond this length, further steps of one note add less and less evidence. */
const FULL_WEIGHT_NOTE_STEPS = 4;
const NOTE_LENGTH_EXPONENT = 0.4;
const FULL_HEIGHT_SEMITONES = 3;
const YIELD_INTERVAL_STEPS = 1024;

/** The form of a melody that matching uses, with one value per step. */
export interface Contour extends Pick<Steps, 'pitches' | 'confidences'> {
  /** Score of a matching pitch: the surprisal of its pitch class, so that a drone matches nothing. */
  readonly weights: Float32Array;
  /** Voicing minus its local mean: the pattern of phrases and rests. */
  readonly phrasings: Float32Array;
  /** From −1 to 1: how far the pitch is above its local mean. */
  readonly heights: Float32Array;
  readonly tuningSemitones: number;
}

export async function buildContour(
  steps: Steps,
  context: AnalysisContext,
): Promise<Contour> {
  const { pitches, confidences, voicings } = steps;
  const weights = await computeSurprisals(steps, context);
  discountLongNotes(weights, steps);
  const meanVoicings = computeMovingMean(voicings, CONTEXT_RADIUS_STEPS);
  const meanVoicedPitches = computeMovingMean(
    pitches.map((pitch, step) => pitch * voicings[step]),
    CONTEXT_RADIUS_STEPS,
  );
  await context.yieldIfNeeded();
  return {
    pitches,
    confidences,
    weights,
    phrasings: voicings.map((voicing, step) => voicing - meanVoicings[step]),
    heights: pitches.map((pitch, step) => {
      const distance = pitch - meanVoicedPitches[step] / meanVoicings[step];
      return voicings[step] * clamp(distance / FULL_HEIGHT_SEMITONES, -1, 1);
    }),
    tuningSemitones: estimateTuning(pitches, confidences),
  };
}

async function computeSurprisals(
  { pitches, confidences }: Steps,
  context: AnalysisContext,
): Promise<Float32Array> {
  const histogram = new PitchClassHistogram();
  let totalWeight = 0;

  function countStep(step: number, sign: number): void {
    if (step >= 0 && step < pitches.length) {
      histogram.addWeight(pitches[step], sign * confidences[step]);
      totalWeight += sign * confidences[step];
    }
  }

  for (let step = 0; step < SURPRISAL_RADIUS_STEPS; step++) {
    countStep(step, 1);
  }
  const surprisals = new Float32Array(pitches.length);
  for (let step = 0; step < pitches.length; step++) {
    countStep(step + SURPRISAL_RADIUS_STEPS, 1);
    countStep(step - SURPRISAL_RADIUS_STEPS - 1, -1);
    const share = histogram.getSimilarWeight(pitches[step]) / totalWeight;
    surprisals[step] = clamp(-Math.log(share), 0, MAX_WEIGHT);
    if (step % YIELD_INTERVAL_STEPS === 0) {
      await context.yieldIfNeeded();
    }
  }
  return surprisals;
}

function discountLongNotes(
  weights: Float32Array,
  { pitches, confidences }: Steps,
): void {
  const notes = findSteadyRuns(
    pitches.map((pitch, step) =>
      confidences[step] >= MIN_NOTE_CONFIDENCE ? pitch : 0,
    ),
  );
  for (const { startIndex, length } of notes) {
    const factor =
      Math.min(1, FULL_WEIGHT_NOTE_STEPS / length) ** NOTE_LENGTH_EXPONENT;
    for (let step = startIndex; step < startIndex + length; step++) {
      weights[step] *= factor;
    }
  }
}
