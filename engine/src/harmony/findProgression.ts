import { computeSum } from '../math/statistics';
import type { ChordRun } from './decodeChords';
import { getTriad, NO_TRIAD_CLASS, type Triad } from './notation';

const PROGRESSION_LENGTH = 4;
/** A sequence that starts earlier is preferred if it covers this share of the most heard one's time. */
const MIN_COVERAGE = 0.85;
/** The same share for a rotation of the most heard sequence, since a loop is first heard from its start. */
const MIN_ROTATION_COVERAGE = 0.6;

interface Candidate {
  readonly classIndices: readonly number[];
  /** Runs that belong to an occurrence. */
  readonly coveredRuns: Set<ChordRun>;
}

/** Returns the sequence of four chords that covers the most time, or the shorter loop within it. */
export function findProgression(runs: readonly ChordRun[]): Triad[] {
  const candidates = listCandidates(joinChordRuns(runs));
  const coverages = candidates.map(({ coveredRuns }) =>
    computeSum([...coveredRuns].map(run => run.frameCount)),
  );
  const maxCoverage = Math.max(...coverages);
  const mostHeard = candidates[coverages.indexOf(maxCoverage)];
  const [firstHeard] = candidates.filter(({ classIndices }, index) => {
    const minCoverage = isRotation(classIndices, mostHeard.classIndices)
      ? MIN_ROTATION_COVERAGE
      : MIN_COVERAGE;
    return coverages[index] >= minCoverage * maxCoverage;
  });
  return firstHeard.classIndices.map(getTriad);
}

/** Drops runs without a chord, and joins the equal chords that then meet. */
function joinChordRuns(runs: readonly ChordRun[]): ChordRun[] {
  const joined: ChordRun[] = [];
  for (const run of runs.filter(
    ({ classIndex }) => classIndex !== NO_TRIAD_CLASS,
  )) {
    const previous = joined[joined.length - 1];
    if (previous?.classIndex === run.classIndex) {
      joined[joined.length - 1] = {
        ...previous,
        frameCount: previous.frameCount + run.frameCount,
      };
    } else {
      joined.push(run);
    }
  }
  return joined;
}

/** Returns the distinct chord sequences in order of first occurrence. */
function listCandidates(runs: readonly ChordRun[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  for (
    let start = 0;
    start <= Math.max(0, runs.length - PROGRESSION_LENGTH);
    start++
  ) {
    const occurrence = runs.slice(start, start + getLoopLength(runs, start));
    const classIndices = occurrence.map(run => run.classIndex);
    const candidate = candidates.get(classIndices.join()) ?? {
      classIndices,
      coveredRuns: new Set(),
    };
    occurrence.forEach(run => candidate.coveredRuns.add(run));
    candidates.set(classIndices.join(), candidate);
  }
  return [...candidates.values()];
}

/** Returns 2 or 3 when that many chords from `start` are repeated at once, and otherwise 4. */
function getLoopLength(runs: readonly ChordRun[], start: number): number {
  const period = [2, 3].find(length =>
    runs
      .slice(start, start + length)
      .every(
        (run, index) =>
          run.classIndex === runs[start + length + index]?.classIndex,
      ),
  );
  return period ?? PROGRESSION_LENGTH;
}

function isRotation(
  left: readonly number[],
  right: readonly number[],
): boolean {
  return left.some(
    (_, shift) =>
      [...left.slice(shift), ...left.slice(0, shift)].join() === right.join(),
  );
}
