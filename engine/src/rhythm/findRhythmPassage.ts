import { findMaxIndex } from '../math/statistics';
import type { PassageSpan } from '../result/dimensionMatch';
import type { RhythmAlignment } from './alignRhythms';
import { getRhythmEvidence, type RhythmEvidence } from './rhythmEvidence';
import type { RhythmFeatures } from './rhythmFeatures';
import { getStepTime } from './stepGrid';

/** A neighbouring window extends the passage if it reaches this share of the best score. */
const MIN_RELATIVE_SCORE = 0.85;
/** Shared kick and snare strokes that the other half of the bar does not repeat. */
const MIN_DISTINCTIVE_STROKE_COUNT = 2;
/** Shared kick and snare strokes as a share of those in either pattern. */
const MIN_STROKE_AGREEMENT = 0.65;

/**
 * Returns the span around the window with the best of `scores`, if both tracks play
 * the same distinctive drum pattern there. Patterns repeat, so one span stands for all.
 */
export function findRhythmPassage(
  a: RhythmFeatures,
  b: RhythmFeatures,
  alignment: RhythmAlignment,
  scores: readonly number[],
): PassageSpan | null {
  if (!a.drumPattern || !b.drumPattern) {
    return null;
  }
  const span = findBestSpan(alignment, scores);
  return hasSharedDistinctivePattern(getRhythmEvidence(a, b, span))
    ? span
    : null;
}

function findBestSpan(
  { gridA, gridB, windows, windowStepCount }: RhythmAlignment,
  scores: readonly number[],
): PassageSpan {
  const bestIndex = findMaxIndex(scores);
  const lag = windows[bestIndex].startRowB - windows[bestIndex].startRowA;
  const isExtension = windows.map(
    (window, index) =>
      window.startRowB - window.startRowA === lag &&
      scores[index] >= MIN_RELATIVE_SCORE * scores[bestIndex],
  );
  let firstIndex = bestIndex;
  let lastIndex = bestIndex;
  while (isExtension[firstIndex - 1]) {
    firstIndex--;
  }
  while (isExtension[lastIndex + 1]) {
    lastIndex++;
  }

  const steps = [
    windows[firstIndex].startRowA,
    windows[lastIndex].startRowA + windowStepCount,
  ];
  const [aStartMs, aEndMs] = steps.map(step => getStepTime(gridA, step));
  const [bStartMs, bEndMs] = steps.map(step => getStepTime(gridB, step + lag));
  return {
    aStartMs,
    aEndMs,
    bStartMs,
    bEndMs,
    pitchShiftSemitones: 0,
    speedRatio: (aEndMs - aStartMs) / (bEndMs - bStartMs),
  };
}

function hasSharedDistinctivePattern({
  patternA,
  patternB,
}: RhythmEvidence): boolean {
  const strokes = (['kick', 'snare'] as const).flatMap(drum => {
    const [rowA, rowB] = [patternA[drum], patternB[drum]];
    return rowA.flatMap((isInA, step) => {
      const oppositeStep = (step + rowA.length / 2) % rowA.length;
      const isRepeated = rowA[oppositeStep] || rowB[oppositeStep];
      return isInA || rowB[step]
        ? [{ isShared: isInA && rowB[step], isRepeated }]
        : [];
    });
  });
  const shared = strokes.filter(stroke => stroke.isShared);
  return (
    shared.length >= MIN_STROKE_AGREEMENT * strokes.length &&
    shared.filter(stroke => !stroke.isRepeated).length >=
      MIN_DISTINCTIVE_STROKE_COUNT
  );
}
