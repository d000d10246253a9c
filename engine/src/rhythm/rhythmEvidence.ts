import type { PassageSpan } from '../result/dimensionMatch';
import type { DrumPattern, Evidence } from '../result/schemas';
import { findDrumPattern } from './findDrumPattern';
import { STEPS_PER_BEAT } from './parameters';
import type { RhythmFeatures } from './rhythmFeatures';
import { convertToSteps, createGridPair, type StepGrid } from './stepGrid';
import { getOctaveFactor } from './tempoRatio';

export type RhythmEvidence = Extract<Evidence, { kind: 'rhythm' }>;

/** Returns the drum pattern of each track within `span`, in bars of the same length. */
export function getRhythmEvidence(
  a: RhythmFeatures,
  b: RhythmFeatures,
  span: PassageSpan,
): RhythmEvidence {
  const boundsA = [span.aStartMs, span.aEndMs];
  const boundsB = [span.bStartMs, span.bEndMs];
  const beatCountA = countBeats(a, boundsA);
  const octaveFactor = getOctaveFactor(countBeats(b, boundsB) / beatCountA);
  const [gridA, gridB] = createGridPair(a.beatGrid, b.beatGrid, octaveFactor);
  const stepsPerBar = a.beatsPerBar * STEPS_PER_BEAT;
  const barCount = (beatCountA * gridA.stepsPerBeat) / stepsPerBar;

  function findSpanPattern(
    { drumOnsets }: RhythmFeatures,
    grid: StepGrid,
    startMs: number,
  ): DrumPattern {
    const startStep = Math.round(convertToSteps(grid, [startMs])[0]);
    const barStartSteps = Array.from(
      { length: Math.round(barCount) },
      (_, bar) => startStep + bar * stepsPerBar,
    );
    return findDrumPattern(drumOnsets, grid, barStartSteps, stepsPerBar);
  }

  return {
    kind: 'rhythm',
    patternA: findSpanPattern(a, gridA, span.aStartMs),
    patternB: findSpanPattern(b, gridB, span.bStartMs),
    barDurationMs: (span.aEndMs - span.aStartMs) / barCount,
  };
}

function countBeats(
  { beatGrid }: RhythmFeatures,
  boundsMs: readonly number[],
): number {
  const [start, end] = convertToSteps({ beatGrid, stepsPerBeat: 1 }, boundsMs);
  return end - start;
}
