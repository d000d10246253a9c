export interface PlaybackProgress {
  readonly positionMs: number;
  readonly durationMs: number;
}

export interface PlaybackListener {
  /** Called about ten times a second. */
  onProgress(progress: PlaybackProgress): void;
  /** Called when the file has played to its end, and not after `stop`. */
  onEnd(): void;
}

/**
 * Plays one whole file at a time. The caller awaits each call before the next,
 * and calls `stop` before it starts another file.
 */
export interface AudioPlayer {
  /** Resolves once the local or HTTP `uri` is playing. Rejects when it cannot be played. */
  start(uri: string, listener: PlaybackListener): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Succeeds when nothing is playing. */
  stop(): Promise<void>;
}
