import type { Contour } from './contour';
import type { CandidateRegion } from './findCandidateRegions';
import { WINDOW_STEP_COUNT } from './parameters';
import { wrapInterval } from './pitchClass';

const MISMATCH_COST = 0.7;

export interface Alignment {
  readonly region: CandidateRegion;
  readonly score: number;
  readonly startStepA: number;
  readonly endStepA: number;
  readonly transposition: number;
}

/** Returns the best local alignment along the diagonal of `region`, over 12 transpositions. */
export function alignRegion(
  a: Contour,
  b: Contour,
  region: CandidateRegion,
  tuning: number,
): Alignment {
  let best = { region, score: 0, startStepA: 0, endStepA: 0, transposition: 0 };
  for (let semitones = -5; semitones <= 6; semitones++) {
    const transposition = semitones + tuning;
    let score = 0;
    let startStepA = 0;
    for (
      let offset = -WINDOW_STEP_COUNT;
      offset < 2 * WINDOW_STEP_COUNT;
      offset++
    ) {
      const stepA = region.stepA + offset;
      const stepB = Math.round(region.stepB + offset / region.speedRatio);
      if (score <= 0) {
        score = 0;
        startStepA = stepA;
      }
      if (a.pitches[stepA] > 0 && b.pitches[stepB] > 0) {
        const similarity = Math.exp(
          -1.4 *
            wrapInterval(b.pitches[stepB] - a.pitches[stepA] - transposition) **
              2,
        );
        score +=
          similarity * Math.min(a.weights[stepA], b.weights[stepB]) -
          MISMATCH_COST * (1 - similarity);
      }
      if (score > best.score) {
        best = {
          region,
          score,
          startStepA,
          endStepA: stepA + 1,
          transposition,
        };
      }
    }
  }
  return best;
}
