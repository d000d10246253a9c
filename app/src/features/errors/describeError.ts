import type { ErrorCode } from '../../repositories/comparison';

const TRACK_ERROR_TITLE = 'Track too short / unreadable / silent';

interface ErrorDescription {
  readonly title: string;
  /** The cause and the remedy. */
  readonly message: string;
}

/** `name` is the file name or title of the track that the error is about. */
export function describeError(
  errorCode: ErrorCode,
  name?: string | null,
): ErrorDescription {
  const subject = name ? `“${name}”` : 'The track';
  switch (errorCode) {
    case 'too_short':
      return {
        title: TRACK_ERROR_TITLE,
        message: `${subject} is under 10 seconds. Choose a longer recording.`,
      };
    case 'unreadable':
      return {
        title: TRACK_ERROR_TITLE,
        message: `${subject} could not be read as audio. Export it again as MP3, M4A, WAV or FLAC.`,
      };
    case 'silent':
      return {
        title: TRACK_ERROR_TITLE,
        message: `${subject} is silent. Check that nothing was muted, then export or record it again.`,
      };
    case 'too_long':
      return {
        title: 'Track too long',
        message: `${subject} is over 15 minutes. Trim it to the part you want to compare.`,
      };
    case 'audio_missing':
      return {
        title: 'The audio is missing',
        message: `${subject} is no longer on this phone. Add the song again.`,
      };
    case 'storage_full':
      return {
        title: 'This phone is full',
        message:
          'Free some space, then try again. Your saved comparisons are safe.',
      };
    case 'interrupted':
      return {
        title: 'Interrupted – retry',
        message:
          'Akin was closed before the analysis finished. Both songs are still here.',
      };
    case 'unexpected':
      return {
        title: 'Something went wrong',
        message: 'Please try again. Your saved comparisons are safe.',
      };
  }
}
