import type { DrumPattern } from '../result/schemas';
import type { Drum, OnsetKind } from './parameters';
import type { Peaks } from './pickPeaks';
import type { Metre } from './trackBars';

export interface RhythmFeatures extends Metre {
  /** Null when the track has no steady beat. */
  readonly bpm: number | null;
  /** Beat times in milliseconds. */
  readonly beatGrid: readonly number[];
  /** Onset candidates, weak ones included. */
  readonly onsets: Readonly<Record<OnsetKind, Peaks>>;
  /** Times of confident drum strokes in milliseconds. */
  readonly drumOnsets: Readonly<Record<Drum, readonly number[]>>;
  /** Null when the track has no drums or no beat. */
  readonly drumPattern: DrumPattern | null;
}
