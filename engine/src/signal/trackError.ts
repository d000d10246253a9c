export const MIN_TRACK_DURATION_MS = 10_000;
export const MAX_TRACK_DURATION_MS = 15 * 60_000;
/** Codec delay and padding change the decoded duration by up to this much. */
const DURATION_TOLERANCE_MS = 250;

export const TRACK_ERROR_CODES = [
  'too_short',
  'too_long',
  'unreadable',
  'silent',
] as const;
export type TrackErrorCode = (typeof TRACK_ERROR_CODES)[number];

/** A track that cannot be analysed. */
export class TrackError extends Error {
  readonly code: TrackErrorCode;

  constructor(code: TrackErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TrackError';
    this.code = code;
  }
}

/** Throws a `TrackError` unless `durationMs` is within the track limits. */
export function validateDuration(durationMs: number): void {
  if (durationMs < MIN_TRACK_DURATION_MS - DURATION_TOLERANCE_MS) {
    throw new TrackError(
      'too_short',
      `durationMs must be at least ${MIN_TRACK_DURATION_MS}, received ${Math.round(durationMs)}`,
    );
  }
  if (durationMs > MAX_TRACK_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new TrackError(
      'too_long',
      `durationMs must be at most ${MAX_TRACK_DURATION_MS}, received ${Math.round(durationMs)}`,
    );
  }
}
