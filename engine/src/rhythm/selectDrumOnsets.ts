import { createRecord } from './createRecord';
import { DRUMS, type Drum } from './parameters';
import { selectPeakTimes, type Peaks } from './pickPeaks';

const MIN_STRENGTHS = { kick: 0.5, snare: 0.3, hiHat: 0.4 };
const MIN_RUN_STRENGTH = 0.6;
const RUN_STROKE_COUNT = 8;
const MAX_RUN_DURATION_MS = 10_000;

/** Returns the stroke times of each drum, or none at all if the track has no drums. */
export function selectDrumOnsets(
  onsets: Readonly<Record<Drum, Peaks>>,
): Record<Drum, number[]> {
  const hasDrums = hasStrokeRun(onsets, MIN_RUN_STRENGTH);
  return createRecord(DRUMS, drum =>
    hasDrums ? selectPeakTimes(onsets[drum], MIN_STRENGTHS[drum]) : [],
  );
}

/** Plucked strings and consonants cause scattered strokes, whereas a drum gives a run of them. */
export function hasStrokeRun(
  onsets: Readonly<Record<Drum, Peaks>>,
  minStrength: number,
): boolean {
  return DRUMS.some(drum => {
    const timesMs = selectPeakTimes(onsets[drum], minStrength);
    return timesMs
      .slice(RUN_STROKE_COUNT - 1)
      .some((endMs, index) => endMs - timesMs[index] <= MAX_RUN_DURATION_MS);
  });
}
