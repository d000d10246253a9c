import type { Instrument, Production } from '../result/schemas';

export interface SoundFeatures {
  readonly instruments: readonly Instrument[];
  readonly production: Production;
  /** Spectral balance, spectral change and instruments, scaled for Euclidean distance. */
  readonly timbre: Float32Array;
  /** Spectral shape over time as `[row, timbre band]`, in half decibels. */
  readonly timbreSequence: Int8Array;
  readonly audibleDurationMs: number;
}
