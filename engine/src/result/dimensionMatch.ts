import type { DimensionScore, Passage } from './schemas';

/** Corresponding spans of two tracks, and how B differs from A within them. */
export type PassageSpan = Pick<
  Passage,
  | 'aStartMs'
  | 'aEndMs'
  | 'bStartMs'
  | 'bEndMs'
  | 'pitchShiftSemitones'
  | 'speedRatio'
>;

export interface PassageCandidate extends PassageSpan {
  /** On the scale of `DimensionMatch.statistic`, so that one calibration serves both. */
  readonly statistic: number;
}

/** The uncalibrated result of matching one dimension of two tracks. */
export interface DimensionMatch {
  /** Larger is closer. The calibration of the dimension maps it to a value from 0 to 100. */
  readonly statistic: number;
  /** The statistic that identical material would reach. */
  readonly maxStatistic: number;
  /** Duration of the material in A that could match. Chance levels grow with it. */
  readonly comparedMsA: number;
  readonly comparedMsB: number;
  readonly candidates: readonly PassageCandidate[];
}

export interface ScoredSpan extends PassageSpan {
  readonly similarity: number;
}

/** The calibrated result of one dimension, with the spans that beat chance. */
export interface ScoredDimension extends DimensionScore {
  readonly spans: readonly ScoredSpan[];
}
