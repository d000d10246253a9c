import { TrackError } from '@akin/engine';
import { filetypemime } from 'magic-bytes.js';

import type { Track } from '../../repositories/track';

export const FILE_HEADER_BYTE_COUNT = 64;

const FORMATS_BY_MIME_TYPE: Readonly<Partial<Record<string, Track['format']>>> =
  {
    'audio/mpeg': 'mp3',
    'video/mp4': 'm4a',
    // Some Android voice recorders write M4A files with a 3GPP brand.
    'video/3gpp': 'm4a',
    'audio/x-wav': 'wav',
    'audio/flac': 'flac',
  };

/** Detects the format from the first bytes of a file. Throws a `TrackError` for other media formats. */
export function detectAudioFormat(header: Uint8Array): Track['format'] {
  // An MP3 file need not start with a signature, so the decoder judges a file that has none.
  const mimeType =
    filetypemime(header).find(type => /^(audio|video)\//.test(type)) ??
    'audio/mpeg';
  const format = FORMATS_BY_MIME_TYPE[mimeType];
  if (!format) {
    throw new TrackError(
      'unreadable',
      `file type must be MP3, M4A, WAV or FLAC, received ${mimeType}`,
    );
  }
  return format;
}
