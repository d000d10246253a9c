import { MAX_TITLE_LENGTH } from '../../repositories/track';

const AUDIO_EXTENSIONS = /(\.(mp3|m4a|mp4|aac|wave?|flac|aiff?|ogg))+$/i;

/** Returns a non-empty title on one line. Accents are composed, because iOS file names are decomposed. */
export function normaliseTitle(text: string): string {
  const codePoints = [...text.normalize('NFC').replace(/\s+/g, ' ').trim()];
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('') || 'Untitled';
}

export function getTitleFromFileName(fileName: string): string {
  return normaliseTitle(fileName.trim().replace(AUDIO_EXTENSIONS, ''));
}
