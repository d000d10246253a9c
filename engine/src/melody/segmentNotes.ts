import { clamp, computeQuantile } from '../math/statistics';
import { findSteadyRuns } from './findSteadyRuns';
import { HOP_MS } from './parameters';

/** The median spans about one cycle of vibrato. */
const MEDIAN_RADIUS_FRAMES = 2;
const MIN_NOTE_FRAMES = 3;

export interface Note {
  readonly startMs: number;
  readonly endMs: number;
  /** Fractional MIDI pitch. */
  readonly pitch: number;
}

/** Returns the notes from `startMs` to `endMs`. They are for display: matching works better on the contour. */
export function segmentNotes(
  pitches: Float32Array,
  startMs: number,
  endMs: number,
): Note[] {
  const firstFrame = Math.round(startMs / HOP_MS);
  const excerpt = pitches.subarray(firstFrame, Math.round(endMs / HOP_MS) + 1);
  const smoothed = excerpt.map((_, index) => {
    const radius = Math.min(
      MEDIAN_RADIUS_FRAMES,
      index,
      excerpt.length - 1 - index,
    );
    return computeQuantile(
      excerpt.subarray(index - radius, index + radius + 1),
      0.5,
    );
  });

  function getBoundaryMs(index: number): number {
    return Math.round(
      clamp((firstFrame + index - 0.5) * HOP_MS, startMs, endMs),
    );
  }

  return findSteadyRuns(smoothed)
    .filter(run => run.length >= MIN_NOTE_FRAMES)
    .map(({ startIndex, length, pitch }) => ({
      startMs: getBoundaryMs(startIndex),
      endMs: getBoundaryMs(startIndex + length),
      pitch,
    }));
}
