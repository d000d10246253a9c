import type { Contour } from './contour';
import type { CandidateRegion } from './findCandidateRegions';
import { ROW_HOP_STEPS, WINDOW_SIZE_ROWS } from './parameters';
import { PitchClassHistogram } from './pitchClassHistogram';
import { MISMATCH_COST } from './scoreSteps';

/** An unaccompanied singer drifts away from the tuning of the whole take. */
const DETUNINGS_SEMITONES = [0, -0.25, 0.25, 0.5];
const DETUNING_FACTOR = 0.9;

/** Tries all 12 transpositions along `region`. Returns the best, including the tuning difference. */
export function findTransposition(
  a: Contour,
  b: Contour,
  region: CandidateRegion,
): number {
  const tuningDifference = b.tuningSemitones - a.tuningSemitones;
  const intervals = new PitchClassHistogram();
  for (let row = -WINDOW_SIZE_ROWS / 2; row < WINDOW_SIZE_ROWS / 2; row++) {
    const stepA = Math.round(
      region.stepA + row * ROW_HOP_STEPS * region.speedRatio,
    );
    const stepB = region.stepB + row * ROW_HOP_STEPS;
    if (hasStep(a, stepA) && hasStep(b, stepB)) {
      intervals.addWeight(
        b.pitches[stepB] - a.pitches[stepA] - tuningDifference,
        Math.min(a.confidences[stepA], b.confidences[stepB]) *
          (Math.min(a.weights[stepA], b.weights[stepB]) + MISMATCH_COST),
      );
    }
  }

  let best = { interval: 0, score: 0 };
  for (let semitones = 0; semitones < 12; semitones++) {
    for (const detuning of DETUNINGS_SEMITONES) {
      const interval = semitones + detuning;
      const score =
        intervals.getSimilarWeight(interval) *
        (detuning === 0 ? 1 : DETUNING_FACTOR);
      if (score > best.score) {
        best = { interval, score };
      }
    }
  }
  return best.interval + tuningDifference;
}

function hasStep({ pitches }: Contour, step: number): boolean {
  return step >= 0 && step < pitches.length;
}
