import type { RefundReason } from '@akin/protocol';

export const CATALOGUE_CHECK_TITLE = 'Catalogue check';

export const REFUND_EXPLANATIONS: Readonly<Record<RefundReason, string>> = {
  upload_incomplete: 'The upload did not finish.',
  upload_too_large:
    'The file is too large to upload. Export it as MP3 or FLAC.',
  unreadable_audio:
    'The search could not read the song. Export it again as MP3 or WAV.',
  no_music: 'The search heard no melody or chords to look for.',
  empty_catalogue: 'The catalogue has no songs yet.',
  search_failed: 'The search failed on our side.',
  search_timeout: 'The search took too long.',
};
