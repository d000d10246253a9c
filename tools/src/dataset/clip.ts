/** An audio file, or a part of it. */
export interface Clip {
  /** Absolute path. */
  readonly path: string;
  readonly excerpt?: { readonly startMs: number; readonly durationMs: number };
}

export type ClipPair = readonly [Clip, Clip];
