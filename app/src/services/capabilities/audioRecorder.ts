export interface RecordingProgress {
  readonly durationMs: number;
  /** Peak level since the previous report, in dBFS: 0 is full scale. */
  readonly levelDb: number;
}

/** Records one take at a time from the microphone, with voice processing off. */
export interface AudioRecorder {
  /**
   * Starts a take in a temporary file, and reports about ten times a second.
   * Rejects when the microphone is unavailable.
   */
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Ends the take and returns the URI of its file. May reject for a take under a second. */
  stop(): Promise<string>;
  /** Returns the URI of a temporary copy of the take, so that a failed import cannot lose it. */
  copyTake(): Promise<string>;
  /** Deletes the file of the last take. Succeeds when there is none. */
  deleteTake(): Promise<void>;
}
