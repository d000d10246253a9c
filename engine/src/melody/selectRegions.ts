import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import type { Contour } from './contour';
import type { CandidateRegion } from './findCandidateRegions';
import { ROW_HOP_STEPS } from './parameters';
import { PitchClassHistogram } from './pitchClassHistogram';
import { MISMATCH_COST, scoreSteps } from './scoreSteps';

const MAX_SELECTED_COUNT = 40;
/** A region is judged on the 9 s around its centre. */
const REGION_RADIUS_ROWS = 24;
/** Share of a score that is lost per unit of `|ln(speedRatio)|`: related tunes tend to have similar speeds. */
const SPEED_CHANGE_COST = 0.3;
const TRANSPOSITIONS = Array.from({ length: 12 }, (_, semitones) => semitones);
/** An unaccompanied singer drifts away from the tuning of the whole take. */
const DETUNINGS_SEMITONES = [0, -0.25, 0.25, -0.5, 0.5];
const DETUNING_FACTOR = 0.9;

/** Among the many equal regions of a loop, the search could miss the one that aligns the whole tracks. */
const START_REGION: CandidateRegion = { stepA: 0, stepB: 0, speedRatio: 1 };

export interface TransposedRegion extends CandidateRegion {
  /** Pitch of B relative to A in semitones, ignoring octaves. */
  readonly transposition: number;
}

type StepPair = Pick<CandidateRegion, 'stepA' | 'stepB'>;

/** Gives each candidate its best transposition, and returns those that score best without warping. */
export async function selectRegions(
  a: Contour,
  b: Contour,
  candidates: readonly CandidateRegion[],
  context: AnalysisContext,
): Promise<TransposedRegion[]> {
  const regions = [];
  for (const candidate of candidates) {
    regions.push(scoreRegion(a, b, candidate));
    await context.yieldIfNeeded();
  }
  regions.sort((left, right) => right.score - left.score);
  return [
    scoreRegion(a, b, START_REGION),
    ...regions.slice(0, MAX_SELECTED_COUNT),
  ];
}

/** Returns the share of its score that a match keeps at `speedRatio`. */
export function getSpeedFactor(speedRatio: number): number {
  return 1 - SPEED_CHANGE_COST * Math.abs(Math.log(speedRatio));
}

function scoreRegion(
  a: Contour,
  b: Contour,
  region: CandidateRegion,
): TransposedRegion & { score: number } {
  const diagonal = listDiagonal(a, b, region);
  const transposition = findTransposition(a, b, diagonal);
  const pair = { a, b, transposition };
  let score = 0;
  for (const { stepA, stepB } of diagonal) {
    score += scoreSteps(pair, stepA, stepB, stepB + 1)[0];
  }
  return {
    ...region,
    transposition,
    score: score * getSpeedFactor(region.speedRatio),
  };
}

/** Returns one pair of steps per row of B, on the straight line through `region`. */
function listDiagonal(
  a: Contour,
  b: Contour,
  region: CandidateRegion,
): StepPair[] {
  const stepCountA = a.pitches.length;
  const stepCountB = b.pitches.length;
  const diagonal: StepPair[] = [];
  for (let row = -REGION_RADIUS_ROWS; row < REGION_RADIUS_ROWS; row++) {
    const offset = row * ROW_HOP_STEPS;
    const stepA = Math.round(region.stepA + offset * region.speedRatio);
    const stepB = region.stepB + offset;
    if (stepA >= 0 && stepA < stepCountA && stepB >= 0 && stepB < stepCountB) {
      diagonal.push({ stepA, stepB });
    }
  }
  return diagonal;
}

/** Tries all 12 transpositions along `diagonal`. Returns the best, including the tuning difference. */
function findTransposition(
  a: Contour,
  b: Contour,
  diagonal: readonly StepPair[],
): number {
  const tuningDifference = b.tuningSemitones - a.tuningSemitones;
  const intervals = new PitchClassHistogram();
  for (const { stepA, stepB } of diagonal) {
    intervals.addWeight(
      b.pitches[stepB] - a.pitches[stepA] - tuningDifference,
      Math.min(a.confidences[stepA], b.confidences[stepB]) *
        (Math.min(a.weights[stepA], b.weights[stepB]) + MISMATCH_COST),
    );
  }
  const semitones = findMaxIndex(
    TRANSPOSITIONS.map(interval => intervals.getSimilarWeight(interval)),
  );
  const detuningIndex = findMaxIndex(
    DETUNINGS_SEMITONES.map(
      detuning =>
        intervals.getSimilarWeight(semitones + detuning) *
        (detuning === 0 ? 1 : DETUNING_FACTOR),
    ),
  );
  return semitones + DETUNINGS_SEMITONES[detuningIndex] + tuningDifference;
}
